import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';

/** Turns `(colors) => styles` into a hook. Each theme's sheet is built once, on first use. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const { colors } = useTheme();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors);
  };
}
