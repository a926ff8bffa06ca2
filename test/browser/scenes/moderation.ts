import { getBlockId } from '@reefcall/core/moderation/block';

import { getSeededEventId } from '../../../dev/seed/seedEvents';
import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'moderation-report-sheet',
    path: `/event/${getSeededEventId('photoNight')}`,
    login: 'moderator',
    steps: async (page) => {
      await pressButtons('More options', 'Report event')(page);
      await page.getByRole('radio', { name: 'Spam' }).click();
    },
  },
  {
    name: 'moderation-queue',
    path: '/profile',
    login: 'moderator',
    steps: pressButtons('Moderation'),
  },
  {
    name: 'moderation-case',
    path: '/profile',
    login: 'moderator',
    steps: pressButtons('Moderation', /Salt Pan Chimney/),
  },
  {
    name: 'moderation-history',
    path: '/profile',
    login: 'moderator',
    steps: async (page) => {
      await pressButtons('Moderation')(page);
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
      await pressButtons('Settings', 'Blocked users')(page);
    },
  },
  {
    name: 'data-export',
    path: '/profile',
    login: 'diver',
    steps: pressButtons('Settings', 'Export my data'),
  },
  {
    name: 'data-removal',
    path: '/profile',
    login: 'diver',
    steps: pressButtons('Settings', 'Remove Account'),
  },
];
