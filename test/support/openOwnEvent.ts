import type { DiveEvent } from '@reefcall/core/events/event';

import { getEventUrl } from './events';
import { renderApp } from './renderApp';
import { seedEvent } from './seedDocuments';

/** Seeds an event that `user` organises, and launches the app on its screen. */
export async function openOwnEvent(user: { id: string }, overrides: Partial<DiveEvent> = {}) {
  const event = await seedEvent({ organiserId: user.id, ...overrides });
  return { event, app: await renderApp({ user, url: getEventUrl(event) }) };
}
