import { useNavigation } from '@react-navigation/native';
import type { DiveEvent } from '@reefcall/core/events/event';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EVENT_CARD_HEIGHT, EventCard } from '../../components/events/EventCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceList } from '../../components/ui/ResourceList';
import { RoundIconButton } from '../../components/ui/RoundIconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StackScreen } from '../../components/ui/StackScreen';
import type { Resource } from '../../hooks/query/resource';
import type { FeedbackAction } from '../../hooks/useFeedback';
import { useGoingEvents, useOrganisedEvents, usePastEvents } from '../../hooks/useMyEvents';
import { useOpenEventForm } from '../../hooks/useOpenEventForm';
import { useSession } from '../../hooks/useSession';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';

interface EventListProps {
  events: Resource<DiveEvent[]>;
  emptyTitle: string;
  emptyMessage: string;
  /** The default opens the Events tab. */
  emptyAction?: FeedbackAction;
}

interface UserListProps {
  userId: string;
}

const TABS = [
  { value: 'going', label: 'Going' },
  { value: 'organising', label: 'Organising' },
  { value: 'past', label: 'Past' },
] as const;

function EventList({ events, emptyTitle, emptyMessage, emptyAction }: EventListProps): ReactElement {
  const navigation = useNavigation();
  const action = emptyAction ?? {
    label: 'Browse events',
    onPress: () => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true }),
  };
  return (
    <ResourceList
      resource={events}
      separator="gap"
      skeleton={<SkeletonList cardHeight={EVENT_CARD_HEIGHT} />}
      renderItem={(event) => <EventCard event={event} />}
      empty={
        <EmptyState
          icon="calendar-blank"
          accent="event"
          title={emptyTitle}
          message={emptyMessage}
          action={action}
        />
      }
    />
  );
}

function GoingList(): ReactElement {
  const events = useGoingEvents();
  return (
    <EventList events={events} emptyTitle="Nothing planned" emptyMessage="Events you join appear here." />
  );
}

function OrganisingList({ userId }: UserListProps): ReactElement {
  const events = useOrganisedEvents(userId);
  const openEventForm = useOpenEventForm();
  return (
    <EventList
      events={events}
      emptyTitle="You’re not organising anything"
      emptyMessage="Set up a trip, a course or a club night."
      emptyAction={{ label: 'Create event', onPress: openEventForm }}
    />
  );
}

function PastList({ userId }: UserListProps): ReactElement {
  const events = usePastEvents(userId);
  return (
    <EventList
      events={events}
      emptyTitle="No past events"
      emptyMessage="Events you joined or organised move here when they end."
    />
  );
}

export function MyEventsScreen(): ReactElement {
  const { userId } = useSession();
  const openEventForm = useOpenEventForm();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('going');
  return (
    <StackScreen
      title="My events"
      actions={<RoundIconButton icon="plus" accessibilityLabel="Create an event" onPress={openEventForm} />}
    >
      <View style={styles.tabs}>
        <SegmentedControl type="tab" options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'going' && <GoingList />}
      {tab === 'organising' && userId !== null && <OrganisingList userId={userId} />}
      {tab === 'past' && userId !== null && <PastList userId={userId} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
