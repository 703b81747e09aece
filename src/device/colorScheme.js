import { Appearance } from 'react-native';

/** Applies the theme `choice` to the system's UI inside the app, such as pickers and share sheets. */
export function setColorScheme(choice) {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
