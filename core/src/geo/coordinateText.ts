import { round, uniqBy } from 'es-toolkit';

import type { Position } from './position';

type Axis = keyof Position;

interface Coordinate {
  degrees: number;
  /** The axis that the hemisphere letter names, or null without a letter. */
  axis: Axis | null;
  /** 1 for decimal degrees, 2 with minutes, 3 with seconds. */
  partCount: number;
}

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const COORDINATE_PATTERN = new RegExp(
  String.raw`^([NSEW+-]?) ?${NUMBER}(?: ?°|(?: ?° ?|[ :-])${NUMBER}(?: ?'|(?: ?' ?|[ :-])${NUMBER} ?"?)?)? ?([NSEW]?)$`,
);

/** Matches each offset where a latitude can end: at a separator, or beside a hemisphere letter. */
const BOUNDARY_PATTERN = / ?[,;/] ?| |(?=[NSEW])|(?<=[NSEW])/g;

const HEMISPHERE_AXES: Record<string, Axis> = { N: 'lat', S: 'lat', E: 'lng', W: 'lng' };
const MINUTES_PER_DEGREE = 60;

/** Replaces the symbols that phone keyboards and word processors substitute, and removes labels. */
function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/\b(LATITUDE|LONGITUDE|LAT|LONG?|LNG)\b[.:=]?/g, ' ')
    .replace(/[º˚*]|DEG/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, '-')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
}

function readCoordinate(normalizedText: string): Coordinate | null {
  const match = COORDINATE_PATTERN.exec(normalizedText.trim());
  if (!match) return null;

  const [, prefix = '', degreesText, minutesText, secondsText, suffix = ''] = match;
  const parts = [degreesText, minutesText, secondsText].flatMap((part) =>
    part ? Number(part.replace(',', '.')) : [],
  );
  const hasFractionBeforeLastPart = !parts.slice(0, -1).every(Number.isInteger);
  const hasOverflow = parts.slice(1).some((part) => part >= MINUTES_PER_DEGREE);
  if ((prefix && suffix) || hasFractionBeforeLastPart || hasOverflow) return null;

  const direction = prefix || suffix;
  const magnitude = parts.reduce((sum, part, index) => sum + part / MINUTES_PER_DEGREE ** index, 0);
  return {
    degrees: ['-', 'S', 'W'].includes(direction) ? -magnitude : magnitude,
    axis: HEMISPHERE_AXES[direction] ?? null,
    partCount: parts.length,
  };
}

function combineCoordinates(first: Coordinate | null, second: Coordinate | null): Position | null {
  if (!first || !second) return null;
  if (first.axis === 'lng' && second.axis === 'lat') return { lat: second.degrees, lng: first.degrees };

  const isUnlabelled = first.axis === null && second.axis === null;
  if (first.axis === 'lng' || second.axis === 'lat') return null;
  if (isUnlabelled && first.partCount !== second.partCount) return null;
  return { lat: first.degrees, lng: second.degrees };
}

/** Parses one latitude or longitude, in any form that `parsePosition` takes. It does not check the range. */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const coordinate = readCoordinate(normalizeText(text));
  return coordinate && (coordinate.axis ?? axis) === axis ? coordinate.degrees : null;
}

/**
 * Parses a latitude and a longitude in decimal degrees, or with minutes and optional seconds. Returns null
 * unless `text` has exactly one reading. It does not check the range.
 */
export function parsePosition(text: string): Position | null {
  const normalizedText = normalizeText(text).replace(/^\((.*)\)$/, '$1');
  const isSingleDecimal = /^[+-]?\d+,\d+$/.test(normalizedText);
  if (isSingleDecimal) return null;

  const readings = [...normalizedText.matchAll(BOUNDARY_PATTERN)].flatMap(
    ({ 0: separator, index }) =>
      combineCoordinates(
        readCoordinate(normalizedText.slice(0, index)),
        readCoordinate(normalizedText.slice(index + separator.length)),
      ) ?? [],
  );
  const [position = null, ...otherPositions] = uniqBy(readings, ({ lat, lng }) => `${lat},${lng}`);
  return otherPositions.length === 0 ? position : null;
}

/** Returns decimal degrees, such as "27.9612, 34.4401". Five decimals are about one metre. */
export function formatPosition({ lat, lng }: Position, decimalCount = 5): string {
  return `${round(lat, decimalCount)}, ${round(lng, decimalCount)}`;
}
