import { expression, validate } from '@mapbox/mapbox-gl-style-spec';
import { PIN_KINDS } from '@reefcall/core/map/pins';

import { toStyleSpecification } from '../../../dev/browser/styleSpecification';
import {
  createDevicePositionLayers,
  createHaloLayers,
  createLabelLayers,
  createPinLayers,
  createRadiusLayers,
  PIN_CLUSTERING,
} from './mapLayers';
import { getMapTheme } from './mapTheme';
import { THEMES } from './themes';

const shape = { type: 'FeatureCollection', features: [] };

function evaluateLayoutProperty(layers, layerId, propertyName, properties) {
  const { layout } = layers.find(({ id }) => id === layerId);
  return expression.createExpression(layout[propertyName]).value.evaluate({ zoom: 12 }, { properties });
}

describe.each(Object.entries(THEMES))('%s map layers', (_colorScheme, theme) => {
  it('validate against the Mapbox style specification', () => {
    const style = toStyleSpecification([
      { id: 'radius', shape, layers: createRadiusLayers('beacon', theme) },
      { id: 'halo', shape, layers: createHaloLayers('beacon', theme) },
      { id: 'label', shape, layers: createLabelLayers(theme) },
      { id: 'device', shape, layers: createDevicePositionLayers(theme) },
      ...PIN_KINDS.map((kind) => ({
        id: kind,
        shape,
        layers: createPinLayers(kind, theme),
        clustering: PIN_CLUSTERING,
      })),
    ]);

    expect(validate({ ...style, glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf' })).toEqual([]);
  });

  it.each(PIN_KINDS)('name only registered images for a %s', (kind) => {
    const imageNames = [1, 2].map((count) =>
      evaluateLayoutProperty(createPinLayers(kind, theme), `${kind}-pin`, 'iconImage', { count }),
    );

    expect(Object.keys(getMapTheme(theme).images)).toEqual(expect.arrayContaining(imageNames));
  });
});

it.each([
  [58, '58'],
  [999, '999'],
  [1240, '1.2k'],
  [30000, '30k'],
])('labels a cluster of %d as %s', (count, expected) => {
  expect(
    evaluateLayoutProperty(createPinLayers('site', THEMES.dark), 'site-count', 'textField', { count }),
  ).toBe(expected);
});
