import { createUnitFormatters } from './unitFormatters';

it.each([
  [0.02, '<0.1 km'],
  [0.62, '0.6 km'],
  [2099.4, '2,099 km'],
])('formats a distance of %d km as %s', (kilometres, expected) => {
  expect(createUnitFormatters('metric').formatDistance(kilometres)).toBe(expected);
});
