import { parseCoordinate, parsePosition } from '@reefcall/core/geo/coordinateText';
import type { Position } from '@reefcall/core/geo/position';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import { positionSchema } from '@reefcall/core/schemas';
import type { Site } from '@reefcall/core/sites/site';
import { siteDescriptionSchema, type SiteFields, siteNameSchema } from '@reefcall/core/sites/siteSchemas';
import { mapValues, round } from 'es-toolkit';

import { findBusinessTag } from './findBusinessTag';
import { parseDifficulty, parseEntry } from './parseCategories';
import { parseDepths } from './parseDepths';
import { createImportedSiteId, getSourceAttribution, parseSourceId } from './siteIdentity';
import { getFieldText, type SourceRecord } from './sourceRecord';

/** The fields of a site that a file supplies. */
export type ImportedSite = Pick<Site, 'id' | keyof SiteFields | 'attribution'>;

interface Rejection {
  skipReason: string;
}

/** Seven decimals are about 1 cm, the precision of OpenStreetMap. */
const POSITION_DECIMAL_COUNT = 7;

function readPosition(record: SourceRecord): Position | Rejection {
  if (record.position) return record.position;

  const latText = getFieldText(record, 'lat');
  const lngText = getFieldText(record, 'lng');
  if (latText === null || lngText === null) {
    const text = getFieldText(record, 'position');
    if (text === null) return { skipReason: 'has no position' };
    return parsePosition(text) ?? { skipReason: `position "${text}" is not a latitude and a longitude` };
  }

  const lat = parseCoordinate(latText, 'lat');
  const lng = parseCoordinate(lngText, 'lng');
  if (lat === null) return { skipReason: `"${latText}" is not a latitude` };
  return lng === null ? { skipReason: `"${lngText}" is not a longitude` } : { lat, lng };
}

function readValidPosition(record: SourceRecord): Position | Rejection {
  const position = readPosition(record);
  if ('skipReason' in position) return position;

  const { lat, lng } = mapValues(position, (degrees) => round(degrees, POSITION_DECIMAL_COUNT));
  if (lat === 0 && lng === 0) return { skipReason: 'position 0, 0 is a placeholder' };
  const isInRange = positionSchema.safeParse({ lat, lng }).success;
  return isInRange ? { lat, lng } : { skipReason: `lat=${lat}, lng=${lng} is outside ±90, ±180` };
}

export function getRecordName(record: SourceRecord): string {
  return (getFieldText(record, 'name') ?? '').normalize().replace(/\s+/g, ' ');
}

function parseDescription(record: SourceRecord, warnings: string[]): string {
  const description = getFieldText(record, 'description')?.normalize() ?? '';
  if (siteDescriptionSchema.safeParse(description).success) return description;
  warnings.push(
    `dropped description: ${description.length} characters exceed ${TEXT_LIMITS.siteDescription.max}`,
  );
  return '';
}

/** Converts `record` to a site. A bad name or position rejects it; any other bad value gives a warning. */
export function parseRecord(
  record: SourceRecord,
  defaultAttribution: string | null,
): { site: ImportedSite; warnings: string[] } | Rejection {
  if (record.syntaxError) return { skipReason: record.syntaxError };

  const businessTag = findBusinessTag(record);
  if (businessTag) return { skipReason: `is a business (${businessTag})` };

  const name = getRecordName(record);
  if (name === '') return { skipReason: 'has no name' };
  if (!siteNameSchema.safeParse(name).success) {
    const { min, max } = TEXT_LIMITS.siteName;
    return { skipReason: `name length ${name.length} is outside ${min}–${max}` };
  }

  const position = readValidPosition(record);
  if ('skipReason' in position) return position;

  const sourceId = parseSourceId(getFieldText(record, 'id'));
  const warnings: string[] = [];
  const site = {
    id: createImportedSiteId(sourceId, name, position),
    name,
    ...position,
    ...parseDepths(record, warnings),
    difficulty: parseDifficulty(record, warnings),
    entry: parseEntry(record, warnings),
    description: parseDescription(record, warnings),
    attribution: getFieldText(record, 'attribution') ?? getSourceAttribution(sourceId) ?? defaultAttribution,
  };
  return { site, warnings };
}
