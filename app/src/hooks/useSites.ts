import type { Position } from '@reefcall/core/geo/position';
import type { Site } from '@reefcall/core/sites/site';
import { getSiteQueryTerms, rankSiteMatches } from '@reefcall/core/sites/siteSearch';
import { isEqual } from 'es-toolkit';

import { fetchNearbySites, fetchOwnSites, fetchPopularSites, fetchSitesByTerms } from '../api/sites';
import { useServices } from '../services/appServices';
import { createReadyResource, mapResource, type PagedResource, type Resource } from './query/resource';
import { useLiveDocument } from './query/useDocuments';
import { useList } from './query/useLists';
import { usePagedList } from './query/usePagedList';
import { useRequest } from './query/useRequest';
import { useDebouncedValue } from './useDebouncedValue';
import { useSession } from './useSession';

const NO_SITES = createReadyResource<Site[]>([]);

/** Listens to one site. The data is null when the site is missing or hidden, or `siteId` is null. */
export function useSite(siteId: string | null | undefined): Resource<Site | null> {
  return useLiveDocument({ collectionName: 'sites', id: siteId });
}

/** Finds sites by any word of their name. Until typing pauses, it narrows the previous results. */
export function useSiteSearch(searchText: string): Resource<Site[]> {
  const { firebase } = useServices();
  const terms = getSiteQueryTerms(useDebouncedValue(searchText));
  const response = useRequest({
    queryKey: ['sites', 'search', terms],
    fetchData: async () => ({ terms, sites: await fetchSitesByTerms(firebase, terms) }),
    enabled: terms.searchKey !== '',
    keepsPreviousData: true,
  });

  const currentTerms = getSiteQueryTerms(searchText);
  if (currentTerms.searchKey === '') return NO_SITES;

  const matches = mapResource(response, ({ sites }) => rankSiteMatches(sites, searchText));
  const isAwaitingMatches = matches.data?.length === 0 && !isEqual(response.data?.terms, currentTerms);
  return isAwaitingMatches ? { ...matches, data: undefined, status: 'loading' } : matches;
}

/** Returns the nearest sites within `radiusKm` of `position`, nearest first. */
export function useNearbySites(position: Position | null, radiusKm: number): Resource<Site[]> {
  const { firebase } = useServices();
  const sites = useList({
    collectionName: 'sites',
    queryKey: ['nearby', position?.lat, position?.lng, radiusKm],
    fetchItems: async () => (position === null ? [] : fetchNearbySites(firebase, position, radiusKm)),
    enabled: position !== null,
  });
  return position === null ? NO_SITES : sites;
}

export function usePopularSites(): PagedResource<Site> {
  const { firebase } = useServices();
  return usePagedList({
    collectionName: 'sites',
    queryKey: ['popular'],
    fetchPage: (cursor) => fetchPopularSites(firebase, cursor),
  });
}

export function useMySites(): PagedResource<Site> {
  const { firebase } = useServices();
  const { userId } = useSession();
  return usePagedList({
    collectionName: 'sites',
    queryKey: ['createdBy', userId],
    fetchPage: (cursor) => fetchOwnSites(firebase, userId, cursor),
    enabled: userId !== null,
    isUserData: true,
  });
}
