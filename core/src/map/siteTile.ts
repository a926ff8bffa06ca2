import type { SiteSummary } from '../sites/site';
import { ROOT_CELL } from './cells';
import type { Cluster } from './cluster';

/** A child cell with more than one site. */
export interface SiteCluster extends Cluster {
  cell: string;
  /** The cell's most popular site, which represents the cluster in a list. */
  topSite: SiteSummary;
}

/** `siteTiles/{id}`: the visible sites of one cell. A cell with no visible site has no document. */
export interface SiteTile {
  id: string;
  cell: string;
  sites: SiteSummary[];
  clusters: SiteCluster[];
}

/** A document id cannot be empty. No geohash contains an "o". */
const ROOT_TILE_ID = 'root';

export function getTileId(cell: string): string {
  return cell === ROOT_CELL ? ROOT_TILE_ID : cell;
}
