import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, lightColors } from './colors';

// Equals the `maxFontSizeMultiplier` of Text and TextInput.
const MAX_FONT_SCALE = 2;
// Above this scale, two texts no longer fit side by side on a narrow phone.
const LARGE_TEXT_THRESHOLD = 1.4;

const buildTheme = (isDark, fontScale) => ({
  colors: isDark ? darkColors : lightColors,
  isDark,
  fontScale: Math.min(fontScale, MAX_FONT_SCALE),
  isLargeText: fontScale > LARGE_TEXT_THRESHOLD,
});

const ThemeContext = createContext(buildTheme(false, 1));

export const useTheme = () => useContext(ThemeContext);

export default function ThemeProvider({ choice = 'system', children }) {
  const systemScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';
  const theme = useMemo(() => buildTheme(isDark, fontScale), [isDark, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
