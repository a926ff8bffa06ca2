import type { DiveEvent } from '@reefcall/core/events/event';
import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../../components/ui/ActionSheet';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { useOpenDirections } from '../../../hooks/useOpenDirections';
import { useShowOnMap } from '../../../hooks/useShowOnMap';

interface LocationRowProps {
  event: DiveEvent;
}

export function LocationRow({ event }: LocationRowProps): ReactElement {
  const showOnMap = useShowOnMap();
  const openDirections = useOpenDirections();
  const openContent = useOpenContent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { siteId } = event;

  const actions: SheetAction[] = [
    { label: 'Show on the map', icon: 'map-outline', onPress: () => showOnMap(event) },
    {
      label: 'Get directions',
      description: 'Opens your maps app',
      icon: 'directions',
      onPress: () => openDirections(event),
    },
  ];
  if (siteId !== null) {
    actions.push({
      label: 'Open the dive site',
      description: 'Conditions, reviews and sightings',
      icon: 'diving-scuba-flag',
      onPress: () => openContent({ type: 'site', id: siteId }),
    });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={siteId === null ? 'map-marker-outline' : 'diving-scuba-flag'} />}
        title={event.locationName}
        subtitle={event.region}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        title={event.locationName}
        visible={isSheetOpen}
        onDismiss={() => setIsSheetOpen(false)}
        actions={actions}
      />
    </>
  );
}
