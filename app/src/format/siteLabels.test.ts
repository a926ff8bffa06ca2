import { formatDepthRange } from './siteLabels';
import { createUnitFormatters } from './unitFormatters';

it.each([
  [5, 40, 'metric', '5–40 m'],
  [null, 18, 'metric', 'To 18 m'],
  [null, 18.288, 'imperial', 'To 60 ft'],
  [5, null, 'metric', 'From 5 m'],
  [12, 12, 'metric', '12 m'],
  [null, null, 'metric', 'Not recorded'],
])('formats minDepthM=%p, maxDepthM=%p in %s units', (minDepthM, maxDepthM, units, expected) => {
  expect(formatDepthRange(createUnitFormatters(units), { minDepthM, maxDepthM })).toBe(expected);
});
