import { NUMBER_LIMITS } from '@reefcall/core/limits';
import type { Site } from '@reefcall/core/sites/site';
import { hasOrderedDepths, siteDepthSchema } from '@reefcall/core/sites/siteSchemas';
import { parseDecimal } from '@reefcall/core/text/parseDecimal';
import { convertToMetres, type UnitSystem } from '@reefcall/core/units/units';

import type { SourceRecord } from './sourceRecord';

type Depths = Pick<Site, 'minDepthM' | 'maxDepthM'>;

const UNIT = 'm|metres?|meters?|ft|feet|foot';

/** The keys of depth fields. The last group is the unit that a column name can end with. */
const DEPTH_KEY_PATTERNS = {
  'max depth': createKeyPattern('maxdepth|maximumdepth|depthmax|deepest'),
  'min depth': createKeyPattern('mindepth|minimumdepth|depthmin|shallowest'),
  depth: createKeyPattern('depth|depthrange'),
};

/** A bound, an estimate or a sign before the first number, as in ">50", "~20" and "-18". */
const QUALIFIER_PATTERN = /^(up to|to|max\.?|approx\.?|ca\.?|[<>~≈≤≥−-])\s*/;
const LIST_SEPARATOR_PATTERN = /\s*(?:[-–—;]|\bto\b)\s*/;
const DEPTH_PATTERN = new RegExp(String.raw`^(\+?[\d.,]+)\+?\s*(${UNIT}|['’′])?[.+]?$`);

function createKeyPattern(names: string): RegExp {
  return new RegExp(`^(?:scubadiving)?(?:${names})(?:(?:in)?(${UNIT}))?$`);
}

function getUnitSystem(unit: string | undefined): UnitSystem {
  return unit === undefined || unit.startsWith('m') ? 'metric' : 'imperial';
}

/** Returns the depths in a value, range or list, in metres. An unreadable depth is NaN. */
function parseDepthList(text: string, columnUnit: string | undefined): number[] {
  const items = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(QUALIFIER_PATTERN, '')
    .split(LIST_SEPARATOR_PATTERN);
  const matches = items.map((item) => DEPTH_PATTERN.exec(item));
  const sharedUnit = matches.findLast((match) => match?.[2])?.[2] ?? columnUnit;
  return matches.map((match) =>
    convertToMetres(parseDecimal(match?.[1] ?? '') ?? NaN, getUnitSystem(match?.[2] ?? sharedUnit)),
  );
}

function readDepthList(
  record: SourceRecord,
  field: keyof typeof DEPTH_KEY_PATTERNS,
  warnings: string[],
): number[] {
  for (const [key, text] of record.values) {
    const keyMatch = DEPTH_KEY_PATTERNS[field].exec(key);
    if (!keyMatch) continue;

    const depths = parseDepthList(text, keyMatch[1]);
    const deepest = Math.max(...depths);
    const { min, max } = NUMBER_LIMITS.siteDepthM;
    if (siteDepthSchema.safeParse(deepest).success || (field === 'min depth' && deepest < min)) return depths;
    warnings.push(`dropped ${field} "${text}": expected a depth from ${min} to ${max} m`);
  }
  return [];
}

/** Reads the depth range of `record`, and appends to `warnings` for each value that it drops. */
export function parseDepths(record: SourceRecord, warnings: string[]): Depths {
  const maxDepths = readDepthList(record, 'max depth', warnings);
  const minDepths = readDepthList(record, 'min depth', warnings);
  const generalDepths = readDepthList(record, 'depth', warnings);

  const deepEnd = maxDepths.length > 0 ? maxDepths : generalDepths;
  const shallowEnd =
    minDepths.length > 0 ? minDepths : [generalDepths, maxDepths].find(({ length }) => length > 1);
  const shallowest = shallowEnd ? Math.min(...shallowEnd) : 0;
  const depths = {
    // A site that starts at the surface has no minimum depth.
    minDepthM: shallowest >= NUMBER_LIMITS.siteDepthM.min ? shallowest : null,
    maxDepthM: deepEnd.length > 0 ? Math.max(...deepEnd) : null,
  };
  if (hasOrderedDepths(depths)) return depths;

  warnings.push(`dropped min depth ${depths.minDepthM} m: it exceeds max depth ${depths.maxDepthM} m`);
  return { ...depths, minDepthM: null };
}
