import { range } from 'es-toolkit';

import { EVENT_TYPES } from '../events/event';
import { getGeohash } from '../geo/position';
import { buildMapTiles } from './buildMapTiles';
import { selectMapContents } from './mapContents';
import { createMapItems } from './mapItem';

function createEvent(id, { lng = 14, startAt = 100, ...fields } = {}) {
  const position = { lat: 36, lng };
  const defaults = { type: 'trip', organiserId: 'organiser', seriesId: null, endAt: startAt + 10 };
  return { id, ...position, geohash: getGeohash(position), startAt, ...defaults, ...fields };
}

function createEvents(eventCount, fields = {}) {
  return range(eventCount).map((index) => createEvent(`${fields.type}-${index}`, fields));
}

function selectWorldView(events, viewer = {}) {
  return selectMapContents(buildMapTiles(createMapItems({ events })).at(-1), {
    categories: EVENT_TYPES,
    currentTime: 0,
    blockedUserIds: new Set(),
    blockedItems: [],
    ...viewer,
  });
}

describe('filters', () => {
  it('counts only the chosen event types in a cluster', () => {
    const events = [...createEvents(40, { type: 'trip' }), ...createEvents(50, { type: 'social' })];

    expect(selectWorldView(events, { categories: ['social'] }).pins).toMatchObject([{ count: 50 }]);
  });
});

describe('a crowded location', () => {
  it("keeps another organiser's later event", () => {
    const laterEvent = createEvent('later', { organiserId: 'other', type: 'social', startAt: 200 });

    const { pins } = selectWorldView([...createEvents(400), laterEvent]);

    expect(pins).toMatchObject([{ count: 100 }, { id: 'later' }]);
  });
});

describe('a series', () => {
  const firstDate = createEvent('first', { seriesId: 'series', startAt: 100 });

  it('shows once, at its next date, although a later date is elsewhere', () => {
    const movedDate = createEvent('another', { seriesId: 'series', startAt: 200, lng: 20 });

    expect(selectWorldView([movedDate, firstDate]).pins).toMatchObject([{ id: 'first' }]);
  });

  it('shows at its next date of a chosen type', () => {
    const socialDate = createEvent('social', { seriesId: 'series', startAt: 200, type: 'social' });

    const { pins } = selectWorldView([firstDate, socialDate], { categories: ['social'] });

    expect(pins).toMatchObject([{ id: 'social' }]);
  });

  it('counts once in a cluster', () => {
    const secondDate = createEvent('second', { seriesId: 'series', startAt: 200 });

    expect(selectWorldView([...createEvents(40), firstDate, secondDate]).pins).toMatchObject([{ count: 41 }]);
  });
});

describe('a tile that has not been refreshed', () => {
  it.each([
    ['an event', 1],
    ['a cluster', 40],
  ])('omits %s that has ended', (_name, eventCount) => {
    expect(selectWorldView(createEvents(eventCount), { currentTime: 110 })).toEqual({ pins: [], items: [] });
  });
});

describe('blocks', () => {
  const blockedEvents = createEvents(40, { organiserId: 'blocked' });
  const viewer = {
    blockedUserIds: new Set(['blocked']),
    blockedItems: createMapItems({ events: blockedEvents }),
  };
  const otherEvents = ['first', 'second'].map((id) => createEvent(id, { lng: 20, startAt: 200 }));

  it("omits a blocked user's event", () => {
    expect(selectWorldView(blockedEvents.slice(0, 1), viewer)).toEqual({ pins: [], items: [] });
  });

  it("omits a cluster of only a blocked user's events", () => {
    expect(selectWorldView(blockedEvents, viewer)).toEqual({ pins: [], items: [] });
  });

  it("takes a blocked user's events out of a cluster's count and centroid", () => {
    const { pins } = selectWorldView([...blockedEvents, ...otherEvents], viewer);

    expect(pins).toMatchObject([{ count: 2, lng: expect.closeTo(20) }]);
  });

  it("does not represent a cluster by a blocked user's event", () => {
    expect(selectWorldView([...blockedEvents, ...otherEvents], viewer).items).toEqual([]);
  });

  it("draws no cluster of events while the blocked users' events are unknown", () => {
    expect(selectWorldView(blockedEvents, { ...viewer, blockedItems: undefined }).pins).toEqual([]);
  });

  it("lists no event while the viewer's blocks are unknown", () => {
    expect(selectWorldView(otherEvents, { blockedUserIds: undefined }).items).toEqual([]);
  });
});
