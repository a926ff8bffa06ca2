import { isEventActive } from '@reefcall/core/events/eventState';
import { getAuthorId } from '@reefcall/core/moderation/authorship';
import type { ReactElement } from 'react';

import { ContentMenu } from '../../components/ContentMenu';
import { ExpandableText } from '../../components/ExpandableText';
import { ShareButton } from '../../components/ShareButton';
import { HeroScreen } from '../../components/ui/HeroScreen';
import { ResourceView } from '../../components/ui/ResourceView';
import { useAttendeePreview } from '../../hooks/useAttendees';
import { useCachedMapDocument } from '../../hooks/useCachedMapDocument';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useEvent } from '../../hooks/useEvents';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { AttendanceCard } from './detail/AttendanceCard';
import { EventActionBar } from './detail/EventActionBar';
import { EventBanner } from './detail/EventBanner';
import { EventFacts } from './detail/EventFacts';
import { EventHero } from './detail/EventHero';
import { ItinerarySection } from './detail/ItinerarySection';
import { OrganiserActions } from './detail/OrganiserActions';
import { SeriesSection } from './detail/SeriesSection';

export function EventDetailScreen({ route, navigation }: StackScreenProps<'EventDetail'>): ReactElement {
  const { eventId } = route.params;
  const { userId } = useSession();
  const resource = useEvent(eventId);
  // Requested beside the event and not after it, so the whole screen loads in two round trips.
  const { data: firstAttendees = [] } = useAttendeePreview(eventId);
  const cachedSummary = useCachedMapDocument('event', eventId);
  const event = resource.data;
  const summary = event === undefined ? cachedSummary : event;
  const now = useCurrentTime([event?.boostedUntil, event?.endAt]);
  const isOpen = event && !event.hidden && isEventActive(event, now);

  const actions = event && !event.hidden && (
    <>
      <ShareButton title={event.title} link={{ type: 'event', id: eventId }} />
      <ContentMenu
        content={{ targetType: 'event', targetId: eventId, authorId: getAuthorId('events', event) }}
      />
    </>
  );

  return (
    <HeroScreen
      key={eventId}
      coverId={eventId}
      palette="event"
      title={summary?.title}
      hero={summary && <EventHero event={summary} now={now} />}
      actions={actions}
      footer={isOpen && <EventActionBar event={event} />}
    >
      <ResourceView resource={resource}>
        {(loadedEvent) => (
          <>
            <EventBanner event={loadedEvent} now={now} />
            {isOpen && loadedEvent.organiserId === userId && (
              <OrganiserActions event={loadedEvent} now={now} />
            )}
            <EventFacts event={loadedEvent} now={now} />
            <AttendanceCard event={loadedEvent} firstAttendees={firstAttendees} now={now} />
            {loadedEvent.description !== '' && <ExpandableText detectsLinks text={loadedEvent.description} />}
            <ItinerarySection days={loadedEvent.itinerary} />
            {loadedEvent.seriesId !== null && (
              <SeriesSection
                seriesId={loadedEvent.seriesId}
                selectedEventId={eventId}
                now={now}
                onSelect={(selectedId) => navigation.setParams({ eventId: selectedId })}
              />
            )}
          </>
        )}
      </ResourceView>
    </HeroScreen>
  );
}
