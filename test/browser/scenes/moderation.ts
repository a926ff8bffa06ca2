import type { Page } from '@playwright/test';
import { getBlockId } from '@reefcall/core/moderation/block';

import { getSeededEventId } from '../../../dev/seed/seedEvents';
import type { Scene } from '../scene';

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('button', { name }).first().click();
}

export const scenes: Scene[] = [
  {
    name: 'moderation-report-sheet',
    path: `/event/${getSeededEventId('photoNight')}`,
    login: 'moderator',
    steps: async (page) => {
      await pressButtons(page, 'More options', 'Report event');
      await page.getByRole('radio', { name: 'Spam' }).click();
    },
  },
  {
    name: 'moderation-queue',
    path: '/profile',
    login: 'moderator',
    steps: (page) => pressButtons(page, 'Moderation'),
  },
  {
    name: 'moderation-case',
    path: '/profile',
    login: 'moderator',
    steps: (page) => pressButtons(page, 'Moderation', 'Salt Pan Chimney'),
  },
  {
    name: 'moderation-history',
    path: '/profile',
    login: 'moderator',
    steps: async (page) => {
      await pressButtons(page, 'Moderation');
      await page.getByRole('tab', { name: 'History' }).click();
    },
  },
  {
    name: 'moderation-blocked-users',
    path: '/profile',
    login: 'moderator',
    steps: async (page, { collections }) => {
      const id = getBlockId('maya', 'callum');
      await collections.blocks
        .doc(id)
        .set({ id, blockerId: 'maya', blockedId: 'callum', createdAt: Date.now() });
      await pressButtons(page, 'Settings', 'Blocked users');
    },
  },
  {
    name: 'data-export',
    path: '/profile',
    login: 'diver',
    steps: (page) => pressButtons(page, 'Settings', 'Export my data'),
  },
  {
    name: 'data-removal',
    path: '/profile',
    login: 'diver',
    steps: (page) => pressButtons(page, 'Settings', 'Remove Account'),
  },
];
