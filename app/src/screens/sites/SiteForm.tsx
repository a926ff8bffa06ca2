import { zodResolver } from '@hookform/resolvers/zod';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import { SITE_DIFFICULTIES, type Site } from '@reefcall/core/sites/site';
import { createSiteFormSchema, getSiteFormValues, type SiteDraft } from '@reefcall/core/sites/siteForm';
import { LENGTH_UNITS } from '@reefcall/core/units/units';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormSegmentedField } from '../../components/form/FormSegmentedField';
import { FormTextField } from '../../components/form/FormTextField';
import { FormScreen } from '../../components/ui/FormScreen';
import { DIFFICULTY_LABELS, ENTRY_LABELS } from '../../format/siteLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/spacing';
import { SitePositionField } from './SitePositionField';
import { useSubmitSite } from './useSubmitSite';

interface SiteFormProps {
  draft: SiteDraft;
  /** Null adds a site. */
  editedSite: Site | null;
}

const DIFFICULTY_OPTIONS = SITE_DIFFICULTIES.map((value) => ({ value, label: DIFFICULTY_LABELS[value] }));

const ENTRY_OPTIONS = [
  { value: 'shore', label: ENTRY_LABELS.shore, icon: 'walk' },
  { value: 'boat', label: ENTRY_LABELS.boat, icon: 'sail-boat' },
] as const;

export function SiteForm({ draft, editedSite }: SiteFormProps): ReactElement {
  const { units } = useFormatters();
  const submitSite = useSubmitSite(editedSite);
  const [formOptions] = useState(() => ({
    defaultValues: getSiteFormValues(draft, units),
    resolver: zodResolver(createSiteFormSchema(draft, units)),
  }));
  const form = useForm({ ...formOptions, mode: 'onTouched' });
  const { control } = form;
  const depthProps = { control, type: 'decimal', unit: LENGTH_UNITS[units] } as const;

  return (
    <FormScreen
      title={editedSite ? 'Edit site' : 'Add a site'}
      form={form}
      onSubmit={submitSite}
      submitLabel="Save site"
    >
      <SitePositionField control={control} initialPosition={draft} editedSiteId={editedSite?.id} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        type="name"
        maxLength={TEXT_LIMITS.siteName.max}
      />
      <View style={styles.depths}>
        <FormTextField
          {...depthProps}
          name="minDepth"
          label="Shallowest"
          hint="Optional"
          style={styles.depth}
        />
        <FormTextField
          {...depthProps}
          name="maxDepth"
          deps="minDepth"
          label="Max depth"
          style={styles.depth}
        />
      </View>
      <FormSegmentedField
        control={control}
        name="difficulty"
        label="Difficulty"
        options={DIFFICULTY_OPTIONS}
      />
      <FormSegmentedField control={control} name="entry" label="Entry" options={ENTRY_OPTIONS} />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        type="multiline"
        placeholder="How to get in, the route, what to see and what to watch out for"
        maxLength={TEXT_LIMITS.siteDescription.max}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  depths: { flexDirection: 'row', gap: SPACING.md },
  depth: { flex: 1 },
});
