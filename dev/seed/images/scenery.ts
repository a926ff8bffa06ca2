import { range } from 'es-toolkit';

import { pickRandomItem, type RandomSource } from './random';

// Each function returns SVG markup for a view box of this size.
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 300;

const FISH_PATH = 'M-7 0Q-1 -5 5 -1L9 -4V4L5 1Q-1 5 -7 0Z';
const REEF_STEP = 25;

function repeatMarkup(count: number, drawItem: () => string): string {
  return range(count).map(drawItem).join('');
}

export function drawLightRays(getRandom: RandomSource, sunX: number): string {
  return repeatMarkup(9, () => {
    const endX = sunX + getRandom(-380, 380);
    const points = `${sunX},-70 ${endX},${SCENE_HEIGHT} ${endX + getRandom(18, 70)},${SCENE_HEIGHT}`;
    return `<polygon points="${points}" fill="url(#ray)" fill-opacity="${getRandom(0.15, 0.45)}"/>`;
  });
}

export function drawFishSchool(getRandom: RandomSource, color: string, opacity: number): string {
  const fish = repeatMarkup(
    16,
    () =>
      `<path d="${FISH_PATH}" transform="translate(${getRandom(-70, 70)} ${getRandom(-24, 24)}) scale(${getRandom(0.35, 0.8)})"/>`,
  );
  const transform = `translate(${getRandom(40, 360)} ${getRandom(60, 190)}) rotate(${getRandom(-18, 18)})`;
  return `<g fill="${color}" fill-opacity="${opacity}" transform="${transform}">${fish}</g>`;
}

export function drawBubbles(getRandom: RandomSource): string {
  const columnX = pickRandomItem(getRandom, [55, 345]);
  const bubbles = repeatMarkup(
    9,
    () =>
      `<circle cx="${columnX + getRandom(-16, 16)}" cy="${getRandom(10, 170)}" r="${getRandom(1, 4.5)}"/>`,
  );
  return `<g fill="#fff" fill-opacity=".14" stroke="#fff" stroke-opacity=".5" stroke-width=".6">${bubbles}</g>`;
}

/** Draws a branch upwards from the origin. It forks `depth - 1` times. */
function drawBranch(getRandom: RandomSource, depth: number): string {
  if (depth === 0) return '';
  const length = getRandom(7, 14);
  const forks = [-1, 1].map(
    (side) =>
      `<g transform="translate(0 ${-length}) rotate(${side * getRandom(14, 36)})">${drawBranch(getRandom, depth - 1)}</g>`,
  );
  return `<path d="M0 0V${-length}" stroke-width="${1.6 + depth * 0.9}"/>${forks.join('')}`;
}

function drawBranchingCoral(getRandom: RandomSource): string {
  return drawBranch(getRandom, 4);
}

function drawSeagrass(getRandom: RandomSource): string {
  return repeatMarkup(5, () => {
    const height = getRandom(14, 30);
    return `<path d="M${getRandom(-9, 9)} 6q${getRandom(-8, 8)} ${-height / 2} 0 ${-height}t${getRandom(-6, 6)} ${-height}" fill="none" stroke-width="2.4"/>`;
  });
}

function drawTubeSponges(getRandom: RandomSource): string {
  return [-1, 0, 1]
    .map((side) => `<path d="M${side * 4} 6L${side * 10} ${-getRandom(10, 30)}" stroke-width="7"/>`)
    .join('');
}

function drawBoulderCoral(getRandom: RandomSource): string {
  return repeatMarkup(3, () => `<circle cx="${getRandom(-12, 12)}" cy="2" r="${getRandom(7, 14)}"/>`);
}

/** Draws a ridge that is lowest, at `baseY`, near the middle, with corals in `coralColors`. */
export function drawReef(
  getRandom: RandomSource,
  baseY: number,
  color: string,
  coralColors = [color],
): string {
  const valleyX = getRandom(140, 260);
  const points = range(-REEF_STEP, SCENE_WIDTH + 2 * REEF_STEP, REEF_STEP).map((x) => ({
    x,
    y: baseY - (x - valleyX) ** 2 / 900 + getRandom(-4, 4),
  }));
  const corals = points.map(({ x, y }) => {
    const drawCoral = pickRandomItem(getRandom, [
      drawBranchingCoral,
      drawSeagrass,
      drawTubeSponges,
      drawBoulderCoral,
    ]);
    const coralColor = pickRandomItem(getRandom, coralColors);
    const scale = getRandom(0.45, 0.8) + Math.abs(x - valleyX) / 400;
    return `<g fill="${coralColor}" stroke="${coralColor}" transform="translate(${x} ${y}) scale(${scale})">${drawCoral(getRandom)}</g>`;
  });
  const outline = points.map(({ x, y }) => `A30 30 0 0 1 ${x} ${y}`).join('');
  const ridge = `<path d="M${-REEF_STEP} ${SCENE_HEIGHT}${outline}V${SCENE_HEIGHT}Z" fill="${color}"/>`;
  return `<g stroke-linecap="round">${corals.join('')}</g>${ridge}`;
}
