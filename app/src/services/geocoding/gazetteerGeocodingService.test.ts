import { getDistanceKm } from '@reefcall/core/geo/position';

import { gazetteerGeocodingService } from './gazetteerGeocodingService';

function searchLocations(searchText, limit = 5) {
  return gazetteerGeocodingService.searchLocations(searchText, limit);
}

it.each([
  ['Bonaire', 'Bonaire', 12.15, -68.27],
  ['Koh Tao', 'Koh Tao', 10.1, 99.84],
  ['Dahab', 'Dahab', 28.5, 34.51],
  ['Raja Ampat', 'Raja Ampat', -0.5, 130.5],
  ['Sipadan', 'Sipadan', 4.11, 118.63],
  ['roatan', 'Roatán', 16.35, -86.5],
  ['Gozo', 'Gozo', 36.04, 14.24],
  ['Scapa Flow', 'Scapa Flow', 58.9, -3.05],
  ['Red Sea', 'Red Sea', 22.4, 38],
  ['London', 'London', 51.51, -0.13],
])('ranks the expected location first for "%s"', async (searchText, expectedName, lat, lng) => {
  const [result] = await searchLocations(searchText);

  expect(result.name).toBe(expectedName);
  expect(getDistanceKm(result, { lat, lng })).toBeLessThan(30);
});

it.each([
  ['the start of a name', 'lon', { name: 'London', region: 'United Kingdom' }],
  ['a later word of a name', 'ampat', { name: 'Raja Ampat' }],
  ['a name and its region', 'London, Canada', { name: 'London', region: 'Ontario, Canada' }],
  ['an alias', 'truk', { name: 'Chuuk Lagoon' }],
  ['"St" for "Saint"', 'St. Lucia', { name: 'Saint Lucia', kind: 'country' }],
])('matches %s', async (_description, searchText, expected) => {
  const [result] = await searchLocations(searchText);

  expect(result).toMatchObject(expected);
});

it('lists a location once when several of its aliases match', async () => {
  const results = await searchLocations('gili');

  expect(results.filter(({ name }) => name === 'Gili Islands')).toHaveLength(1);
});

it('returns at most limit results', async () => {
  expect(await searchLocations('san', 3)).toHaveLength(3);
});

it('gives a sea a wider zoom than an island', async () => {
  const [sea] = await searchLocations('Red Sea');
  const [island] = await searchLocations('Gozo');

  expect(sea.zoom).toBeLessThan(island.zoom);
});

it.each(['', ' , ', 'zzzzqq', 'constructor'])('returns no results for "%s"', async (searchText) => {
  expect(await searchLocations(searchText)).toEqual([]);
});
