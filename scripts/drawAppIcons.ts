// Draws the app icon, Android's adaptive and notification icons and the splash image into app/assets/.
import path from 'node:path';

import { createContourRing } from '@reefcall/app/src/components/ui/coverPattern';
import { COLORS } from '@reefcall/app/src/theme/colors';
import sharp from 'sharp';

import { getRepositoryPath } from './repositoryPath';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = getRepositoryPath('app/assets');
const IMAGE_SIZE_PX = 1024;
const CENTER = { x: 0, y: 0 };
const { background, beacon, primary } = COLORS.dark;

interface IconOptions {
  /** Half the width of the drawing, in the units of `ringRadii`. */
  viewRadius: number;
  ringRadii: number[];
  hasBackground: boolean;
}

/** Android masks an adaptive icon to about the central 61% of its width. */
const ICONS: Record<string, IconOptions> = {
  'icon.png': { viewRadius: 112, ringRadii: [39, 62, 87, 114, 143], hasBackground: true },
  'adaptive-icon.png': { viewRadius: 172, ringRadii: [39, 62, 87, 114, 143], hasBackground: true },
  'splash-icon.png': { viewRadius: 150, ringRadii: [39, 62, 87, 114], hasBackground: false },
  // Android draws only the alpha channel of this icon.
  'notification-icon.png': { viewRadius: 76, ringRadii: [39, 62], hasBackground: false },
};

function createIconSvg({ viewRadius, ringRadii, hasBackground }: IconOptions): string {
  const rings = ringRadii.map(
    (radius, index) =>
      `<path d="${createContourRing('reefcall', CENTER, radius)}" stroke-width="${6.5 - index}" opacity="${0.68 ** index}"/>`,
  );
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}"
         viewBox="${-viewRadius} ${-viewRadius} ${2 * viewRadius} ${2 * viewRadius}">
      <radialGradient id="water" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="170">
        <stop stop-color="#12486A"/>
        <stop offset="1" stop-color="${background}"/>
      </radialGradient>
      ${hasBackground ? `<circle r="${2 * viewRadius}" fill="url(#water)"/>` : ''}
      <g fill="none" stroke="${primary}">${rings.join('')}</g>
      <circle r="20" fill="${beacon}"/>
    </svg>`;
}

async function drawAppIcons(): Promise<void> {
  for (const [fileName, options] of Object.entries(ICONS)) {
    const image = sharp(Buffer.from(createIconSvg(options)));
    // The App Store rejects an icon that has an alpha channel.
    await (options.hasBackground ? image.removeAlpha() : image).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

runCommand(drawAppIcons);
