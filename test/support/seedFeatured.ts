import { randomUUID } from 'node:crypto';

import type { FeaturedDestination } from '@reefcall/core/discover/featured';
import { DAY_MS } from '@reefcall/core/time/durations';

import { seedDocument } from './seedDocuments';

export function seedFeatured(overrides?: Partial<FeaturedDestination>) {
  return seedDocument('featured', {
    id: randomUUID(),
    title: 'Raja Ampat',
    imageUrl: 'featured/raja-ampat.jpg',
    partnerName: 'Lanternfin',
    siteId: null,
    activeFrom: Date.now() - DAY_MS,
    activeTo: Date.now() + DAY_MS,
    ...overrides,
  });
}
