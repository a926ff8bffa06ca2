import type { Page } from '@playwright/test';

import { getPreviewUrl } from '../../../dev/launcher/metro';
import { getPortOffset } from '../../../dev/launcher/ports';
import { getSeededSiteId } from '../../../dev/seed/seedSites';
import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';

const REEF_PATH = `/site/${getSeededSiteId('Jackson Reef')}`;
const TIDAL_SITE_PATH = `/site/${getSeededSiteId('SS James Eagan Layne')}`;

/** Scrolls `text` to just below the floating header. */
function scrollToText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).evaluate((element) => {
    element.style.scrollMarginTop = '130px';
    element.scrollIntoView();
  });
}

export const scenes: Scene[] = [
  { name: 'site-detail', path: REEF_PATH },
  {
    name: 'site-detail-forecast',
    path: REEF_PATH,
    steps: async (page) => {
      await page.getByRole('tab', { name: /\d m$/ }).nth(2).click();
      await pressButtons(/^Max current/)(page);
      await page.getByLabel('Current by hour').click();
    },
  },
  { name: 'site-detail-tide', path: TIDAL_SITE_PATH, steps: (page) => scrollToText(page, 'Tide') },
  {
    name: 'site-detail-about',
    path: `/site/${getSeededSiteId('Anchor Chain Reef')}`,
    steps: (page) => scrollToText(page, 'About this site'),
  },
  { name: 'site-detail-reviews', path: REEF_PATH, steps: (page) => scrollToText(page, 'Reviews') },
  { name: 'site-detail-activity', path: REEF_PATH, steps: (page) => scrollToText(page, 'Recent sightings') },
  {
    name: 'site-detail-unavailable',
    path: REEF_PATH,
    steps: async (page) => {
      const error = { status: 'FAILED_PRECONDITION', details: { code: 'conditions_unavailable' } };
      await page.route('**/getConditions', (route) => route.fulfill({ json: { error } }));
      await page.goto(getPreviewUrl(getPortOffset('dev'), TIDAL_SITE_PATH));
    },
  },
  { name: 'site-reviews', path: REEF_PATH, steps: pressButtons('See all reviews') },
  { name: 'review-form', path: REEF_PATH, login: 'diver', steps: pressButtons('Review') },
  {
    name: 'my-reviews',
    path: '/profile',
    login: 'diver',
    steps: (page) => page.getByText('My reviews').click(),
  },
];
