import type { Page } from '@playwright/test';

import { getSearchField, waitForMapIdle } from '../map';
import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';
import { waitUntilSettled } from '../waitUntilSettled';

function typeSearch(page: Page, searchText: string) {
  return getSearchField(page).fill(searchText);
}

async function waitForPins(page: Page) {
  await waitUntilSettled(page);
  await waitForMapIdle(page);
}

async function locateDevice(page: Page) {
  await pressButtons('Locate me')(page);
  await waitForPins(page);
}

async function goToCoordinates(page: Page, coordinates: string) {
  await typeSearch(page, coordinates);
  await pressButtons(/Go to these coordinates/)(page);
  await waitForPins(page);
}

export const scenes: Scene[] = [
  { name: 'map-world', path: '/', steps: waitForMapIdle },
  { name: 'map', path: '/', steps: locateDevice },
  { name: 'map-labels', path: '/', steps: (page) => goToCoordinates(page, '27.997, 34.464') },
  { name: 'map-empty', path: '/', login: 'organiser', steps: (page) => goToCoordinates(page, '30, -40') },
  {
    name: 'map-list',
    path: '/',
    login: 'diver',
    steps: async (page) => {
      await locateDevice(page);
      await pressButtons(/In this area/)(page);
    },
  },
  {
    name: 'map-location-denied',
    path: '/',
    steps: async (page) => {
      await page.context().clearPermissions();
      await page.context().grantPermissions([]);
      await pressButtons('Locate me')(page);
    },
  },
  { name: 'map-filters', path: '/', steps: pressButtons('Filters') },
  { name: 'map-search-suggestions', path: '/', steps: (page) => getSearchField(page).focus() },
  { name: 'map-search', path: '/', steps: (page) => typeSearch(page, 'dahab') },
  {
    name: 'map-long-press',
    path: '/',
    steps: async (page) => {
      await locateDevice(page);
      await page.mouse.click(280, 360, { button: 'right' });
    },
  },
];
