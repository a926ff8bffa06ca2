import { CALLABLES } from '../createFunctions';

jest.mock('@neaps/tide-database', () => {
  throw new Error('@neaps/tide-database was imported at start-up');
});

it('defines getTides without loading the tide database', () => {
  expect(CALLABLES.map(({ name }) => name)).toContain('getTides');
});
