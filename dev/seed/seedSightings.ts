import { THUMBNAIL_MAX_EDGE_PX } from '@reefcall/core/photos/photo';
import {
  getSightingId,
  getSightingPhotoPaths,
  type SightingLocation,
} from '@reefcall/core/sightings/sighting';
import { getDiveDate } from '@reefcall/core/time/calendarDate';
import { DAY_MS } from '@reefcall/core/time/durations';
import type { ProjectServices } from '@reefcall/functions/services';

import { savePhoto } from '../../scripts/savePhoto';
import { getSampleTaxon } from '../fakes/sampleTaxa';
import { drawUnderwaterScene } from './images/drawUnderwaterScene';
import { SAMPLE_SIGHTINGS, SPECIES_SUBJECTS, type SampleSighting } from './sampleSightings';
import { findSeededSite } from './seedSites';

const APPROXIMATE_LOCATION: SightingLocation = { siteId: null, siteName: null, lat: 27.9, lng: 34.34 };

export function getSeededSightingId(userId: string, index: number): string {
  return getSightingId(userId, `sample-${index}`);
}

async function findLocation(services: ProjectServices, siteName: string | null): Promise<SightingLocation> {
  if (siteName === null) return APPROXIMATE_LOCATION;
  const { id, lat, lng } = await findSeededSite(services, siteName);
  return { siteId: id, siteName, lat, lng };
}

async function seedSighting(
  services: ProjectServices,
  userId: string,
  index: number,
  [species, siteName, ageDays, depthM, water, note = '']: SampleSighting,
): Promise<void> {
  const id = getSeededSightingId(userId, index);
  const seenAt = Math.round(services.getCurrentTime() - ageDays * DAY_MS);
  const paths = getSightingPhotoPaths({ id, userId }, seenAt);
  const image = await drawUnderwaterScene({ ...SPECIES_SUBJECTS[species], seed: id, water });

  await savePhoto(services, paths.photoUrl, image);
  await savePhoto(services, paths.thumbnailUrl, image, THUMBNAIL_MAX_EDGE_PX);
  await services.collections.sightings.doc(id).set({
    id,
    userId,
    ...paths,
    ...getSampleTaxon(species),
    ...(await findLocation(services, siteName)),
    seenAt,
    diveDate: getDiveDate(seenAt, 'UTC'),
    depthM,
    note,
    createdAt: seenAt,
    hidden: false,
  });
}

/** Adds sightings with drawn photos. It needs `seedSites` to have run. */
export async function seedSightings(services: ProjectServices): Promise<void> {
  await Promise.all(
    Object.entries(SAMPLE_SIGHTINGS).flatMap(([userId, samples]) =>
      samples.map((sample, index) => seedSighting(services, userId, index, sample)),
    ),
  );
}
