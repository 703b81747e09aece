import { BLACK, getContrastRatio, WHITE } from '@lapel/functions/shared/cards/color';
import { buildCardTheme, DESIGNS } from '@lapel/functions/shared/cards/designs';
import fc from 'fast-check';
import { buildAccentColors } from '../../../functions/src/cards/web/styles';

const anyColor = fc
  .array(fc.integer({ min: 0, max: 255 }), { minLength: 3, maxLength: 3 })
  .map((channels) => `#${Buffer.from(channels).toString('hex').toUpperCase()}`);

function expectReadable(text, background) {
  expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(4.5);
}

test.each([
  [BLACK, WHITE, 21],
  ['#767676', WHITE, 4.54],
  ['#0000FF', WHITE, 8.59],
])('the contrast ratio of %s on %s is %d', (first, second, expected) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expected, 2);
});

test.each(Object.keys(DESIGNS))(
  'all text of the %s design is readable with any accent',
  (design) => {
    const property = fc.property(anyColor, (accent) => {
      const { colors } = buildCardTheme({ design, accent });
      expectReadable(colors.name, colors.background);
      expectReadable(colors.mutedText, colors.background);
      expectReadable(colors.avatarText, colors.avatar);
    });
    fc.assert(property, { numRuns: 500, examples: [[WHITE], [BLACK], ['#FFFF00']] });
  },
);

test('centered text is readable over each ring of the halo design', () => {
  const property = fc.property(anyColor, (accent) => {
    const { colors, layers } = buildCardTheme({ design: 'halo', accent });
    for (const ring of layers[0].shapes) expectReadable(colors.mutedText, ring.fill);
  });
  fc.assert(property);
});

test.each([WHITE, BLACK])('web buttons are readable with any accent on a %s page', (page) => {
  const property = fc.property(anyColor, (cardAccent) => {
    const { accent, accentTint, button, onButton } = buildAccentColors(cardAccent, page);
    expectReadable(onButton, button);
    expectReadable(accent, accentTint);
  });
  fc.assert(property, { numRuns: 500 });
});

test('an unknown design and a malformed accent use the defaults', () => {
  expect(buildCardTheme({ design: 'constructor', accent: 'red' })).toEqual(buildCardTheme({}));
});
