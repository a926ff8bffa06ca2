import { joinEventContract, leaveEventContract } from '@reefcall/core/events/contracts';
import type { DiveEvent } from '@reefcall/core/events/event';
import { getReminderTime } from '@reefcall/core/events/reminders';
import { createRsvp, type Rsvp } from '@reefcall/core/events/rsvp';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { callFunction } from '../api/callFunction';
import { useServices } from '../services/appServices';
import { useNotificationPermission } from './notifications/useNotificationPermission';
import { useGatedWrite } from './useGatedWrite';
import { getUpcomingRsvpsKey, useIsGoing } from './useMyEvents';

interface RsvpControls {
  isGoing: boolean;
  isPending: boolean;
  joinEvent: () => void;
  leaveEvent: () => void;
}

interface RsvpChange {
  userId: string;
  isGoing: boolean;
}

/** Joins and leaves one occurrence. Every control for the same event shares `isPending`. */
export function useRsvp(event: DiveEvent): RsvpControls {
  const { firebase } = useServices();
  const { requestPermission } = useNotificationPermission();
  const queryClient = useQueryClient();
  const runGatedWrite = useGatedWrite();
  const mutationKey = ['rsvp', event.id];

  /** The reply can arrive before the listener's snapshot, and the button must not revert in between. */
  function updateCachedRsvps({ userId, isGoing }: RsvpChange): void {
    queryClient.setQueryData<Rsvp[]>(getUpcomingRsvpsKey(userId), (rsvps) => {
      const otherRsvps = rsvps?.filter((rsvp) => rsvp.eventId !== event.id);
      return isGoing ? otherRsvps?.concat(createRsvp(event, userId, Date.now())) : otherRsvps;
    });
  }

  const { mutateAsync: changeRsvp } = useMutation({
    mutationKey,
    mutationFn: ({ isGoing }: RsvpChange) =>
      callFunction(firebase, isGoing ? joinEventContract : leaveEventContract, { eventId: event.id }),
    meta: { invalidates: ['events'] },
    onSuccess: (_output, change) => updateCachedRsvps(change),
  });

  return {
    isGoing: useIsGoing(event.id),
    isPending: useIsMutating({ mutationKey }) > 0,
    joinEvent: () =>
      runGatedWrite({
        reason: 'join this event',
        requiresSafetyNotice: true,
        sendRequest: (userId) => changeRsvp({ userId, isGoing: true }),
        successMessage: 'You’re going',
        onSuccess: () => {
          if (getReminderTime(event) > Date.now()) requestPermission();
        },
      }),
    leaveEvent: () =>
      runGatedWrite({
        reason: 'leave this event',
        confirmation: {
          title: 'Leave this event?',
          message:
            event.capacity === null
              ? 'You can join again at any time.'
              : 'Another diver can take your place.',
          confirmLabel: 'Leave',
          cancelLabel: 'Stay',
          isDestructive: true,
        },
        sendRequest: (userId) => changeRsvp({ userId, isGoing: false }),
        successMessage: 'You’ve left this event',
      }),
  };
}
