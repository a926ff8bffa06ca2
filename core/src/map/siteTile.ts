import type { Position } from '../geo/position';
import type { SiteSummary } from '../sites/site';

/** A child cell with more than one site. The position is the centroid of its sites. */
export interface SiteCluster extends Position {
  geohash: string;
  siteCount: number;
}

/** `siteTiles/{geohash prefix}`: the server-built result of one geohash range. */
export interface SiteTile {
  id: string;
  sites: SiteSummary[];
  clusters: SiteCluster[];
}
