import { AVATAR_COLORS, AVATAR_TEXT_COLOR } from './colors';
import { THEMES } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(pairs: string[][]) {
  return pairs.filter((pair) => {
    const luminances = pair.map((color) => getLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
  });
}

describe.each(Object.values(THEMES))('the $colorScheme theme', ({ colors, accents }) => {
  const accentColors = Object.values(accents).map(({ color }) => color);

  it.each(['background', 'surface', 'surfaceVariant'] as const)('has readable text on %s', (surface) => {
    const pairs = [colors.onSurface, ...accentColors].map((color) => [color, colors[surface]]);

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  it('has readable accents on their tints', () => {
    expect(findLowContrastPairs(Object.values(accents).map(({ color, tint }) => [color, tint]))).toEqual([]);
  });

  it('has readable onPrimary text on every accent', () => {
    expect(findLowContrastPairs(accentColors.map((color) => [colors.onPrimary, color]))).toEqual([]);
  });
});

it('has a readable initial on every avatar colour', () => {
  expect(findLowContrastPairs(AVATAR_COLORS.map((color) => [AVATAR_TEXT_COLOR, color]))).toEqual([]);
});
