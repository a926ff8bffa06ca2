import { fetchSitesByTerms } from '@reefcall/app/src/api/sites';
import { getSiteQueryTerms } from '@reefcall/core/sites/siteSearch';
import { range } from 'es-toolkit';

import { buildSite } from '../support/buildDocuments';
import { seedDocuments, seedSite } from '../support/seedDocuments';
import { createTestClient } from '../support/testClient';

function seedNumberedSites(name: string, ratingCount: number) {
  const sites = range(30).map((index) => buildSite({ name: `${name} ${index}`, ratingCount }));
  return seedDocuments('sites', sites);
}

async function fetchSites(searchText: string) {
  return fetchSitesByTerms(await createTestClient(), getSiteQueryTerms(searchText));
}

beforeEach(() => seedNumberedSites('Blue Hole', 1));

it('reads one page when it has enough matches', async () => {
  await seedNumberedSites('Blue Wall', 2);

  expect(await fetchSites('blue hole')).toHaveLength(20);
});

it.each(['great blue hole', 'great hole', 'hole great', 'gre blu'])(
  'finds Great Blue Hole by "%s" among more reviewed sites',
  async (searchText) => {
    const site = await seedSite({ name: 'Great Blue Hole' });

    expect(await fetchSites(searchText)).toContainEqual(site);
  },
);
