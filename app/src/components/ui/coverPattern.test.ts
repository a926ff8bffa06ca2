import { createCoverPattern } from './coverPattern';

it('returns the same cover for the same id', () => {
  expect(createCoverPattern('site-1', 'site')).toEqual(createCoverPattern('site-1', 'site'));
});

it('returns different contours for ids that differ in one character', () => {
  expect(createCoverPattern('site-1', 'site').contourPath).not.toBe(
    createCoverPattern('site-2', 'site').contourPath,
  );
});
