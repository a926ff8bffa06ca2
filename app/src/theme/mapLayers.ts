import { PIN_OVERLAP_DISTANCE } from '@reefcall/core/map/pinFeatures';
import { LABEL_MIN_ZOOM, type PinKind } from '@reefcall/core/map/pins';
import { MAX_ZOOM } from '@reefcall/core/map/viewport';
import { mapValues } from 'es-toolkit';

import type { MapExpression, MapLayer, MapSource } from '../services/map/mapView';
import type { ColorToken } from './colors';
import type { AppTheme } from './themes';

const PIN_COLORS = { site: 'primary', event: 'event', beacon: 'beacon' } satisfies Record<
  PinKind,
  ColorToken
>;
/** Where a shifted pin is drawn, in points from its position. */
const PIN_SHIFTS: Record<PinKind, [number, number]> = { site: [0, 0], event: [25, -21], beacon: [-25, -21] };
const TEXT_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
const COUNT_TEXT_SIZE = 14;
const LABEL_TEXT_SIZE = 12;
const LABEL_DISTANCE = 22;

const COUNT: MapExpression = ['get', 'count'];
const IS_CLUSTER: MapExpression = ['>', COUNT, 1];
const IS_SINGLE: MapExpression = ['==', COUNT, 1];
const IS_SHIFTED: MapExpression = ['==', ['get', 'shifted'], 1];
/** For example "58" or "1.2k". */
const COUNT_TEXT: MapExpression = [
  'case',
  ['<', COUNT, 1000],
  ['to-string', COUNT],
  ['concat', ['to-string', ['/', ['round', ['/', COUNT, 100]], 10]], 'k'],
];

/** A feature can itself be a cluster from a site tile, so the map sums `count` and ignores `point_count`. */
export const PIN_CLUSTERING: MapSource['clustering'] = {
  radius: PIN_OVERLAP_DISTANCE,
  maxZoom: MAX_ZOOM,
  properties: mapValues(
    { count: '+', shifted: 'max', west: 'min', south: 'min', east: 'max', north: 'max' } as const,
    (operator, name): [MapExpression, MapExpression] => [
      [operator, ['accumulated'], ['get', name]],
      ['get', name],
    ],
  ),
};

/** Offsets are in points. `unit` is 1 for an icon and the text size for text, which is offset in ems. */
function selectOffset(shiftedOffset: number[], defaultOffset: number[], unit: number): MapExpression {
  const toLiteral = (offset: number[]): MapExpression => ['literal', offset.map((points) => points / unit)];
  return ['case', IS_SHIFTED, toLiteral(shiftedOffset), toLiteral(defaultOffset)];
}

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

function createBeaconHaloLayers({ colors }: AppTheme): MapLayer[] {
  return [33, 24].map((radius) => ({
    id: `beacon-halo-${radius}`,
    type: 'circle',
    filter: ['!', IS_SHIFTED],
    paint: { circleRadius: radius, circleColor: colors.beacon, circleOpacity: 0.16 },
  }));
}

function createSymbolLayers(kind: PinKind, { colors, colorScheme }: AppTheme): MapLayer[] {
  const isSite = kind === 'site';
  const shift = PIN_SHIFTS[kind];
  const image = `${kind}-${colorScheme}`;
  const shiftedLabelOffset = [shift[0] + Math.sign(shift[0]) * LABEL_DISTANCE, shift[1]];
  return [
    {
      id: `${kind}-label`,
      type: 'symbol',
      filter: IS_SINGLE,
      minZoom: LABEL_MIN_ZOOM,
      layout: {
        textField: ['get', 'label'],
        textFont: TEXT_FONT,
        textSize: LABEL_TEXT_SIZE,
        textAnchor: ['case', IS_SHIFTED, shift[0] < 0 ? 'right' : 'left', 'top'],
        textOffset: selectOffset(shiftedLabelOffset, [0, LABEL_DISTANCE], LABEL_TEXT_SIZE),
      },
      paint: { textColor: colors.onSurface, textHaloColor: colors.surface, textHaloWidth: 1.5 },
    },
    {
      id: `${kind}-pin`,
      type: 'symbol',
      filter: isSite ? IS_SINGLE : undefined,
      layout: {
        iconImage: isSite ? image : ['case', IS_CLUSTER, `${kind}-cluster-${colorScheme}`, image],
        iconOffset: selectOffset(shift, [0, 0], 1),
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
        textSize: COUNT_TEXT_SIZE,
        textOffset: selectOffset(shift, [0, 0], COUNT_TEXT_SIZE),
        textAllowOverlap: true,
      },
      paint: { textColor: isSite ? colors.onSurface : colors.onPrimary },
    },
  ];
}

/** Draws features with `PinProperties`. */
export function createPinLayers(kind: PinKind, theme: AppTheme): MapLayer[] {
  return [
    ...(kind === 'site' ? createSiteClusterLayers(theme) : []),
    ...(kind === 'beacon' ? createBeaconHaloLayers(theme) : []),
    ...createSymbolLayers(kind, theme),
  ];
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
