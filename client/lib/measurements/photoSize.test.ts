import { getPhotoTargetSize } from './photoSize';

test.each([
  [3024, 4032, 1200, 1600],
  [4032, 3024, 1600, 1200],
  [800, 600, 800, 600],
  [1600, 1600, 1600, 1600],
  [8000, 1, 1600, 1],
])('sizes %d × %d to %d × %d', (width, height, expectedWidth, expectedHeight) => {
  expect(getPhotoTargetSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});
