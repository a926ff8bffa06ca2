import { LABEL_MIN_ZOOM, PIN_DIAMETER, type PinKind } from '@reefcall/core/map/pins';
import { MAX_ZOOM } from '@reefcall/core/map/viewport';
import { mapValues } from 'es-toolkit';

import type { MapExpression, MapLayer, MapSource } from '../services/map/mapView';
import type { ColorToken } from './colors';
import type { AppTheme } from './themes';

const PIN_COLORS = { site: 'primary', event: 'event', beacon: 'beacon' } satisfies Record<
  PinKind,
  ColorToken
>;
const TEXT_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

const COUNT: MapExpression = ['get', 'count'];
const IS_CLUSTER: MapExpression = ['>', COUNT, 1];
const IS_SINGLE: MapExpression = ['==', COUNT, 1];
/** For example "58" or "1.2k". */
const COUNT_TEXT: MapExpression = [
  'case',
  ['<', COUNT, 1000],
  ['to-string', COUNT],
  ['concat', ['to-string', ['/', ['round', ['/', COUNT, 100]], 10]], 'k'],
];

/**
 * Merges pins that touch during a gesture, until they are laid out for the new zoom. A feature can itself be
 * a cluster, so the map sums `count` and ignores `point_count`.
 */
export const PIN_CLUSTERING: MapSource['clustering'] = {
  radius: PIN_DIAMETER,
  maxZoom: MAX_ZOOM,
  properties: mapValues(
    { count: '+', west: 'min', south: 'min', east: 'max', north: 'max' } as const,
    (operator, name): [MapExpression, MapExpression] => [
      [operator, ['accumulated'], ['get', name]],
      ['get', name],
    ],
  ),
};

function createSiteClusterLayers({ colors }: AppTheme): MapLayer[] {
  const radius: MapExpression = ['step', COUNT, 15, 10, 18, 50, 21, 1000, 23];
  return [
    {
      id: 'site-cluster-halo',
      type: 'circle',
      filter: IS_CLUSTER,
      paint: { circleRadius: ['+', radius, 7], circleColor: colors.primary, circleOpacity: 0.16 },
    },
    {
      id: 'site-cluster',
      type: 'circle',
      filter: IS_CLUSTER,
      paint: {
        circleRadius: radius,
        circleColor: colors.surface,
        circleStrokeColor: colors.primary,
        circleStrokeWidth: 2,
      },
    },
  ];
}

/** Draws features with `PinProperties`. */
export function createPinLayers(kind: PinKind, theme: AppTheme): MapLayer[] {
  const { colors, colorScheme } = theme;
  const isSite = kind === 'site';
  const image = `${kind}-${colorScheme}`;
  return [
    ...(isSite ? createSiteClusterLayers(theme) : []),
    {
      id: `${kind}-pin`,
      type: 'symbol',
      filter: isSite ? IS_SINGLE : undefined,
      layout: {
        iconImage: isSite ? image : ['case', IS_CLUSTER, `${kind}-cluster-${colorScheme}`, image],
        iconAllowOverlap: true,
        iconPadding: 0,
      },
    },
    {
      id: `${kind}-count`,
      type: 'symbol',
      filter: IS_CLUSTER,
      layout: {
        textField: COUNT_TEXT,
        textFont: TEXT_FONT,
        // Only a site cluster grows with its count.
        textSize: isSite ? 14 : ['step', COUNT, 14, 100, 12, 1000, 11],
        textPadding: 8,
        textAllowOverlap: true,
      },
      paint: { textColor: isSite ? colors.onSurface : colors.onPrimary },
    },
  ];
}

/** Goes under the pins of every kind: Mapbox keeps a label clear only of the symbols above it. */
export function createLabelLayers({ colors }: AppTheme): MapLayer[] {
  return [
    {
      id: 'pin-label',
      type: 'symbol',
      filter: IS_SINGLE,
      minZoom: LABEL_MIN_ZOOM,
      layout: {
        textField: ['get', 'label'],
        textFont: TEXT_FONT,
        textSize: 12,
        // On Android the library parses any array that starts with a string as an expression.
        textVariableAnchor: ['literal', ['top', 'bottom', 'left', 'right']],
        textRadialOffset: 1.9,
        textPadding: 0,
      },
      paint: { textColor: colors.onSurface, textHaloColor: colors.surface, textHaloWidth: 1.5 },
    },
  ];
}

export function createHaloLayers(kind: PinKind, { colors }: AppTheme): MapLayer[] {
  return [33, 24].map((radius) => ({
    id: `halo-${radius}`,
    type: 'circle',
    paint: { circleRadius: radius, circleColor: colors[PIN_COLORS[kind]], circleOpacity: 0.16 },
  }));
}

export function createRadiusLayers(kind: PinKind, { colors }: AppTheme): MapLayer[] {
  const color = colors[PIN_COLORS[kind]];
  return [
    { id: 'radius-fill', type: 'fill', paint: { fillColor: color, fillOpacity: 0.08 } },
    {
      id: 'radius-outline',
      type: 'line',
      paint: { lineColor: color, lineWidth: 1.2, lineDasharray: [3, 2] },
    },
  ];
}

export function createDevicePositionLayers({ colors }: AppTheme): MapLayer[] {
  return [
    {
      id: 'device-halo',
      type: 'circle',
      paint: { circleRadius: 16, circleColor: colors.onSurface, circleOpacity: 0.14 },
    },
    {
      id: 'device-dot',
      type: 'circle',
      paint: {
        circleRadius: 5,
        circleColor: colors.primary,
        circleStrokeColor: 'white',
        circleStrokeWidth: 2.5,
      },
    },
  ];
}
