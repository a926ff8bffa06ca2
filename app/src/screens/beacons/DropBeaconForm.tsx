import { zodResolver } from '@hookform/resolvers/zod';
import { BEACON_ALERT_RADIUS_KM, type Beacon } from '@reefcall/core/beacons/beacon';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import type { Site } from '@reefcall/core/sites/site';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormLocationField } from '../../components/form/FormLocationField';
import { FormTextField } from '../../components/form/FormTextField';
import { AppText } from '../../components/ui/AppText';
import { FormScreen } from '../../components/ui/FormScreen';
import { Notice } from '../../components/ui/Notice';
import { ERROR_MESSAGES } from '../../format/errorMessages';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useCreateBeacon, useOwnActiveBeacon } from '../../hooks/useBeacons';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useRequestId } from '../../hooks/useRequestId';
import { beaconFormSchema, getSuggestedTimes, type BeaconFormValues } from './beaconForm';
import { BeaconTimeField } from './BeaconTimeField';

interface DropBeaconFormProps {
  initialSite: Site | null;
  onCreated: (beacon: Beacon) => void;
}

export function DropBeaconForm({ initialSite, onCreated }: DropBeaconFormProps): ReactElement {
  const requestId = useRequestId();
  const creation = useCreateBeacon();
  const activeBeacon = useOwnActiveBeacon();
  const openContent = useOpenContent();
  const { requestPermission } = useNotificationPermission();
  const { showSuccess } = useFeedback();
  const { deviceTimeZone, formatDistance } = useFormatters();
  const [firstTime] = useState(() => getSuggestedTimes(Date.now(), deviceTimeZone)[0]);
  const form = useForm<BeaconFormValues>({
    resolver: zodResolver(beaconFormSchema),
    defaultValues: {
      location: initialSite ? { site: initialSite } : undefined,
      plannedAt: firstTime,
      note: '',
    },
  });
  const hasNote = useWatch({ control: form.control, name: 'note', compute: (note) => note.trim() !== '' });
  // The listener can deliver this form's own Beacon before the callable replies.
  const conflictingBeacon = creation.isPending || creation.isSuccess ? null : activeBeacon;

  async function dropBeacon({ location, plannedAt, note }: BeaconFormValues): Promise<void> {
    const beacon = await creation.mutateAsync({
      requestId,
      location: location.site === null ? { position: location.position } : { siteId: location.site.id },
      plannedAt,
      note,
    });
    showSuccess('Your Beacon is live');
    onCreated(beacon);
    requestPermission();
  }

  return (
    <FormScreen
      title="Drop Beacon"
      form={form}
      onSubmit={dropBeacon}
      submitLabel="Send Beacon"
      submitVariant="beacon"
      submitIcon="access-point"
      isSubmitDisabled={conflictingBeacon !== null}
      hasUnsavedChanges={hasNote}
    >
      {conflictingBeacon ? (
        <Notice
          variant="warning"
          message={ERROR_MESSAGES.beacon_already_active}
          action={{ label: 'View', onPress: () => openContent({ type: 'beacon', id: conflictingBeacon.id }) }}
        />
      ) : (
        <AppText color="onSurfaceVariant">
          Tell divers within {formatDistance(BEACON_ALERT_RADIUS_KM)} that you plan to dive. It stays on the
          map for 24 hours and commits you to nothing.
        </AppText>
      )}
      <FormLocationField control={form.control} name="location" label="Where" />
      <BeaconTimeField control={form.control} />
      <FormTextField
        control={form.control}
        name="note"
        type="multiline"
        label="Note (optional)"
        placeholder="Where to meet, depth, pace…"
        maxLength={TEXT_LIMITS.beaconNote.max}
      />
    </FormScreen>
  );
}
