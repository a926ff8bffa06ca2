import { range, sumBy } from 'es-toolkit';

import { layOutPins } from './pinLayout';
import { createClusterPin, createPin, PIN_DIAMETER, PIN_KINDS } from './pins';
import { getPointDistance, offsetPosition, projectPosition } from './projection';

const ORIGIN = { lat: 36, lng: 14 };
const ZOOM = 12;

function createPinAt(kind, x, y = 0) {
  return createPin(kind, { id: `${kind}/${x}/${y}`, ...offsetPosition(ORIGIN, { x, y }, ZOOM) }, 'Label');
}

function getScreenDistance(from, to) {
  return getPointDistance(projectPosition(from, ZOOM), projectPosition(to, ZOOM));
}

describe('clustering', () => {
  it('merges nearby pins of one kind', () => {
    expect(layOutPins([createPinAt('site', 0), createPinAt('site', 30)], ZOOM)).toMatchObject([
      { id: null, count: 2 },
    ]);
  });

  it('splits them at a closer zoom', () => {
    expect(layOutPins([createPinAt('site', 0), createPinAt('site', 30)], ZOOM + 1)).toHaveLength(2);
  });

  it("adds a tile cluster's count", () => {
    const tileCluster = createClusterPin('site', { ...createPinAt('site', 0), count: 57 });

    expect(layOutPins([tileCluster, createPinAt('site', 30)], ZOOM)).toMatchObject([{ count: 58 }]);
  });
});

describe('the pin cap', () => {
  const createGrid = (pinCount) =>
    range(pinCount).map((index) =>
      createPinAt(PIN_KINDS[index % 3], (index % 25) * 60, Math.floor(index / 25) * 60),
    );

  it('keeps 500 separate pins', () => {
    expect(layOutPins(createGrid(500), ZOOM)).toHaveLength(500);
  });

  it('counts all three kinds', () => {
    expect(layOutPins(createGrid(501), ZOOM).length).toBeLessThanOrEqual(500);
  });

  it.each(PIN_KINDS)('preserves the %s count', (kind) => {
    const pins = layOutPins(createGrid(600), ZOOM).filter((pin) => pin.kind === kind);

    expect(sumBy(pins, (pin) => pin.count)).toBe(200);
  });
});

describe('separation', () => {
  const pinsAtOrigin = PIN_KINDS.map((kind) => createPinAt(kind, 0));

  it('keeps a site, an event and a Beacon at one position from overlapping', () => {
    const [site, event, beacon] = layOutPins(pinsAtOrigin, ZOOM);

    const distances = [
      getScreenDistance(site, event),
      getScreenDistance(site, beacon),
      getScreenDistance(event, beacon),
    ];
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(PIN_DIAMETER);
  });

  it('never moves a site', () => {
    expect(layOutPins(pinsAtOrigin, ZOOM)[0]).toEqual(pinsAtOrigin[0]);
  });

  it('does not move a Beacon that overlaps nothing', () => {
    const [, beacon] = layOutPins([createPinAt('site', 40), createPinAt('beacon', 0)], ZOOM);

    expect(getScreenDistance(beacon, ORIGIN)).toBeCloseTo(0);
  });
});
