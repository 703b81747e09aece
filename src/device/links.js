import { refuse } from '@lapel/functions/shared/refusal';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { mapUrl } from './mapUrl';

const open = (url) =>
  Linking.openURL(url).catch(() => refuse('noApp', 'No app on this phone can open that.'));

export const links = {
  initial: () => Linking.getInitialURL(),
  watch(onLink) {
    const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
    return () => subscription.remove();
  },
  open,
  openMap: (place) => open(mapUrl(place, Platform.OS)),
  openSettings: () => Linking.openSettings(),
};
