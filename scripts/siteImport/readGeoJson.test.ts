import { parseSites } from './parseSites';
import { readCsv } from './readCsv';
import { readGeoJson } from './readGeoJson';

const POINT = { type: 'Point', coordinates: [34.5, 28.5] };

function parseFeatures(features, members = {}) {
  return parseSites(readGeoJson(JSON.stringify({ type: 'FeatureCollection', features, ...members })));
}

function parseOsmFeature(tags, geometry = POINT) {
  const properties = { name: 'Test Reef', sport: 'scuba_diving', ...tags };
  return parseFeatures([{ type: 'Feature', id: 'node/42', geometry, properties }]);
}

it('reads OpenStreetMap tags', () => {
  const { sites } = parseOsmFeature({
    'scuba_diving:depth': '15;30',
    'scuba_diving:maxdepth': '35m',
    'scuba_diving:difficulty': '2',
    'scuba_diving:entry:boat': 'yes',
  });

  expect(sites).toMatchObject([
    { lat: 28.5, lng: 34.5, minDepthM: 15, maxDepthM: 35, difficulty: 2, entry: 'boat' },
  ]);
});

it('gives the same site as the equivalent CSV', () => {
  const csv = 'id,name,lat,lon,max_depth_m,entry_type\nosm:n42,Test Reef,28.5,34.5,17.0,pier';

  expect(parseOsmFeature({ max_depth_m: 17, entry_type: 'pier' })).toEqual(parseSites(readCsv(csv)));
});

it('ignores the OpenStreetMap tags for a storey and a right of way', () => {
  expect(parseOsmFeature({ level: '1', access: 'private' })).toMatchObject({
    sites: [{ difficulty: null, entry: null }],
    warnings: [],
  });
});

it.each([
  { amenity: 'dive_centre' },
  { shop: 'sports' },
  { club: 'sport' },
  { office: 'company' },
  { name: 'Coral Dive Center' },
])('skips a business with %j', (tags) => {
  expect(parseOsmFeature(tags)).toMatchObject({
    sites: [],
    skipMessages: [expect.stringContaining('is a business')],
  });
});

it.each([
  [
    'a polygon',
    'Polygon',
    [
      [
        [10, 20],
        [12, 20],
        [12, 22],
        [10, 22],
        [10, 20],
      ],
    ],
    { lat: 21, lng: 11 },
  ],
  [
    'a line across the antimeridian',
    'LineString',
    [
      [179.5, -16],
      [-178.5, -17],
    ],
    { lat: -16.5, lng: -179.5 },
  ],
  ['a point with text coordinates and an altitude', 'Point', ['34.5', '28.5', -18], { lat: 28.5, lng: 34.5 }],
])('takes the centre of %s', (_description, type, coordinates, expected) => {
  expect(parseOsmFeature({}, { type, coordinates }).sites).toMatchObject([expected]);
});

it('skips a feature without a geometry', () => {
  expect(parseOsmFeature({}, null).skipMessages).toEqual(['feature 1 "Test Reef": has no position']);
});

it('skips a member that is not a feature', () => {
  expect(parseFeatures([null]).skipMessages).toEqual(['feature 1: is not a GeoJSON Feature']);
});

it('credits OpenStreetMap for a feature with its id', () => {
  expect(parseOsmFeature({}).sites[0].attribution).toBe('© OpenStreetMap contributors, ODbL');
});

it('credits the source that the collection names', () => {
  const feature = { type: 'Feature', geometry: POINT, properties: { name: 'Test Reef' } };

  expect(parseFeatures([feature], { attribution: 'Test Club' }).sites[0].attribution).toBe('Test Club');
});

it('rejects JSON that is not a FeatureCollection', () => {
  expect(() => readGeoJson('{"elements": []}')).toThrow('not a GeoJSON FeatureCollection');
});
