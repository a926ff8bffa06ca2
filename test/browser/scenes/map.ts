import type { Page } from '@playwright/test';

import { waitForMapIdle } from '../map';
import type { Scene } from '../scene';
import { waitUntilSettled } from '../waitUntilSettled';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

function typeSearch(page: Page, searchText: string) {
  return page.getByPlaceholder('Search places and dive sites').fill(searchText);
}

async function waitForPins(page: Page) {
  await waitUntilSettled(page);
  await waitForMapIdle(page);
}

async function locateDevice(page: Page) {
  await pressButton(page, 'Locate me');
  await waitForPins(page);
}

async function goToCoordinates(page: Page, coordinates: string) {
  await typeSearch(page, coordinates);
  await pressButton(page, /Go to these coordinates/);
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
      await pressButton(page, /In this area/);
    },
  },
  { name: 'map-filters', path: '/', steps: (page) => pressButton(page, 'Filters') },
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
