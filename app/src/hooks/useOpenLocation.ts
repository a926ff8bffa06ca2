import type { Position } from '@reefcall/core/geo/position';

import { useOpenContent } from './useOpenContent';
import { useShowOnMap } from './useShowOnMap';
import { useSite } from './useSites';

/** Returns a function that opens the site `siteId`, or the map when there is no site or it has been deleted. */
export function useOpenLocation({ siteId, lat, lng }: Position & { siteId: string | null }): () => void {
  const openContent = useOpenContent();
  const showOnMap = useShowOnMap();
  const isSiteMissing = useSite(siteId).data === null;

  return () => {
    if (siteId === null || isSiteMissing) showOnMap({ lat, lng });
    else openContent({ type: 'site', id: siteId });
  };
}
