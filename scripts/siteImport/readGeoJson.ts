import type { Position } from '@reefcall/core/geo/position';
import { wrapLongitude } from '@reefcall/core/map/bounds';
import { parseDecimal } from '@reefcall/core/text/parseDecimal';
import { meanBy, omit, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { collectValues, type SourceFile, type SourceRecord } from './sourceRecord';

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ coordinates: z.array(z.unknown()).optional() }).nullish(),
});

const collectionSchema = z.object({
  features: z.array(z.unknown()),
  attribution: z.string().optional(),
});

const degreesSchema = z.number().or(z.string().transform(parseDecimal).pipe(z.number()));
const vertexSchema = z.tuple([degreesSchema, degreesSchema], z.unknown());

/** In OpenStreetMap these are a right of way and a storey, not an entry type and a difficulty. */
const UNRELATED_OSM_TAGS = ['access', 'level'];

function collectVertices(coordinates: unknown): Position[] {
  if (!Array.isArray(coordinates)) return [];
  if (Array.isArray(coordinates[0])) return coordinates.flatMap(collectVertices);
  const vertex = vertexSchema.safeParse(coordinates).data;
  return vertex ? [{ lng: vertex[0], lat: vertex[1] }] : [];
}

/** Returns a point itself, or the mean vertex of a line or polygon, which can cross the antimeridian. */
function getCenter(coordinates: unknown): Position | null {
  const vertices = uniqBy(collectVertices(coordinates), ({ lat, lng }) => `${lat},${lng}`);
  const [origin = null] = vertices;
  if (origin === null || vertices.length === 1) return origin;
  return {
    lat: meanBy(vertices, ({ lat }) => lat),
    lng: wrapLongitude(origin.lng + meanBy(vertices, ({ lng }) => wrapLongitude(lng - origin.lng))),
  };
}

function convertToText(value: unknown): string {
  if (Array.isArray(value)) return value.map(convertToText).join(';');
  return typeof value === 'object' || value === undefined ? '' : String(value);
}

function createRecord(member: unknown, index: number): SourceRecord {
  const feature = featureSchema.safeParse(member).data;
  const properties: Record<string, unknown> = { id: feature?.id, ...feature?.properties };
  const relevantProperties = 'sport' in properties ? omit(properties, UNRELATED_OSM_TAGS) : properties;
  return {
    label: `feature ${index + 1}`,
    values: collectValues(
      Object.entries(relevantProperties).map(([key, value]) => [key, convertToText(value)]),
    ),
    position: getCenter(feature?.geometry?.coordinates),
    syntaxError: feature ? null : 'is not a GeoJSON Feature',
  };
}

export function readGeoJson(text: string): SourceFile {
  const collection = collectionSchema.safeParse(JSON.parse(text)).data;
  if (!collection) throw new Error('the JSON is not a GeoJSON FeatureCollection with a "features" array');
  return { records: collection.features.map(createRecord), attribution: collection.attribution ?? null };
}
