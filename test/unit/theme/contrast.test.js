import { COVER_PALETTES } from '@lapel/functions/shared/coverArt';
import { avatarColors, darkColors, lightColors, tones } from '../../../src/theme/colors';

const READABLE = 4.5;

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const everyPair = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

const TEXT_ON_GROUND = [
  ...everyPair(
    ['text', 'secondary', 'icon', 'accent', 'danger', 'warning'],
    ['page', 'card', 'field', 'theirBubble'],
  ),
  ...Object.values(tones).flatMap(({ ink, ground }) =>
    everyPair([ink, 'text', 'secondary'], [ground]),
  ),
  ...everyPair(['onDark'], ['brand', 'admitted', 'refused', 'offline', 'myBubble', 'toast']),
  ...everyPair(['onDarkMuted'], ['brand', 'myBubble']),
  ['onAccent', 'accent'],
  ['text', 'raised'],
  ['secondary', 'chatGround'],
  ['gold', 'toast'],
  ['ink', 'gold'],
];

test('the measure agrees with the ratios that WCAG publishes', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_ON_GROUND)('%s is readable on %s', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(READABLE);
  });
});

test('both themes name the same colours', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

test.each(avatarColors)('initials are readable on %s', (ground) => {
  expect(contrast(lightColors.onDark, ground)).toBeGreaterThanOrEqual(READABLE);
});

test.each(Object.entries(COVER_PALETTES))(
  'muted text is readable on the %s cover',
  (_name, { ground }) => {
    expect(contrast(lightColors.onDarkMuted, ground)).toBeGreaterThanOrEqual(READABLE);
  },
);
