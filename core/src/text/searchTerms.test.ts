import { createSearchTerms, getQueryTerm, matchesSearchText } from './searchTerms';

it.each([
  ['Roatán', 'roatan'],
  ["Shark's Bay", 'SHARKS'],
  ['SS Thistlegorm', 'thist'],
  ['Great Blue Hole', 'hole blue'],
  ['Голубое озеро', 'озеро'],
  ['Sehnsuchtsunterwasserpark', 'sehnsuchtsunterwasser'],
])('finds %j by %j', (name, searchText) => {
  expect(createSearchTerms(name)).toContain(getQueryTerm(searchText));
  expect(matchesSearchText(name, searchText)).toBe(true);
});

it('requires every word of the search text', () => {
  expect(matchesSearchText('Blue Corner', 'blue hole')).toBe(false);
});

it('has no query term for punctuation', () => {
  expect(getQueryTerm(' - ')).toBeNull();
});
