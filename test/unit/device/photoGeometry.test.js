import fc from 'fast-check';
import { centreSquare, fitWithin } from '../../../src/device/photoGeometry';

const side = fc.integer({ min: 1, max: 20_000 });

test('a photo keeps its shape at 1600 px', () => {
  expect(fitWithin({ width: 3024, height: 4032 }, 1600)).toEqual({ width: 1200, height: 1600 });
});

test('no picture is enlarged, left too large or thinned to nothing', () => {
  fc.assert(
    fc.property(side, side, (width, height) => {
      const sides = Object.values(fitWithin({ width, height }, 1600));
      expect(Math.max(...sides)).toBe(Math.min(1600, Math.max(width, height)));
      expect(Math.min(...sides)).toBeGreaterThan(0);
    }),
  );
});

test('a square is cut from the middle', () => {
  const square = centreSquare({ width: 401, height: 200 });
  expect(square).toEqual({ originX: 100, originY: 0, width: 200, height: 200 });
});
