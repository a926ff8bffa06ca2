import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { mdiAccessPoint, mdiCalendarBlank, mdiDivingScubaFlag } from '@mdi/js';
import { COLORS, type ColorTokens } from '@reefcall/app/src/theme/colors';
import sharp from 'sharp';

import { getRepositoryPath } from './repositoryPath';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = getRepositoryPath('app/assets/pins');
const IMAGE_SIZE = 36;
const SCALE_SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };
const SVG_DENSITY = 72;

const CIRCLE = 'circle cx="18" cy="18" r="15"';
const ROUNDED_SQUARE = 'rect x="3" y="3" width="30" height="30" rx="9"';

function drawPin(colors: ColorTokens, shape: string, fill: string, glyphPath: string = ''): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
    <${shape} fill="${fill}" stroke="${colors.surface}" stroke-width="2" />
    <path d="${glyphPath}" fill="${colors.onPrimary}" transform="translate(9 9) scale(0.75)" />
  </svg>`;
}

/** A cluster's image has no glyph, because the map draws the count on it. */
function drawPins(colors: ColorTokens): Record<string, string> {
  return {
    site: drawPin(colors, CIRCLE, colors.primary, mdiDivingScubaFlag),
    event: drawPin(colors, ROUNDED_SQUARE, colors.event, mdiCalendarBlank),
    'event-cluster': drawPin(colors, ROUNDED_SQUARE, colors.event),
    beacon: drawPin(colors, CIRCLE, colors.beacon, mdiAccessPoint),
    'beacon-cluster': drawPin(colors, CIRCLE, colors.beacon),
  };
}

runCommand(async () => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [colorScheme, colors] of Object.entries(COLORS)) {
    for (const [name, svg] of Object.entries(drawPins(colors))) {
      for (const [scale, suffix] of Object.entries(SCALE_SUFFIXES)) {
        const image = sharp(Buffer.from(svg), { density: SVG_DENSITY * Number(scale) });
        await image
          .png({ palette: true })
          .toFile(join(OUTPUT_DIRECTORY, `${name}-${colorScheme}${suffix}.png`));
      }
    }
  }
});
