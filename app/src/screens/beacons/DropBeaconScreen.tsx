import type { ReactElement } from 'react';

import { ResourceFallback } from '../../components/ui/ResourceFallback';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { StackScreen } from '../../components/ui/StackScreen';
import { useSite } from '../../hooks/useSites';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { DropBeaconForm } from './DropBeaconForm';

export function DropBeaconScreen({ navigation, route }: StackScreenProps<'DropBeacon'>): ReactElement {
  const site = useSite(route.params?.siteId);

  if (site.data === undefined) {
    return (
      <StackScreen title="Drop Beacon" backType="close">
        <ScreenScroll>
          <ResourceFallback resource={site} />
        </ScreenScroll>
      </StackScreen>
    );
  }
  return (
    <DropBeaconForm
      initialSite={site.data}
      onCreated={(beacon) => navigation.replace('BeaconDetail', { beaconId: beacon.id })}
    />
  );
}
