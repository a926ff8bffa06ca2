import { partition, range } from 'es-toolkit';
import fc from 'fast-check';

import { getGeohash } from '../geo/position';
import { containsPosition, wrapLongitude } from './bounds';
import { buildMapTiles, replaceChildTile } from './buildMapTiles';
import { getCoveringCells } from './cells';
import { createMapItems } from './mapItem';
import { countItems, createEmptyTile } from './mapTile';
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

function createBeacon(id, position, plannedAt = 1) {
  return { id, ...position, geohash: getGeohash(position), plannedAt, expiresAt: plannedAt + 10 };
}

function buildTileMap(documents) {
  const [sites, beacons] = partition(documents, (document) => 'name' in document);
  return new Map(buildMapTiles(createMapItems({ sites, beacons })).map((tile) => [tile.cell, tile]));
}

function loadTiles(cells, storedTiles, loadedTiles) {
  for (const cell of selectTileCells(cells, loadedTiles)) {
    loadedTiles.set(cell, storedTiles.get(cell) ?? createEmptyTile(cell));
  }
}

function getCells(center, zoom) {
  return getCoveringCells(getViewportBounds({ center, zoom }, SIZE));
}

describe('buildMapTiles', () => {
  it('lists 32 sites in the root tile', () => {
    expect(buildTileMap(createSiteRow(32, 0.01)).get('').items).toHaveLength(32);
  });

  it('replaces 33 sites with a cluster at their centroid', () => {
    const { items, clusters } = buildTileMap(createSiteRow(33, 0.01)).get('');

    expect(items).toEqual([]);
    expect(clusters).toMatchObject([{ cell: 's', count: 33, lat: 35.9, lng: expect.closeTo(14.56) }]);
  });

  it('lists the only site of a child cell', () => {
    const sites = [...createSiteRow(40, 0.01), createSite('fiji', { lat: -17, lng: 179 })];

    expect(buildTileMap(sites).get('').items).toMatchObject([{ document: { id: 'fiji' } }]);
  });

  it('lists every site in a leaf tile', () => {
    const leafCell = getGeohash(MALTA).slice(0, 6);

    expect(buildTileMap(createSiteRow(100, 0)).get(leafCell).items).toHaveLength(100);
  });

  it('represents a cluster by its most reviewed site', () => {
    const sites = [...createSiteRow(40, 0.01), createSite('popular', { lat: 27, lng: 34 }, 9)];

    expect(buildTileMap(sites).get('').clusters[0].topItem.document.id).toBe('popular');
  });

  it('lists a few Beacons beside a cluster of sites', () => {
    const beacons = [createBeacon('first', MALTA), createBeacon('second', MALTA)];

    const tile = buildTileMap([...createSiteRow(40, 0.01), ...beacons]).get('');

    expect(tile).toMatchObject({
      items: [{ kind: 'beacon' }, { kind: 'beacon' }],
      clusters: [{ count: 40 }],
    });
  });

  it('represents a cluster of Beacons by the soonest', () => {
    const beacons = range(40).map((index) => createBeacon(`beacon-${index}`, MALTA, 100 - index));

    expect(buildTileMap(beacons).get('').clusters[0].topItem.document.id).toBe('beacon-39');
  });
});

describe('replaceChildTile', () => {
  const getTile = (tiles, cell) => tiles.get(cell) ?? createEmptyTile(cell);

  it('equals a full rebuild after one item is added, at every precision', () => {
    const offset = fc.integer({ min: -400, max: 400 }).map((steps) => steps * 0.001);
    const offsets = fc.array(fc.tuple(offset, offset, fc.constantFrom(createSite, createBeacon)), {
      minLength: 1,
      maxLength: 120,
      size: 'max',
    });

    fc.assert(
      fc.property(offsets, fc.nat(5), (itemOffsets, precision) => {
        const documents = itemOffsets.map(([lat, lng, createDocument], index) =>
          createDocument(`item-${index}`, { lat: MALTA.lat + lat, lng: MALTA.lng + lng }, index % 4),
        );
        const [{ geohash }, ...otherDocuments] = documents;
        const expectedTiles = buildTileMap(documents);
        const parent = getTile(buildTileMap(otherDocuments), geohash.slice(0, precision));

        const tile = replaceChildTile(parent, getTile(expectedTiles, geohash.slice(0, precision + 1)));

        expect(tile).toEqual(getTile(expectedTiles, parent.cell));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('removes the entry of a child that is now empty', () => {
    const sites = createSiteRow(40, 0.01);
    const fijiSite = createSite('fiji', { lat: -17, lng: 179 });

    const tile = replaceChildTile(
      buildTileMap([...sites, fijiSite]).get(''),
      createEmptyTile(fijiSite.geohash[0]),
    );

    expect(tile).toEqual(buildTileMap(sites).get(''));
  });

  it("returns null when the result must list the sites of another child's cluster", () => {
    const fijiSite = createSite('fiji', { lat: -17, lng: 179 });
    const parent = buildTileMap([...createSiteRow(32, 0.01), fijiSite]).get('');

    expect(replaceChildTile(parent, createEmptyTile(fijiSite.geohash[0]))).toBeNull();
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
        // The first call can load only the parents.
        loadTiles(cells, storedTiles, loadedTiles);
        loadTiles(cells, storedTiles, loadedTiles);
        const contents = getTileContents(cells, loadedTiles);
        const countOccurrences = (site) =>
          contents.items.filter(({ document }) => document.id === site.id).length +
          contents.clusters.filter(({ cell }) => site.geohash.startsWith(cell)).length;
        const coveredSites = sites.filter(({ geohash }) => cells.some((cell) => geohash.startsWith(cell)));

        expect(cells.length).toBeLessThanOrEqual(15);
        expect(
          sites.filter((site) => containsPosition(bounds, site) && countOccurrences(site) !== 1),
        ).toEqual([]);
        expect(countItems(contents)).toBe(coveredSites.length);
      }
    });

    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('starts with the parents of the cells', () => {
    expect(selectTileCells(['sq4', 'sq6', 'sw0'], new Map())).toEqual(['sq', 'sw']);
  });

  it('descends only into the cells that the parent clusters', () => {
    const loadedTiles = new Map([['sq', buildTileMap(createSiteRow(40, 0.01)).get('sq')]]);

    expect(selectTileCells(['sq4', 'sq6'], loadedTiles)).toEqual(['sq', 'sq6']);
  });

  it('keeps listening to an ancestor that lists every site', () => {
    const loadedTiles = new Map([['', buildTileMap(createSiteRow(10, 0.01)).get('')]]);

    expect(selectTileCells(getCells(MALTA, 12), loadedTiles)).toEqual(['']);
  });

  it("draws an ancestor's clusters while finer tiles load", () => {
    const loadedTiles = new Map([['', buildTileMap(createSiteRow(40, 0.01)).get('')]]);

    expect(countItems(getTileContents(getCells(MALTA, 6), loadedTiles))).toBe(40);
  });

  it('draws each loaded descendant once while a coarser tile loads', () => {
    const loadedTiles = buildTileMap(createSiteRow(40, 0.01));
    loadedTiles.delete('');

    expect(countItems(getTileContents([''], loadedTiles))).toBe(40);
  });
});
