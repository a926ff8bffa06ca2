import type { ReactElement } from 'react';

import { BottomActionBar } from '../../components/ui/BottomActionBar';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceList } from '../../components/ui/ResourceList';
import { StackScreen } from '../../components/ui/StackScreen';
import { useOpenSiteForm } from '../../hooks/useOpenSiteForm';
import { useMySites } from '../../hooks/useSites';
import { useMapStore } from '../../stores/mapStore';
import { MySiteRow } from './MySiteRow';

export function MySitesScreen(): ReactElement {
  const sites = useMySites();
  const openSiteForm = useOpenSiteForm();
  const lastViewedPosition = useMapStore((state) => state.camera.center);

  const footer = (
    <BottomActionBar>
      <Button
        requiresConnection
        grow
        icon="plus"
        label="Add a site"
        onPress={() => openSiteForm(lastViewedPosition)}
      />
    </BottomActionBar>
  );

  return (
    <StackScreen title="My sites" footer={footer}>
      <ResourceList
        resource={sites}
        renderItem={(site) => <MySiteRow site={site} />}
        empty={
          <EmptyState
            icon="diving-scuba-flag"
            title="No sites yet"
            message="Know a spot that’s missing? Add it here, or press and hold on the map."
          />
        }
      />
    </StackScreen>
  );
}
