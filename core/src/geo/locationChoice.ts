import { z } from 'zod';

import type { Site } from '../sites/site';
import type { Position } from './position';

export type SiteChoice = Pick<Site, 'id' | 'name' | 'lat' | 'lng'> & Partial<Pick<Site, 'region'>>;

/** A site, or a position on the privacy grid. */
export type LocationChoice = { site: SiteChoice } | { site: null; position: Position };

export const locationChoiceSchema = z.custom<LocationChoice>(
  Boolean,
  'Choose a site or your current position',
);
