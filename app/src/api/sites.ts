import { getDistanceKm, type Position } from '@reefcall/core/geo/position';
import { getGeohashRangesAround } from '@reefcall/core/map/geohashRanges';
import type { Site } from '@reefcall/core/sites/site';
import { rankSiteMatches, SITE_RESULT_COUNT, type SiteQueryTerms } from '@reefcall/core/sites/siteSearch';
import { sortBy, unionBy } from 'es-toolkit';
import { limit, orderBy, query, where, type Query } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { fetchDocuments, getCollection } from './firestore';
import { createGeohashConstraints } from './geohashQueries';
import { fetchPage, type Cursor, type Page } from './paging';

const SITES_PER_SEARCH_TERM = 20;
const SITES_PER_GEOHASH_RANGE = 50;
const NEARBY_SITE_COUNT = 8;

/** Smaller radii that a nearby search tries first, so that a dense area costs few reads. */
const INNER_RADII_KM = [2, 10];

function createVisibleSitesQuery(firebase: FirebaseClient): Query<Site> {
  return query(getCollection(firebase, 'sites'), where('hidden', '==', false));
}

/** Fetches the most reviewed sites for one term after another, until enough of them match to fill the list. */
export async function fetchSitesByTerms(
  firebase: FirebaseClient,
  { searchTerms, searchKey }: SiteQueryTerms,
): Promise<Site[]> {
  let sites: Site[] = [];
  for (const term of searchTerms) {
    const termQuery = query(
      createVisibleSitesQuery(firebase),
      where('searchTerms', 'array-contains', term),
      orderBy('ratingCount', 'desc'),
      limit(SITES_PER_SEARCH_TERM),
    );
    sites = unionBy(sites, await fetchDocuments(termQuery), (site) => site.id);
    if (rankSiteMatches(sites, searchKey).length >= SITE_RESULT_COUNT) break;
  }
  return sites;
}

async function fetchSitesWithin(
  firebase: FirebaseClient,
  position: Position,
  radiusKm: number,
): Promise<Site[]> {
  const queries = getGeohashRangesAround(position, radiusKm).map((range) =>
    query(
      createVisibleSitesQuery(firebase),
      ...createGeohashConstraints(range),
      limit(SITES_PER_GEOHASH_RANGE),
    ),
  );
  const results = await Promise.all(queries.map(fetchDocuments));
  return results.flat().filter((site) => getDistanceKm(position, site) <= radiusKm);
}

/** Fetches at most `NEARBY_SITE_COUNT` sites within `radiusKm` of `position`, nearest first. */
export async function fetchNearbySites(
  firebase: FirebaseClient,
  position: Position,
  radiusKm: number,
): Promise<Site[]> {
  // Results accumulate, because a wider query can reach its limit before it reaches the nearest sites.
  let sites: Site[] = [];
  for (const searchRadiusKm of [...INNER_RADII_KM.filter((candidate) => candidate < radiusKm), radiusKm]) {
    sites = unionBy(sites, await fetchSitesWithin(firebase, position, searchRadiusKm), (site) => site.id);
    if (sites.length >= NEARBY_SITE_COUNT) break;
  }
  return sortBy(sites, [(site) => getDistanceKm(position, site)]).slice(0, NEARBY_SITE_COUNT);
}

/** Fetches one page of sites by review count, then rating. */
export function fetchPopularSites(firebase: FirebaseClient, cursor: Cursor | null): Promise<Page<Site>> {
  return fetchPage(createVisibleSitesQuery(firebase), {
    sortFields: [
      ['ratingCount', 'desc'],
      ['ratingAvg', 'desc'],
    ],
    cursor,
  });
}

/** Fetches one page of the signed-in user's sites, newest first, including hidden ones. */
export function fetchOwnSites(
  firebase: FirebaseClient,
  userId: string | null,
  cursor: Cursor | null,
): Promise<Page<Site>> {
  const ownSitesQuery = query(getCollection(firebase, 'sites'), where('createdBy', '==', userId));
  return fetchPage(ownSitesQuery, { sortFields: [['createdAt', 'desc']], cursor });
}
