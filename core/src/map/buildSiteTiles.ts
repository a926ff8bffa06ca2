import { groupBy, pick, sortBy, sumBy } from 'es-toolkit';

import { getGeohash } from '../geo/position';
import type { Site, SiteSummary } from '../sites/site';
import { getParentCell, MAX_CELL_PRECISION } from './cells';
import { createPointCluster, mergeClusters } from './cluster';
import { getTileId, type SiteCluster, type SiteTile } from './siteTile';
import type { TileContents } from './tileSelection';

export type IndexedSite = SiteSummary & Pick<Site, 'geohash'>;

/** A tile with more sites lists its child cells instead, unless it is a leaf. */
const MAX_LISTED_SITE_COUNT = 32;
/** Keeps a leaf tile under Firestore's limit of 1 MiB per document. */
export const MAX_LEAF_SITE_COUNT = 2000;

const SUMMARY_FIELDS = [
  'id',
  'name',
  'lat',
  'lng',
  'maxDepthM',
  'difficulty',
  'entry',
  'ratingAvg',
  'ratingCount',
] as const;

export function createTile(cell: string, sites: SiteSummary[] = [], clusters: SiteCluster[] = []): SiteTile {
  return { id: getTileId(cell), cell, sites, clusters };
}

export function countSites({ sites, clusters }: TileContents): number {
  return sites.length + sumBy(clusters, (cluster) => cluster.count);
}

function getMorePopularSite(first: SiteSummary, second: SiteSummary): SiteSummary {
  const difference = second.ratingCount - first.ratingCount || second.ratingAvg - first.ratingAvg;
  return difference > 0 ? second : first;
}

function createSiteCluster({ cell, sites, clusters }: SiteTile): SiteCluster {
  return {
    ...mergeClusters([...sites.map(createPointCluster), ...clusters]),
    cell,
    topSite: [...sites, ...clusters.map((cluster) => cluster.topSite)].reduce(getMorePopularSite),
  };
}

/** Builds the tile of a cell of `MAX_CELL_PRECISION` from its visible sites. */
export function buildLeafTile(cell: string, sites: IndexedSite[]): SiteTile {
  const listedSites = sortBy(sites, ['geohash', 'id']).slice(0, MAX_LEAF_SITE_COUNT);
  return createTile(
    cell,
    listedSites.map((site) => pick(site, SUMMARY_FIELDS)),
  );
}

function listChildTiles(childTiles: SiteTile[], listsEverySite: boolean): TileContents {
  const contents: TileContents = { sites: [], clusters: [] };
  for (const child of sortBy(childTiles, ['cell'])) {
    if (listsEverySite || countSites(child) <= 1) contents.sites.push(...child.sites);
    else contents.clusters.push(createSiteCluster(child));
  }
  return contents;
}

/** Builds the tile of any coarser cell from the tiles of its children. */
export function buildParentTile(cell: string, childTiles: SiteTile[]): SiteTile {
  const { sites, clusters } = listChildTiles(
    childTiles,
    sumBy(childTiles, countSites) <= MAX_LISTED_SITE_COUNT,
  );
  return createTile(cell, sites, clusters);
}

/**
 * Returns `parent` with the entries of `child.cell` replaced. Returns null when the result has so few
 * sites that it must list them, and the clusters of the other children do not identify them.
 */
export function replaceChildTile(parent: SiteTile, child: SiteTile): SiteTile | null {
  const otherSites = parent.sites.filter((site) => !getGeohash(site).startsWith(child.cell));
  const otherClusters = parent.clusters.filter((cluster) => cluster.cell !== child.cell);
  const siteCount = countSites({ sites: otherSites, clusters: otherClusters }) + countSites(child);
  const listsEverySite = siteCount <= MAX_LISTED_SITE_COUNT;
  if (listsEverySite && otherClusters.length > 0) return null;

  const sitesByCell = groupBy(otherSites, (site) => getGeohash(site).slice(0, child.cell.length));
  const listedTiles = Object.entries(sitesByCell).map(([cell, sites]) => createTile(cell, sites));
  const { sites, clusters } = listChildTiles([...listedTiles, child], listsEverySite);
  return createTile(parent.cell, sites, sortBy([...clusters, ...otherClusters], ['cell']));
}

/** Builds every non-empty tile, with one pass over each precision. */
export function buildSiteTiles(visibleSites: IndexedSite[]): SiteTile[] {
  const sitesByCell = groupBy(visibleSites, (site) => site.geohash.slice(0, MAX_CELL_PRECISION));
  let level = Object.entries(sitesByCell).map(([cell, sites]) => buildLeafTile(cell, sites));
  const levels = [level];
  for (let precision = MAX_CELL_PRECISION - 1; precision >= 0; precision -= 1) {
    const tilesByParent = groupBy(level, (tile) => getParentCell(tile.cell));
    level = Object.entries(tilesByParent).map(([cell, childTiles]) => buildParentTile(cell, childTiles));
    levels.push(level);
  }
  return levels.flat();
}
