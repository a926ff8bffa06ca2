import { range, sumBy } from 'es-toolkit';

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
