import type { MapLayer, MapSource } from '@reefcall/app/src/services/map/mapView';
import { kebabCase, mapKeys } from 'es-toolkit';
import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';

function toKebabCaseKeys(style: object = {}): object {
  return mapKeys(style as Record<string, unknown>, (_value, name) => kebabCase(name));
}

function toLayerSpecification(sourceId: string, layer: MapLayer): LayerSpecification {
  return {
    id: layer.id,
    type: layer.type,
    source: sourceId,
    minzoom: layer.minZoom ?? 0,
    ...(layer.filter && { filter: layer.filter }),
    layout: toKebabCaseKeys(layer.layout),
    paint: toKebabCaseKeys(layer.paint),
  } as LayerSpecification;
}

function toSourceSpecification({ shape, clustering }: MapSource): SourceSpecification {
  return {
    type: 'geojson',
    data: shape,
    ...(clustering && {
      cluster: true,
      clusterRadius: clustering.radius,
      clusterMaxZoom: clustering.maxZoom,
      clusterProperties: clustering.properties,
    }),
  };
}

/** Returns the app's sources and layers as a style document. */
export function toStyleSpecification(sources: MapSource[]): StyleSpecification {
  return {
    version: 8,
    sources: Object.fromEntries(sources.map((source) => [source.id, toSourceSpecification(source)])),
    layers: sources.flatMap(({ id, layers }) => layers.map((layer) => toLayerSpecification(id, layer))),
  };
}
