import { zodResolver } from '@hookform/resolvers/zod';
import type { Sighting } from '@reefcall/core/sightings/sighting';
import {
  createSightingFormSchema,
  createSightingValues,
  type SightingFormOutput,
} from '@reefcall/core/sightings/sightingForm';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getPhotoUri } from '../../../api/photoUri';
import { UploadProgress } from '../../../components/UploadProgress';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSaveSighting } from '../../../hooks/useSightings';
import { useServices } from '../../../services/appServices';
import { SightingForm } from './SightingForm';

interface EditSightingFormProps {
  sighting: Sighting;
  onSaved: () => void;
}

export function EditSightingForm({ sighting, onSaved }: EditSightingFormProps): ReactElement {
  const { firebase } = useServices();
  const { showSuccess } = useFeedback();
  const { deviceTimeZone, units } = useFormatters();
  const { saveSighting, uploadProgress } = useSaveSighting();
  const [initialPhotoUri] = useState(() => getPhotoUri(firebase, sighting.photoUrl));
  const form = useForm({
    resolver: zodResolver(createSightingFormSchema(units, deviceTimeZone)),
    defaultValues: createSightingValues(
      { content: sighting, photoUri: initialPhotoUri },
      units,
      deviceTimeZone,
    ),
  });

  async function submitChanges({ content, photoUri }: SightingFormOutput): Promise<void> {
    const newPhotoUri = photoUri === initialPhotoUri ? null : photoUri;
    await saveSighting({ id: sighting.id, userId: sighting.userId, content, newPhotoUri });
    showSuccess('Sighting updated');
    onSaved();
  }

  return (
    <SightingForm
      title="Edit sighting"
      form={form}
      units={units}
      submitLabel="Save changes"
      onSubmit={submitChanges}
      status={<UploadProgress progress={uploadProgress} />}
    />
  );
}
