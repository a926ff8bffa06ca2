import { DAY_MS } from '../time/durations';
import {
  createEmptySightingValues,
  createSightingFormSchema,
  createSightingValues,
  hasDraftContent,
} from './sightingForm';

const VALUES = {
  photoUri: 'file:///photo.jpg',
  species: { taxonId: 0, taxonName: 'Tiny goby', commonName: null },
  location: { site: { id: 'temple', name: 'Temple', lat: 27.85, lng: 34.31 } },
  seenAt: Date.UTC(2026, 4, 3),
  depth: '12.5',
  note: 'In a bottle',
};
const schema = createSightingFormSchema('metric', 'UTC');

it('restores the values of a saved sighting', () => {
  expect(createSightingValues(schema.parse(VALUES), 'metric', 'UTC')).toEqual(VALUES);
});

it('keeps the date of a sighting that is edited in another time zone', () => {
  const values = createSightingValues(schema.parse(VALUES), 'metric', 'Pacific/Honolulu');

  const { content } = createSightingFormSchema('metric', 'Pacific/Honolulu').parse(values);

  expect(content.diveDate).toBe(Date.UTC(2026, 4, 3));
});

it.each([
  ['metric', '12,5', 12.5],
  ['metric', '', null],
  ['imperial', '100', 30.48],
] as const)('converts the %s depth %j to depthM=%s', (units, depth, expectedDepthM) => {
  expect(createSightingFormSchema(units, 'UTC').parse({ ...VALUES, depth }).content.depthM).toBe(
    expectedDepthM,
  );
});

it.each([
  ['photoUri', 'Add a photo', null],
  ['species', 'Choose or type a species', null],
  ['location', 'Choose a site or your current position', null],
  ['seenAt', 'Choose today or an earlier date', Date.now() + 2 * DAY_MS],
  ['depth', 'Enter a depth from 0 to 200 m', '201'],
  ['note', 'Use at most 500 characters', 'a'.repeat(501)],
])('rejects an invalid %s with %j', (field, message, value) => {
  expect(schema.safeParse({ ...VALUES, [field]: value }).error?.issues).toMatchObject([
    { path: [field], message },
  ]);
});

it('does not count a default date and location as a draft', () => {
  expect(hasDraftContent({ ...createEmptySightingValues(0), location: VALUES.location })).toBe(false);
});
