import { range } from 'es-toolkit';

import { hashText } from './hashText';

export type CoverPalette = 'site' | 'event' | 'group' | 'featured';

export interface Point {
  x: number;
  y: number;
}

export interface CoverPattern {
  /** From the top right corner to the bottom left corner. */
  gradientColors: [string, string, string];
  /** SVG path data, in a square of `COVER_VIEW_SIZE`. */
  contourPath: string;
}

export const COVER_VIEW_SIZE = 390;

const HUE_RANGES: Record<CoverPalette, [number, number]> = {
  site: [172, 212],
  event: [238, 268],
  group: [196, 222],
  featured: [158, 182],
};
const RING_COUNT = 16;
const POINTS_PER_RING = 28;
const FULL_TURN = 2 * Math.PI;

/** Returns a number from `min` to `max` that depends only on `seed`. */
function getSeededNumber(seed: string, min: number, max: number): number {
  const stepCount = 997;
  return min + ((hashText(seed) % stepCount) / stepCount) * (max - min);
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data for one closed contour. Contours of one `seed` and `center` nest without crossing. */
export function createContourRing(seed: string, center: Point, radius: number): string {
  const phase = getSeededNumber(`phase:${seed}`, 0, FULL_TURN) + radius / 140;
  const amplitude = Math.sqrt(radius) * 0.62;

  function getPoint(index: number): Point {
    const angle = (index / POINTS_PER_RING) * FULL_TURN;
    const distance =
      radius + amplitude * (Math.sin(3 * angle + phase) + 0.55 * Math.sin(5 * angle - 2 * phase));
    return {
      x: center.x + distance * Math.cos(angle) * 1.08,
      y: center.y + distance * Math.sin(angle) * 0.94,
    };
  }

  function getMidpoint(index: number): Point {
    const [start, end] = [getPoint(index), getPoint(index + 1)];
    return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  }

  const curves = range(POINTS_PER_RING).map(
    (index) => `Q${formatPoint(getPoint(index))} ${formatPoint(getMidpoint(index))}`,
  );
  return `M${formatPoint(getMidpoint(-1))}${curves.join('')}Z`;
}

/** Returns the cover of the document `id`. The same `id` always gives the same cover. */
export function createCoverPattern(id: string, palette: CoverPalette): CoverPattern {
  const hue = Math.round(getSeededNumber(`hue:${id}`, ...HUE_RANGES[palette]));
  const center = { x: getSeededNumber(`x:${id}`, 190, 345), y: getSeededNumber(`y:${id}`, 28, 80) };
  const radii = range(RING_COUNT).map((index) => 17 + 15 * index + 0.9 * index ** 2);

  return {
    gradientColors: [`hsl(${hue}, 56%, 35%)`, `hsl(${hue + 16}, 52%, 24%)`, `hsl(${hue + 30}, 48%, 13%)`],
    contourPath: radii.map((radius) => createContourRing(id, center, radius)).join(''),
  };
}
