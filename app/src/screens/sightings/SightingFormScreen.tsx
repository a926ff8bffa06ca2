import { useState, type ReactElement } from 'react';

import { RemovedBanner } from '../../components/RemovedBanner';
import { FormFallbackScreen } from '../../components/ui/FormFallbackScreen';
import { ResourceView } from '../../components/ui/ResourceView';
import { useSession } from '../../hooks/useSession';
import { useSighting } from '../../hooks/useSightings';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { EditSightingForm } from './form/EditSightingForm';
import { NewSightingForm } from './form/NewSightingForm';

export function SightingFormScreen({ navigation, route }: StackScreenProps<'SightingForm'>): ReactElement {
  const { sightingId, siteId } = route.params ?? {};
  const { userId } = useSession();
  const sighting = useSighting(sightingId);
  // A new key mounts an empty form, with a new request id.
  const [formKey, setFormKey] = useState(0);
  const closeForm = (): void => navigation.goBack();

  if (sightingId === undefined && userId !== null) {
    return (
      <NewSightingForm
        key={formKey}
        userId={userId}
        siteId={siteId}
        onSaved={closeForm}
        onDiscarded={() => setFormKey(formKey + 1)}
      />
    );
  }
  if (sighting.data?.hidden === false)
    return <EditSightingForm sighting={sighting.data} onSaved={closeForm} />;

  return (
    <FormFallbackScreen title="Sighting">
      <ResourceView resource={sighting}>{() => <RemovedBanner />}</ResourceView>
    </FormFallbackScreen>
  );
}
