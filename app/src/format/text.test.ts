import { bindNumbersToUnits } from './text';

it('binds a number to its unit, and leaves the other spaces breakable', () => {
  expect(bindNumbersToUnits('Reef 2 · 21 °C · waves 0.6 m')).toBe('Reef 2 · 21\u00A0°C · waves 0.6\u00A0m');
});
