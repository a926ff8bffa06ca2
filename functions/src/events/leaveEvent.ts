import type { RsvpInput } from '@reefcall/core/events/contracts';
import type { UserAccount } from '@reefcall/core/users/user';

import type { ProjectServices } from '../services';
import { removeAttendee } from './attendees';

export function leaveEvent(
  services: ProjectServices,
  user: UserAccount,
  { eventId }: RsvpInput,
): Promise<void> {
  return removeAttendee(services, eventId, user.id);
}
