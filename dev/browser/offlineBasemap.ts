import type { MapTheme } from '@reefcall/app/src/services/map/mapView';
import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import type { LayerSpecification } from 'maplibre-gl';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

export const LAND_SOURCE_ID = 'land';
const COAST_COLOR = '#2f9fd0';

/** Makes a ring's longitudes continuous. A ring that jumps at the antimeridian would draw as a band. */
function unwrapRing(ring: Position[]): Position[] {
  let previousLng = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

/** Returns Natural Earth's 1:10m land as a URL, so that a style update does not copy or compare its 20 MB. */
function createLandUrl(): string {
  // An `import` would make the compiler infer a type for 3 MB of JSON.
  const topology = require('world-atlas/land-10m.json') as Topology<{ land: GeometryCollection }>;
  const { features } = feature(topology, topology.objects.land) as FeatureCollection<MultiPolygon>;
  const land: FeatureCollection = {
    type: 'FeatureCollection',
    features: features
      .flatMap(({ geometry }) => geometry.coordinates)
      .map((rings) => ({
        type: 'Feature',
        properties: {},
        geometry: { type: 'Polygon', coordinates: rings.map(unwrapRing) },
      })),
  };
  return URL.createObjectURL(new Blob([JSON.stringify(land)], { type: 'application/geo+json' }));
}

export const LAND_URL = createLandUrl();

export function createBasemapLayers({ waterColor, landColor }: MapTheme): LayerSpecification[] {
  return [
    { id: 'water', type: 'background', paint: { 'background-color': waterColor } },
    {
      id: 'coast',
      type: 'line',
      source: LAND_SOURCE_ID,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': COAST_COLOR,
        'line-opacity': 0.16,
        'line-width': ['interpolate', ['linear'], ['zoom'], 1, 1, 8, 9],
      },
    },
    { id: 'land', type: 'fill', source: LAND_SOURCE_ID, paint: { 'fill-color': landColor } },
  ];
}
