import { PALETTE } from '../../../functions/src/platform/palette';
import { darkColors, lightColors } from '../../../src/theme/colors';

// The functions deploy without the app, so they hold a copy of these colours.
test('the light palette of web pages and mail matches the app theme', () => {
  expect(lightColors).toMatchObject(PALETTE.light);
});

test('the dark palette of web pages and mail matches the app theme', () => {
  expect(darkColors).toMatchObject(PALETTE.dark);
});
