import { parseCount } from './eventFormValues';

describe('parseCount', () => {
  it.each([
    [' 12 ', 12],
    ['1000', 1000],
    ['1,000', 1000],
    ['1.000', 1000],
    ['2.5', NaN],
    ['-3', NaN],
    ['twelve', NaN],
  ])('parses "%s" as %d', (text, expectedCount) => {
    expect(parseCount(text)).toBe(expectedCount);
  });
});
