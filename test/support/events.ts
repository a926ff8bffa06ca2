import { randomUUID } from 'node:crypto';

import type { DiveEvent } from '@reefcall/core/events/event';
import { DAY_MS } from '@reefcall/core/time/durations';
import { screen } from '@testing-library/react-native';

import { seedEvent } from './seedDocuments';

export function getEventUrl(event: Pick<DiveEvent, 'id'>) {
  return `reefcall://event/${event.id}`;
}

/** Seeds three dates a week apart. The first is in three days. */
export function seedSeries(overrides: Partial<DiveEvent> = {}) {
  const seriesId = randomUUID();
  const seedOccurrence = (dayCount: number) =>
    seedEvent({ seriesId, startAt: Date.now() + dayCount * DAY_MS, ...overrides });
  return Promise.all([seedOccurrence(3), seedOccurrence(10), seedOccurrence(17)]);
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}
