import { createFunctions } from './createFunctions';

it('limits the instance count of every function', () => {
  const functions = Object.entries(createFunctions({}));

  const unlimitedFunctions = functions.filter(([, { __endpoint }]) => !(__endpoint.maxInstances > 0));

  expect(unlimitedFunctions.map(([name]) => name)).toEqual([]);
});
