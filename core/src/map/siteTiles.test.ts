import { range } from 'es-toolkit';
import fc from 'fast-check';

import { getGeohash } from '../geo/position';
import { containsPosition, wrapLongitude } from './bounds';
import { buildSiteTiles, countSites, createTile, replaceChildTile } from './buildSiteTiles';
import { getCoveringCells } from './cells';
import { getTileContents, selectTileCells } from './tileSelection';
import { getViewportBounds, MAX_ZOOM, MIN_ZOOM } from './viewport';

const SIZE = { width: 390, height: 844 };
const MALTA = { lat: 35.9, lng: 14.4 };

function createSite(id, position, ratingCount = 0) {
  const details = { name: id, maxDepthM: null, difficulty: null, entry: null, ratingAvg: 4, ratingCount };
  return { id, ...position, ...details, geohash: getGeohash(position) };
}

function createSiteRow(siteCount, spacingDegrees) {
  return range(siteCount).map((index) =>
    createSite(`site-${index}`, { lat: MALTA.lat, lng: MALTA.lng + index * spacingDegrees }),
  );
}

function buildTileMap(sites) {
  return new Map(buildSiteTiles(sites).map((tile) => [tile.cell, tile]));
}

function loadTiles(cells, storedTiles, loadedTiles) {
  for (const cell of selectTileCells(cells, loadedTiles)) {
    loadedTiles.set(cell, storedTiles.get(cell) ?? createTile(cell));
  }
}

function getCells(center, zoom) {
  return getCoveringCells(getViewportBounds({ center, zoom }, SIZE));
}

describe('buildSiteTiles', () => {
  it('lists 32 sites in the root tile', () => {
    expect(buildTileMap(createSiteRow(32, 0.01)).get('').sites).toHaveLength(32);
  });

  it('replaces 33 sites with a cluster at their centroid', () => {
    const { sites, clusters } = buildTileMap(createSiteRow(33, 0.01)).get('');

    expect(sites).toEqual([]);
    expect(clusters).toMatchObject([{ cell: 's', count: 33, lat: 35.9, lng: expect.closeTo(14.56) }]);
  });

  it('lists the only site of a child cell', () => {
    const sites = [...createSiteRow(40, 0.01), createSite('fiji', { lat: -17, lng: 179 })];

    expect(buildTileMap(sites).get('').sites).toMatchObject([{ id: 'fiji' }]);
  });

  it('lists every site in a leaf tile', () => {
    const leafCell = getGeohash(MALTA).slice(0, 6);

    expect(buildTileMap(createSiteRow(100, 0)).get(leafCell).sites).toHaveLength(100);
  });

  it('represents a cluster by its most reviewed site', () => {
    const sites = [...createSiteRow(40, 0.01), createSite('popular', { lat: 27, lng: 34 }, 9)];

    expect(buildTileMap(sites).get('').clusters[0].topSite.id).toBe('popular');
  });
});

describe('replaceChildTile', () => {
  const getTile = (tiles, cell) => tiles.get(cell) ?? createTile(cell);

  it('equals a full rebuild after one site is added, at every precision', () => {
    const offset = fc.integer({ min: -400, max: 400 }).map((steps) => steps * 0.001);
    const offsets = fc.array(fc.tuple(offset, offset), { minLength: 1, maxLength: 80, size: 'max' });

    fc.assert(
      fc.property(offsets, fc.nat(5), (siteOffsets, precision) => {
        const sites = siteOffsets.map(([lat, lng], index) =>
          createSite(`site-${index}`, { lat: MALTA.lat + lat, lng: MALTA.lng + lng }, index % 4),
        );
        const [{ geohash }, ...otherSites] = sites;
        const expectedTiles = buildTileMap(sites);
        const parent = getTile(buildTileMap(otherSites), geohash.slice(0, precision));

        const tile = replaceChildTile(parent, getTile(expectedTiles, geohash.slice(0, precision + 1)));

        expect(tile).toEqual(getTile(expectedTiles, parent.cell));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('removes the entry of a child that is now empty', () => {
    const sites = createSiteRow(40, 0.01);
    const fijiSite = createSite('fiji', { lat: -17, lng: 179 });

    const tile = replaceChildTile(
      buildTileMap([...sites, fijiSite]).get(''),
      createTile(fijiSite.geohash[0]),
    );

    expect(tile).toEqual(buildTileMap(sites).get(''));
  });

  it("returns null when the result must list the sites of another child's cluster", () => {
    const fijiSite = createSite('fiji', { lat: -17, lng: 179 });
    const parent = buildTileMap([...createSiteRow(32, 0.01), fijiSite]).get('');

    expect(replaceChildTile(parent, createTile(fijiSite.geohash[0]))).toBeNull();
  });
});

describe('tile selection', () => {
  const unitOffset = fc.integer({ min: -1000, max: 1000 }).map((value) => value / 1000);
  const siteOffset = fc.tuple(unitOffset, unitOffset, fc.constantFrom(0, 0.002, 0.05, 1, 10));
  const center = fc.oneof(
    fc.constantFrom({ lat: 0, lng: 0 }, { lat: -17, lng: 180 }, { lat: 45, lng: -180 }, { lat: 78, lng: 15 }),
    fc.record({ lat: unitOffset.map((value) => value * 80), lng: unitOffset.map((value) => value * 180) }),
  );
  const zooms = range(MIN_ZOOM, MAX_ZOOM + 1);
  const zoomOrder = fc.shuffledSubarray(zooms, { minLength: zooms.length });

  it('accounts for each visible site exactly once at every zoom, in any order of zooms', () => {
    const offsetList = fc.array(siteOffset, { maxLength: 200, size: 'max' });
    const property = fc.property(center, offsetList, zoomOrder, (position, offsets, visitedZooms) => {
      const sites = offsets.map(([north, east, scale], index) =>
        createSite(`site-${index}`, {
          lat: position.lat + north * scale,
          lng: wrapLongitude(position.lng + east * scale),
        }),
      );
      const storedTiles = buildTileMap(sites);
      const loadedTiles = new Map();

      for (const zoom of visitedZooms) {
        const bounds = getViewportBounds({ center: position, zoom }, SIZE);
        const cells = getCoveringCells(bounds);
        loadTiles(cells, storedTiles, loadedTiles);
        const contents = getTileContents(cells, loadedTiles);
        const countOccurrences = (site) =>
          contents.sites.filter(({ id }) => id === site.id).length +
          contents.clusters.filter(({ cell }) => site.geohash.startsWith(cell)).length;
        const coveredSites = sites.filter(({ geohash }) => cells.some((cell) => geohash.startsWith(cell)));

        expect(cells.length).toBeLessThanOrEqual(15);
        expect(
          sites.filter((site) => containsPosition(bounds, site) && countOccurrences(site) !== 1),
        ).toEqual([]);
        expect(countSites(contents)).toBe(coveredSites.length);
      }
    });

    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('keeps listening to an ancestor that lists every site', () => {
    const loadedTiles = new Map([['', buildTileMap(createSiteRow(10, 0.01)).get('')]]);

    expect(selectTileCells(getCells(MALTA, 12), loadedTiles)).toEqual(['']);
  });

  it("draws an ancestor's clusters while finer tiles load", () => {
    const loadedTiles = new Map([['', buildTileMap(createSiteRow(40, 0.01)).get('')]]);

    expect(countSites(getTileContents(getCells(MALTA, 6), loadedTiles))).toBe(40);
  });

  it('draws each loaded descendant once while a coarser tile loads', () => {
    const loadedTiles = buildTileMap(createSiteRow(40, 0.01));
    loadedTiles.delete('');

    expect(countSites(getTileContents([''], loadedTiles))).toBe(40);
  });
});
