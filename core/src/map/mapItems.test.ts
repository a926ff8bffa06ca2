import { listMapItems } from './mapItems';

const BOUNDS = { west: -10, south: -10, east: 10, north: 10 };

function createDocument(id, lng, fields = {}) {
  return { id, lat: 0, lng, ratingCount: 0, ...fields };
}

function listIds(contents) {
  const items = listMapItems({ sites: [], clusters: [], beacons: [], events: [], ...contents }, BOUNDS, {
    lat: 0,
    lng: 0,
  });
  return items.map(({ document }) => document.id);
}

it('starts with the next Beacon, the next event and the most reviewed site', () => {
  const ids = listIds({
    sites: [createDocument('near site', 1), createDocument('popular site', 9, { ratingCount: 5 })],
    beacons: [
      createDocument('later Beacon', 1, { plannedAt: 2 }),
      createDocument('next Beacon', 9, { plannedAt: 1 }),
    ],
    events: [
      createDocument('later event', 1, { startAt: 2 }),
      createDocument('next event', 9, { startAt: 1 }),
    ],
  });

  expect(ids.slice(0, 3)).toEqual(['next Beacon', 'next event', 'popular site']);
});

it('sorts the rest by distance from the centre', () => {
  const sites = [createDocument('far', 9), createDocument('near', 1), createDocument('middle', -4)];

  expect(listIds({ sites })).toEqual(['near', 'middle', 'far']);
});

it('omits what is outside the bounds', () => {
  expect(listIds({ sites: [createDocument('outside', 11)] })).toEqual([]);
});

it("lists a cluster's top site", () => {
  expect(listIds({ clusters: [{ topSite: createDocument('top site', 1) }] })).toEqual(['top site']);
});
