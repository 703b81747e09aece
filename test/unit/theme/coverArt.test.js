import { COVER_PALETTES, coverArt, coverPalette, coverSvg } from '@lapel/functions/shared/coverArt';
import fc from 'fast-check';

const anyId = fc.string({ unit: 'grapheme' });

test('a thumbnail is the left end of the same cover, and holds one bright tile', () => {
  fc.assert(
    fc.property(anyId, (id) => {
      const { tiles } = coverArt(id, { columns: 2 });
      expect(tiles).toEqual(coverArt(id).tiles.slice(0, 4));
      expect(tiles.filter(({ color }) => color === coverPalette(id).spark)).toHaveLength(1);
    }),
  );
});

test('similar ids get different art, spread over every palette', () => {
  const ids = Array.from({ length: 400 }, (_, index) => `event-${index}`);
  expect(new Set(ids.map((id) => coverSvg(id))).size).toBe(ids.length);
  for (const palette of Object.values(COVER_PALETTES)) {
    expect(ids.filter((id) => coverPalette(id) === palette).length).toBeGreaterThan(70);
  }
});

test('an id never reaches the markup', () => {
  expect(coverSvg('"><script>')).not.toMatch(/script|undefined/);
});
