import { icons } from '@iconify-json/fluent-emoji-flat';
import sharp from 'sharp';

import { createRandomSource, type RandomSource } from './random';
import { drawBubbles, drawFishSchool, drawLightRays, drawReef, SCENE_HEIGHT, SCENE_WIDTH } from './scenery';

const WATER_PALETTES = {
  lagoon: { top: '#7FF0E0', middle: '#14A3B8', bottom: '#0A5578', reef: '#06324D' },
  ocean: { top: '#5CC8FA', middle: '#1572C9', bottom: '#0A347D', reef: '#071E4F' },
  emerald: { top: '#A6F0BE', middle: '#1B9C8A', bottom: '#0A4F5A', reef: '#052F3A' },
  deep: { top: '#2C86CF', middle: '#10408C', bottom: '#091E52', reef: '#040F30' },
  dusk: { top: '#FFC19E', middle: '#6A62BE', bottom: '#232A73', reef: '#12174A' },
  night: { top: '#2B5A8F', middle: '#14295A', bottom: '#0B1436', reef: '#050A20' },
};
const CORAL_COLORS = ['#F2788F', '#F5A65B', '#A67BE0', '#3FC1A5', '#D9598C'];
const IMAGE_WIDTH_PX = 1000;
const ICON_SIZE = 32;

export type WaterName = keyof typeof WATER_PALETTES;

export interface SceneSubject {
  /** An icon of Microsoft's Fluent Emoji Flat set (MIT licence). */
  icon: string;
  /** In degrees. It lets one icon show several species. */
  hueRotation?: number;
}

export interface SceneOptions extends SceneSubject {
  /** Selects the layout. */
  seed: string;
  water: WaterName;
  /** The subject's centre and size in the view box. The default is large and near the middle. */
  frame?: { x: number; y: number; size: number };
}

function drawSubject(getRandom: RandomSource, { icon, frame }: SceneOptions): string {
  const body = icons.icons[icon]?.body;
  if (body === undefined) throw new Error(`The icon set has no icon=${icon}`);

  const { x, y, size } = frame ?? {
    x: getRandom(185, 215),
    y: getRandom(130, 150),
    size: getRandom(145, 170),
  };
  const scale = size / ICON_SIZE;
  const direction = Math.sign(getRandom(-1, 1));
  const transform = `translate(${x} ${y}) rotate(${getRandom(-14, 14)}) scale(${direction * scale} ${scale}) translate(${-ICON_SIZE / 2} ${-ICON_SIZE / 2})`;
  return `<circle cx="${x}" cy="${y}" r="${size}" fill="url(#glow)" fill-opacity=".3"/><g transform="${transform}" filter="url(#hue)">${body}</g>`;
}

/** Returns a JPEG illustration of one animal over a reef. */
export function drawUnderwaterScene(options: SceneOptions): Promise<Buffer> {
  const getRandom = createRandomSource(options.seed);
  const { top, middle, bottom, reef } = WATER_PALETTES[options.water];
  const sunX = getRandom(70, 330);
  const heightPx = (IMAGE_WIDTH_PX * SCENE_HEIGHT) / SCENE_WIDTH;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH_PX}" height="${heightPx}" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">
    <linearGradient id="water" x2="0" y2="1"><stop stop-color="${top}"/><stop offset=".42" stop-color="${middle}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <linearGradient id="ray" x2="0" y2="1"><stop stop-color="#fff" stop-opacity=".7"/><stop offset=".85" stop-color="#fff" stop-opacity="0"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="#fff"/><stop offset=".45" stop-color="#fff" stop-opacity=".3"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <filter id="hue" color-interpolation-filters="sRGB"><feColorMatrix type="hueRotate" values="${options.hueRotation ?? 0}"/></filter>
    <rect width="100%" height="100%" fill="url(#water)"/>
    <ellipse cx="${sunX}" cy="-15" rx="190" ry="110" fill="url(#glow)" fill-opacity=".7"/>
    ${drawLightRays(getRandom, sunX)}
    ${drawFishSchool(getRandom, reef, 0.28)}
    <g opacity=".4">${drawReef(getRandom, 245, bottom)}</g>
    ${drawReef(getRandom, 272, bottom)}
    ${drawFishSchool(getRandom, '#FFC978', 0.8)}
    ${drawReef(getRandom, 296, reef, [reef, reef, ...CORAL_COLORS])}
    ${drawBubbles(getRandom)}
    ${drawSubject(getRandom, options)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
