import { codes } from '../../src/device/codes';
import { locale } from '../../src/device/locale';
import { createNetwork } from '../../src/device/network';
import { photos } from '../../src/device/photos';
import { snapshot } from '../../src/device/snapshot';
import { addressBook } from './addressBook';
import { installBarcodeDetector } from './barcodeDetector';
import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { files } from './files';
import { haptics } from './haptics';
import { createLinks } from './links';
import { share } from './share';
import { storage } from './storage';
import WebPage from './WebPage';

/** src/device for a browser: the real modules where they work there, and stand-ins for the rest. */
export function createBrowserDevice() {
  installBarcodeDetector();
  return {
    addressBook,
    calendar,
    canShowPage: () => true,
    clipboard,
    codes,
    files,
    haptics,
    links: createLinks(),
    locale,
    network: createNetwork(),
    photos,
    setColorScheme: () => undefined,
    share,
    snapshot,
    storage,
    WebPage,
  };
}
