import { countAreaPins, listAreaItems } from './areaContents';

const BOUNDS = { west: -10, south: -10, east: 10, north: 10 };

function createItem(kind, id, lng, fields = {}) {
  return { kind, document: { id, lat: 0, lng, ratingCount: 0, ratingAvg: 0, ...fields } };
}

function listIds(items) {
  return listAreaItems(items, BOUNDS, { lat: 0, lng: 0 }).map(({ document }) => document.id);
}

describe('listAreaItems', () => {
  it('starts with the next Beacon, the next event and the most reviewed site', () => {
    const ids = listIds([
      createItem('site', 'near site', 1),
      createItem('site', 'popular site', 9, { ratingCount: 5 }),
      createItem('beacon', 'later Beacon', 1, { plannedAt: 2 }),
      createItem('beacon', 'next Beacon', 9, { plannedAt: 1 }),
      createItem('event', 'later event', 1, { startAt: 2 }),
      createItem('event', 'next event', 9, { startAt: 1 }),
    ]);

    expect(ids.slice(0, 3)).toEqual(['next Beacon', 'next event', 'popular site']);
  });

  it('sorts the rest by distance from the centre', () => {
    const items = [
      createItem('site', 'far', 9),
      createItem('site', 'near', 1),
      createItem('site', 'middle', -4),
    ];

    expect(listIds(items)).toEqual(['near', 'middle', 'far']);
  });

  it('omits what is outside the bounds', () => {
    expect(listIds([createItem('site', 'outside', 11)])).toEqual([]);
  });
});

describe('countAreaPins', () => {
  it('sums the pins of each kind inside the bounds', () => {
    const pins = [
      { kind: 'event', count: 40, lat: 0, lng: 0 },
      { kind: 'event', count: 1, lat: 0, lng: 1 },
      { kind: 'site', count: 7, lat: 0, lng: 11 },
    ];

    expect(countAreaPins(pins, BOUNDS)).toEqual({ site: 0, beacon: 0, event: 41 });
  });
});
