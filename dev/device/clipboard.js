import { clipboard as systemClipboard } from '../../src/device/clipboard';
import { lapelDev } from '../lapelDev';

export const clipboard = {
  copy(text) {
    lapelDev.copied.push(text);
    return systemClipboard.copy(text);
  },
  // A browser may refuse to be read from; what the app itself copied can still be pasted.
  paste: () => systemClipboard.paste().catch(() => lapelDev.copied.at(-1) ?? ''),
};
