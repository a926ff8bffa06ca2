import { range, sumBy } from 'es-toolkit';

import { getPinFeatures } from './pinFeatures';
import { capPins, createPin, PIN_KINDS } from './pins';

function createPinGrid(kind, pinCount) {
  return range(pinCount).map((index) => {
    const position = { lat: 36 + (index % 20) * 0.002, lng: 14 + Math.floor(index / 20) * 0.002 };
    return createPin(kind, { id: `${kind}-${index}`, ...position }, 'Label');
  });
}

describe('capPins', () => {
  const pinsOverCap = PIN_KINDS.flatMap((kind) => createPinGrid(kind, 200));

  it('leaves 500 pins unchanged', () => {
    const pins = createPinGrid('site', 500);

    expect(capPins(pins)).toEqual(pins);
  });

  it('counts all three kinds against the cap', () => {
    expect(capPins(pinsOverCap).length).toBeLessThanOrEqual(500);
  });

  it.each(PIN_KINDS)('preserves the %s count', (kind) => {
    const pins = capPins(pinsOverCap).filter((pin) => pin.kind === kind);

    expect(sumBy(pins, (pin) => pin.count)).toBe(200);
  });
});

describe('getPinFeatures', () => {
  const pins = [
    createPin('site', { id: 'site', lat: 36, lng: 14 }, 'Cirkewwa'),
    createPin('beacon', { id: 'beacon', lat: 36, lng: 14.1 }, 'Beacon'),
  ];

  it('shifts a Beacon that would cover a site', () => {
    expect(getPinFeatures(pins, 'beacon', 5).features).toMatchObject([{ properties: { shifted: 1 } }]);
  });

  it('leaves a Beacon on its position once the zoom separates them', () => {
    expect(getPinFeatures(pins, 'beacon', 12).features).toMatchObject([{ properties: { shifted: 0 } }]);
  });

  it('never shifts a site', () => {
    expect(getPinFeatures(pins, 'site', 5).features).toMatchObject([{ properties: { shifted: 0 } }]);
  });
});
