import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

const LIGHT = { colors: lightColors, isDark: false };
const DARK = { colors: darkColors, isDark: true };

const ThemeContext = createContext(LIGHT);

export const useTheme = () => useContext(ThemeContext);

export default function ThemeProvider({ choice = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = choice === 'system' ? systemScheme : choice;
  return <ThemeContext value={scheme === 'dark' ? DARK : LIGHT}>{children}</ThemeContext>;
}
