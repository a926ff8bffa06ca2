import { selectActivityRanges } from './activityRanges';

it.each([
  ['the world view', [''], [100]],
  ['one range', ['s', 't'], [500]],
  ['two ranges', ['e', 's'], [250, 250]],
  ['six ranges', ['0', '2', '4', '6', '8', 'b'], [100, 100, 100, 100, 100, 100]],
])('sets the limits of %s', (_name, cells, expectedLimits) => {
  expect(selectActivityRanges(cells, []).map(({ limit }) => limit)).toEqual(expectedLimits);
});

it('keeps the limit of a reused range', () => {
  const reusableRanges = selectActivityRanges(['s'], []);

  expect(selectActivityRanges(['e', 's'], reusableRanges)).toContainEqual(reusableRanges[0]);
});
