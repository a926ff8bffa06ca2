import { formatPosition } from '@reefcall/core/geo/coordinateText';
import type { Position } from '@reefcall/core/geo/position';
import { createSearchKey } from '@reefcall/core/text/searchKey';
import { createDocumentId } from '@reefcall/functions/platform/documents';

/** Matches "node/123", "osm:node/123" and "osm:n123". */
const OSM_ID_PATTERN = /^(?:osm:([nwr])|(?:osm:)?(node|way|relation)\/)(\d+)$/;
const NAMESPACED_ID_PATTERN = /^[a-z][\w.-]*:\S+$/;

/** Four decimals are about 10 m. */
const ID_POSITION_DECIMAL_COUNT = 4;

const NAMESPACE_ATTRIBUTIONS = new Map([
  ['osm', '© OpenStreetMap contributors, ODbL'],
  ['wikidata', 'Wikidata, CC0'],
]);

/** Returns an id of the form "namespace:key", or null: a plain id, such as "7", recurs in unrelated files. */
export function parseSourceId(text: string | null): string | null {
  const sourceId = text?.toLowerCase() ?? '';
  const [, typeInitial, type, osmNumber] = OSM_ID_PATTERN.exec(sourceId) ?? [];
  if (osmNumber) return `osm:${typeInitial ?? type?.charAt(0)}${osmNumber}`;
  return NAMESPACED_ID_PATTERN.test(sourceId) ? sourceId : null;
}

/** Returns the credit that the licence of a well-known namespace asks for. */
export function getSourceAttribution(sourceId: string | null): string | null {
  return NAMESPACE_ATTRIBUTIONS.get(sourceId?.split(':')[0] ?? '') ?? null;
}

/** Returns the same document id on every import of a site. */
export function createImportedSiteId(sourceId: string | null, name: string, position: Position): string {
  const siteKey =
    sourceId ?? `${createSearchKey(name)}@${formatPosition(position, ID_POSITION_DECIMAL_COUNT)}`;
  return createDocumentId('importedSite', siteKey);
}
