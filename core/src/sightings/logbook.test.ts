import { buildLogbook, searchLogbook } from './logbook';
import type { Sighting } from './sighting';

const OCTOPUS = { taxonId: 1, taxonName: 'Octopus cyanea', commonName: 'Day Octopus' };
const TURTLE = { taxonId: 2, taxonName: 'Chelonia mydas', commonName: 'Green Sea Turtle' };

function createLogbook(...sightings: Partial<Sighting>[]) {
  return buildLogbook(
    sightings.map(
      (fields) => ({ taxonId: 0, commonName: null, siteId: null, seenAt: 0, ...fields }) as Sighting,
    ),
  );
}

it('groups by taxonId, the most recently seen species first', () => {
  const logbook = createLogbook(
    { ...OCTOPUS, seenAt: 1 },
    { ...TURTLE, seenAt: 3 },
    { ...OCTOPUS, seenAt: 2 },
  );

  expect(logbook.species).toMatchObject([
    { latestSighting: TURTLE, sightings: [{ seenAt: 3 }] },
    { latestSighting: { seenAt: 2 }, sightings: [{ seenAt: 2 }, { seenAt: 1 }] },
  ]);
});

it.each([
  [['Mérou brun', 'merou  BRUN'], 1],
  [['Blue nudibranch', 'Tiny goby'], 2],
  [['🐙', '🦈'], 2],
])('counts the free-text names %j as %i species', (names, expectedCount) => {
  expect(createLogbook(...names.map((taxonName) => ({ taxonName }))).species).toHaveLength(expectedCount);
});

it('counts each site once, and no approximate area', () => {
  const logbook = createLogbook({ ...OCTOPUS, siteId: 'temple' }, { ...TURTLE, siteId: 'temple' }, TURTLE);

  expect(logbook).toMatchObject({ sightingCount: 3, siteCount: 1 });
});

it.each(['green tur', 'CHELONIA'])('finds a species by %j', (searchText) => {
  expect(searchLogbook(createLogbook(OCTOPUS, TURTLE), searchText)).toMatchObject([
    { latestSighting: TURTLE },
  ]);
});
