import { z } from 'zod';

import type { CallableContract } from '../callableContract';
import { idSchema } from '../schemas';
import type { Forecast, Reading } from './forecast';
import type { TidePrediction } from './tides';

export const MAX_SITES_PER_CONDITIONS_REQUEST = 10;

const siteRequestSchema = z.strictObject({ siteId: idSchema });
export type SiteRequest = z.infer<typeof siteRequestSchema>;

export const getConditionsContract: CallableContract<SiteRequest, Forecast> = {
  name: 'getConditions',
  inputSchema: siteRequestSchema,
};

const currentConditionsRequestSchema = z.strictObject({
  siteIds: z.array(idSchema).min(1).max(MAX_SITES_PER_CONDITIONS_REQUEST),
});
export type CurrentConditionsRequest = z.infer<typeof currentConditionsRequestSchema>;

/** The current hour and the next one at a site. */
export interface CurrentConditions {
  siteId: string;
  hours: Reading[];
}

/** The output omits each site that is missing, is hidden or has no forecast. */
export const getCurrentConditionsContract: CallableContract<CurrentConditionsRequest, CurrentConditions[]> = {
  name: 'getCurrentConditions',
  inputSchema: currentConditionsRequestSchema,
};

/** The output is null when no station is in range. */
export const getTidesContract: CallableContract<SiteRequest, TidePrediction | null> = {
  name: 'getTides',
  inputSchema: siteRequestSchema,
};
