import { DAY_MS } from '@reefcall/core/time/durations';
import type { ProjectServices } from '@reefcall/functions/services';

import { saveFeatured } from '../../scripts/featured/saveFeatured';
import { drawUnderwaterScene } from './images/drawUnderwaterScene';
import { getSeededSiteId } from './seedSites';

/** The partners are fictional. */
const DESTINATIONS = [
  {
    title: 'Raja Ampat',
    partnerName: 'Lanternfin Liveaboards',
    siteName: 'Cape Kri',
    icon: 'octopus',
    water: 'emerald',
  },
  {
    title: 'Palau',
    partnerName: 'Slackwater Expeditions',
    siteName: 'Blue Corner',
    icon: 'shark',
    water: 'ocean',
  },
  {
    title: 'Bonaire',
    partnerName: 'Yellow Stone Shore Diving',
    siteName: 'Salt Pier',
    icon: 'turtle',
    water: 'dusk',
  },
] as const;

/** Clear of the card's badge and title. */
const SUBJECT_FRAME = { x: 290, y: 108, size: 104 };
const ACTIVE_DAY_COUNT = 60;

/** Adds Featured destinations with drawn images. It needs `seedSites` to have run. */
export async function seedFeatured(services: ProjectServices): Promise<void> {
  const activeFrom = services.getCurrentTime() - DAY_MS;

  await Promise.all(
    DESTINATIONS.map(async ({ title, partnerName, siteName, icon, water }, index) => {
      const image = await drawUnderwaterScene({ seed: title, icon, water, frame: SUBJECT_FRAME });
      const activeTo = activeFrom + (ACTIVE_DAY_COUNT + index) * DAY_MS;
      await saveFeatured(
        services,
        { title, partnerName, siteId: getSeededSiteId(siteName), activeFrom, activeTo },
        image,
      );
    }),
  );
}
