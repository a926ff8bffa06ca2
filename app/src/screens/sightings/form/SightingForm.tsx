import type { SiteChoice } from '@reefcall/core/geo/locationChoice';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import type { SightingFormOutput, SightingFormValues } from '@reefcall/core/sightings/sightingForm';
import { LENGTH_UNITS, type UnitSystem } from '@reefcall/core/units/units';
import type { ReactElement, ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormDateTimeField } from '../../../components/form/FormDateTimeField';
import { FormLocationField } from '../../../components/form/FormLocationField';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormScreen } from '../../../components/ui/FormScreen';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { SPACING } from '../../../theme/spacing';
import { PhotoField } from './PhotoField';
import { SpeciesField } from './SpeciesField';

interface SightingFormProps {
  title: string;
  form: UseFormReturn<SightingFormValues, unknown, SightingFormOutput>;
  units: UnitSystem;
  submitLabel: string;
  onSubmit: (output: SightingFormOutput) => Promise<void>;
  /** Copies a picked photo, and returns the copy's URI, which becomes the form value. */
  savePhoto?: (uri: string) => Promise<string | null>;
  suggestedSite?: SiteChoice | null;
  hasUnsavedChanges?: boolean;
  /** Content above the fields. */
  notice?: ReactNode;
  /** Content above the submit button. */
  status: ReactNode;
}

export function SightingForm({
  form,
  units,
  savePhoto,
  suggestedSite,
  notice,
  ...screenProps
}: SightingFormProps): ReactElement {
  const { control } = form;
  const currentTime = useCurrentTime();
  const picker = usePhotoPicker({
    onPick: async (uri) => {
      const photoUri = savePhoto ? await savePhoto(uri) : uri;
      form.setValue('photoUri', photoUri, { shouldDirty: true, shouldValidate: true });
    },
  });

  return (
    <FormScreen form={form} isSubmitDisabled={picker.isProcessing} {...screenProps}>
      {notice}
      <PhotoField control={control} picker={picker} />
      <SpeciesField control={control} />
      <View style={styles.row}>
        <FormDateTimeField
          control={control}
          name="seenAt"
          label="Date"
          mode="date"
          max={currentTime}
          style={styles.date}
        />
        <FormTextField
          control={control}
          name="depth"
          label="Depth"
          type="decimal"
          unit={LENGTH_UNITS[units]}
          style={styles.depth}
        />
      </View>
      <FormLocationField control={control} name="location" label="Where" suggestedSite={suggestedSite} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        type="multiline"
        maxLength={TEXT_LIMITS.sightingNote.max}
        hint="Sightings are public. Depth and note are optional."
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  date: { flex: 3 },
  depth: { flex: 2 },
});
