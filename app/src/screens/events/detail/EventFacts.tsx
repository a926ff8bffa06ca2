import type { DiveEvent } from '@reefcall/core/events/event';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../../components/ui/ActionSheet';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { UserRow } from '../../../components/UserRow';
import { useDocument } from '../../../hooks/query/useDocuments';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { useShowOnMap } from '../../../hooks/useShowOnMap';
import { GroupLinkRow } from './GroupLinkRow';
import { ScheduleRow } from './ScheduleRow';

interface EventFactsProps {
  event: DiveEvent;
  now: number;
}

/** A venue opens the map. A dive site also has a screen of its own, so it offers both. */
function LocationRow({ event }: Pick<EventFactsProps, 'event'>): ReactElement {
  const showOnMap = useShowOnMap();
  const openContent = useOpenContent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { siteId } = event;

  return (
    <>
      <ListRow
        leading={<IconTile icon={siteId === null ? 'map-marker-outline' : 'diving-scuba-flag'} />}
        title={event.locationName}
        subtitle={event.region}
        onPress={siteId === null ? () => showOnMap(event) : () => setIsSheetOpen(true)}
      />
      {siteId !== null && (
        <ActionSheet
          title={event.locationName}
          visible={isSheetOpen}
          onDismiss={() => setIsSheetOpen(false)}
          actions={[
            { label: 'Show on the map', icon: 'map-outline', onPress: () => showOnMap(event) },
            {
              label: 'Open the dive site',
              description: 'Conditions, reviews and sightings',
              icon: 'diving-scuba-flag',
              onPress: () => openContent({ type: 'site', id: siteId }),
            },
          ]}
        />
      )}
    </>
  );
}

export function EventFacts({ event, now }: EventFactsProps): ReactElement {
  const { data: group } = useDocument({ collectionName: 'groups', id: event.groupId });
  return (
    <RowGroup variant="plain">
      <ScheduleRow event={event} now={now} />
      <LocationRow event={event} />
      <UserRow userId={event.organiserId} subtitle="Organiser" />
      {group && <GroupLinkRow group={group} />}
    </RowGroup>
  );
}
