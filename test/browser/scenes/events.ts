import type { Page } from '@playwright/test';

import { getSeededEventId } from '../../../dev/seed/seedEvents';
import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function searchNearDahab(page: Page) {
  await pressButtons('Anywhere')(page);
  await page.getByPlaceholder('Search for a destination').fill('Dahab');
  await page.getByText('Dahab', { exact: true }).click();
}

async function filterToNothing(page: Page) {
  await pressButtons('Any date', 'Today', 'All types')(page);
  await page.getByRole('checkbox', { name: 'Social' }).click();
  await pressButtons('Done')(page);
}

async function fillWeeklyVenue(page: Page) {
  await pressButtons('Create')(page);
  await page.getByRole('radio', { name: 'Other venue' }).click();
  await page.getByLabel('Venue name').fill('Lagoon pool');
  await pressButtons('Position')(page);
  await page.getByPlaceholder('Search for a town').fill('Dahab');
  await page.getByText('Dahab', { exact: true }).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await scrollToText(page, 'When');
}

async function editItinerary(page: Page) {
  await pressButtons('Edit')(page);
  await scrollToText(page, 'When');
}

const TRIP_PATH = `/event/${getSeededEventId('wreckWeekend')}`;
const SERIES_PATH = `/event/${getSeededEventId('poolNight')}`;

export const scenes: Scene[] = [
  { name: 'events', path: '/events', login: 'diver' },
  { name: 'events-area-filter', path: '/events', steps: searchNearDahab },
  { name: 'events-date-filter', path: '/events', steps: pressButtons('Any date') },
  { name: 'events-type-filter', path: '/events', steps: pressButtons('All types') },
  { name: 'events-empty', path: '/events', steps: filterToNothing },
  { name: 'event', path: TRIP_PATH },
  { name: 'event-itinerary', path: TRIP_PATH, steps: (page) => scrollToText(page, 'Itinerary') },
  { name: 'event-location', path: TRIP_PATH, steps: pressButtons(/SS Thistlegorm/) },
  { name: 'event-unavailable', path: '/event/missing' },
  {
    name: 'event-offline',
    path: TRIP_PATH,
    login: 'moderator',
    steps: (page) => page.context().setOffline(true),
  },
  { name: 'event-attendees', path: TRIP_PATH, steps: pressButtons('See all attendees') },
  {
    name: 'event-series',
    path: SERIES_PATH,
    login: 'diver',
    steps: (page) => scrollToText(page, '19:00 · 0 going'),
  },
  { name: 'event-full', path: `/event/${getSeededEventId('nitroxCourse')}` },
  { name: 'event-cancelled', path: `/event/${getSeededEventId('tiranBoat')}`, login: 'diver' },
  { name: 'event-long-title', path: `/event/${getSeededEventId('drysuitCourse')}` },
  { name: 'event-organiser', path: SERIES_PATH, login: 'organiser' },
  { name: 'event-boost', path: SERIES_PATH, login: 'organiser', steps: pressButtons('Boost') },
  { name: 'event-cancel-scope', path: SERIES_PATH, login: 'organiser', steps: pressButtons('Cancel event') },
  {
    name: 'event-cancel-confirmation',
    path: SERIES_PATH,
    login: 'organiser',
    steps: pressButtons('Cancel event', 'This and following dates'),
  },
  { name: 'event-form', path: '/events', login: 'organiser', steps: pressButtons('Create', 'Create event') },
  { name: 'event-form-weekly', path: '/events', login: 'organiser', steps: fillWeeklyVenue },
  { name: 'event-form-scope', path: SERIES_PATH, login: 'organiser', steps: pressButtons('Edit') },
  { name: 'event-form-itinerary', path: TRIP_PATH, login: 'organiser', steps: editItinerary },
  { name: 'events-mine', path: '/profile', login: 'diver', steps: pressButtons('My events') },
];
