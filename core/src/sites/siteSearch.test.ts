import { createSiteSearchTerms, getSiteQueryTerms, rankSiteMatches } from './siteSearch';

it.each(['gr', 'HOLE', 'blue h', 'Great Blue Hole'])('stores every term that "%s" queries', (searchText) => {
  const queryTerms = getSiteQueryTerms(searchText).searchTerms;

  expect(queryTerms).not.toEqual([]);
  expect(createSiteSearchTerms('Great Blue Hole')).toEqual(expect.arrayContaining(queryTerms));
});

it('queries no term for text without a word', () => {
  expect(getSiteQueryTerms(' - ').searchTerms).toEqual([]);
});

it('ranks the whole name, then the start of the name, then the review count', () => {
  const sites = [
    { name: 'Gozo Blue Hole', ratingCount: 2 },
    { name: 'Blue Corner', ratingCount: 50 },
    { name: 'Great Blue Hole', ratingCount: 9 },
    { name: 'Blue Holes', ratingCount: 1 },
    { name: 'Blue Hole', ratingCount: 0 },
  ];

  expect(rankSiteMatches(sites, 'blue hole').map(({ name }) => name)).toEqual([
    'Blue Hole',
    'Blue Holes',
    'Great Blue Hole',
    'Gozo Blue Hole',
  ]);
});
