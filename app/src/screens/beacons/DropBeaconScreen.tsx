import type { ReactElement } from 'react';

import { FormFallbackScreen } from '../../components/ui/FormFallbackScreen';
import { ResourceFallback } from '../../components/ui/ResourceFallback';
import { useSite } from '../../hooks/useSites';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { DropBeaconForm } from './DropBeaconForm';

export function DropBeaconScreen({ navigation, route }: StackScreenProps<'DropBeacon'>): ReactElement {
  const site = useSite(route.params?.siteId);

  if (site.data === undefined) {
    return (
      <FormFallbackScreen title="Drop Beacon">
        <ResourceFallback resource={site} />
      </FormFallbackScreen>
    );
  }
  return (
    <DropBeaconForm
      initialSite={site.data}
      onCreated={(beacon) => navigation.replace('BeaconDetail', { beaconId: beacon.id })}
    />
  );
}
