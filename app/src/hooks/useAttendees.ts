import type { Rsvp } from '@reefcall/core/events/rsvp';

import { createAttendeePreviewQuery, fetchAttendees } from '../api/rsvps';
import { useServices } from '../services/appServices';
import type { PagedResource, Resource } from './query/resource';
import { useLiveList } from './query/useLists';
import { usePagedList } from './query/usePagedList';

/** Listens to the first few attendees, for the avatars on the event's screen. */
export function useAttendeePreview(eventId: string): Resource<Rsvp[]> {
  const { firebase } = useServices();
  return useLiveList({
    collectionName: 'rsvps',
    queryKey: ['preview', eventId],
    createQuery: () => createAttendeePreviewQuery(firebase, eventId),
  });
}

export function useAttendees(eventId: string): PagedResource<Rsvp> {
  const { firebase } = useServices();
  return usePagedList({
    collectionName: 'rsvps',
    queryKey: ['event', eventId],
    staleTimeMs: 0,
    fetchPage: (cursor) => fetchAttendees(firebase, eventId, cursor),
  });
}
