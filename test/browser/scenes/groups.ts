import type { Page } from '@playwright/test';

import { GROUP_IDS } from '../../../dev/seed/sampleGroups';
import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';

const CLUB_PATH = `/group/${GROUP_IDS.sinaiShoreDivers}`;
const LONG_PRESS_MS = 800;

async function sendOfflineMessage(page: Page) {
  await pressButtons('Open chat')(page);
  await page.getByText('Jonas · Guide').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('Room for one more and a camera?');
  await pressButtons('Send')(page);
}

/** Offline, the messages stay in the page's outbox and leave the seed data as it is. */
async function sendOfflineLink(page: Page) {
  await sendOfflineMessage(page);
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('I’m staying at https://example.com/dahab/lagoon-camp, by the bridge.');
  await pressButtons('Send')(page);
}

async function openMessageOptions(page: Page) {
  await pressButtons('Open chat')(page);
  await page.getByText('Count me in!').click({ delay: LONG_PRESS_MS });
}

async function openRemovedMembers(page: Page) {
  await pressButtons('Manage')(page);
  await page.getByRole('tab', { name: 'Removed' }).click();
}

export const scenes: Scene[] = [
  { name: 'groups-guest', path: '/groups' },
  { name: 'groups', path: '/groups', login: 'diver' },
  { name: 'group', path: CLUB_PATH, login: 'diver' },
  { name: 'chat', path: CLUB_PATH, login: 'organiser', steps: pressButtons('Open chat') },
  { name: 'chat-offline', path: CLUB_PATH, login: 'diver', steps: sendOfflineMessage },
  { name: 'chat-link', path: CLUB_PATH, login: 'diver', steps: sendOfflineLink },
  { name: 'chat-message-options', path: CLUB_PATH, login: 'organiser', steps: openMessageOptions },
  { name: 'group-guest', path: `/group/${GROUP_IDS.scapaFlowExpedition}` },
  { name: 'group-roster', path: CLUB_PATH, login: 'organiser', steps: pressButtons('Manage') },
  { name: 'group-member', path: CLUB_PATH, login: 'organiser', steps: pressButtons(/Amira/) },
  { name: 'group-removed-members', path: CLUB_PATH, login: 'organiser', steps: openRemovedMembers },
  { name: 'group-form', path: '/groups', login: 'diver', steps: pressButtons('Create') },
  { name: 'group-menu', path: CLUB_PATH, login: 'organiser', steps: pressButtons('More options') },
  {
    name: 'groups-no-match',
    path: '/groups',
    steps: (page) => page.getByLabel('Search groups').fill('Baltic'),
  },
];
