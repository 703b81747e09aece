// Colours, type and spacing. docs/design-system.md lists the tokens.
export { avatarColors, tones } from './colors';
export { fontAssets } from './fontAssets';
export { FADE_MS, fonts, radius, space, type } from './scale';
export { themedStyles } from './themedStyles';
export { default as ThemeProvider, useTheme } from './ThemeProvider';
export { createStyleGetter } from './createStyleGetter';
