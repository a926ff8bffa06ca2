import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { getApproximatePosition } from '@reefcall/core/geo/position';
import { getSightingId } from '@reefcall/core/sightings/sighting';
import { createSightingFormSchema, type SightingFormOutput } from '@reefcall/core/sightings/sightingForm';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Notice } from '../../../components/ui/Notice';
import { UploadProgress } from '../../../components/UploadProgress';
import { useDevicePosition } from '../../../hooks/useDevicePosition';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSaveSighting } from '../../../hooks/useSightings';
import { useSite } from '../../../hooks/useSites';
import { useSightingDraftStore } from '../../../stores/sightingDraftStore';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { SightingForm } from './SightingForm';
import { useSightingDraft } from './useSightingDraft';

interface NewSightingFormProps {
  userId: string;
  /** The default location. Without it, the default is the phone's position. */
  siteId?: string;
  onSaved: () => void;
  onDiscarded: () => void;
}

const DRAFT_SAVED_MESSAGE = 'Draft saved on this phone';

/** Logs a sighting. Every change is saved as the phone's draft, so closing the form loses nothing. */
export function NewSightingForm({
  userId,
  siteId,
  onSaved,
  onDiscarded,
}: NewSightingFormProps): ReactElement {
  const navigation = useNavigation();
  const { showMessage, showSuccess } = useFeedback();
  const isOnline = useIsOnline();
  const { data: site } = useSite(siteId);
  const { position } = useDevicePosition();
  const { saveSighting, uploadProgress } = useSaveSighting();
  const { initialDraft, saveValues, savePhoto, deleteDraft } = useSightingDraft();
  const hasDraft = useSightingDraftStore((state) => state.draft !== null);
  const sightingId = getSightingId(userId, initialDraft.requestId);
  const { deviceTimeZone } = useFormatters();
  const form = useForm({
    resolver: zodResolver(createSightingFormSchema(initialDraft.units, deviceTimeZone)),
    defaultValues: initialDraft.values,
  });

  const handleValuesChange = useEffectEvent(saveValues);
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => handleValuesChange(values) }),
    [form],
  );

  useEffect(() => {
    if (form.getValues('location') !== null) return;
    if (site) form.setValue('location', { site });
    else if (site === null && position) {
      form.setValue('location', { site: null, position: getApproximatePosition(position) });
    }
  }, [form, position, site]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (useSightingDraftStore.getState().draft !== null) showMessage(DRAFT_SAVED_MESSAGE);
      }),
    [navigation, showMessage],
  );

  async function submitSighting({ content, photoUri }: SightingFormOutput): Promise<void> {
    await saveSighting({ id: sightingId, userId, content, newPhotoUri: photoUri });
    deleteDraft();
    showSuccess('Added to your logbook');
    onSaved();
  }

  function discardDraft(): void {
    deleteDraft();
    onDiscarded();
  }

  return (
    <SightingForm
      title="Log sighting"
      form={form}
      units={initialDraft.units}
      submitLabel="Save sighting"
      onSubmit={submitSighting}
      savePhoto={savePhoto}
      suggestedSite={site}
      hasUnsavedChanges={false}
      notice={
        initialDraft.isRestored &&
        hasDraft &&
        uploadProgress === null && <RestoredDraftNotice sightingId={sightingId} onDiscard={discardDraft} />
      }
      status={
        <>
          <UploadProgress progress={uploadProgress} />
          {hasDraft && !isOnline && <Notice variant="success" message={DRAFT_SAVED_MESSAGE} />}
        </>
      }
    />
  );
}
