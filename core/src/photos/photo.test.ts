import { fitImageSize, PHOTO_MAX_EDGE_PX } from './photo';

it.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [1601, 1601, 1600, 1600],
  [800, 600, 800, 600],
  [16000, 2, 1600, 1],
])('fits %i × %i to %i × %i', (width, height, expectedWidth, expectedHeight) => {
  expect(fitImageSize({ width, height }, PHOTO_MAX_EDGE_PX)).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
