import { addressBook } from './addressBook';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { codes } from './codes';
import { setColorScheme } from './colorScheme';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { locale } from './locale';
import { createNetwork } from './network';
import { photos } from './photos';
import { share } from './share';
import { snapshot } from './snapshot';
import { storage } from './storage';
import WebPage, { canShowPage } from './WebPage';

/** Everything that the app asks of the phone. Features reach it through `useDevice()`. */
export function createDevice() {
  return {
    addressBook,
    calendar,
    canShowPage,
    clipboard,
    codes,
    files,
    haptics,
    links,
    locale,
    network: createNetwork(),
    photos,
    setColorScheme,
    share,
    snapshot,
    storage,
    WebPage,
  };
}
