import type { SiteTile } from '@reefcall/core/map/siteTile';
import type { SiteSummary } from '@reefcall/core/sites/site';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

/** Returns what the map's cached tiles hold about a site, so the hero renders before the site loads. */
export function useCachedSiteSummary(siteId: string): SiteSummary | undefined {
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      queryClient
        .getQueriesData<SiteTile>({ queryKey: ['siteTiles'] })
        .flatMap(([, tile]) => (tile ? [...tile.sites, ...tile.clusters.map(({ topSite }) => topSite)] : []))
        .find(({ id }) => id === siteId),
    [queryClient, siteId],
  );
}
