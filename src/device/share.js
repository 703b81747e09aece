import { safeFileName } from '@lapel/functions/shared/fileName';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharedFolder, writeFile } from './folders';

export const share = {
  /** A link goes in `message`: Android drops a separate one. */
  async text({ title, message }) {
    await Share.share({ title, message }, { subject: title, dialogTitle: title });
  },
  async file({ name, mimeType, text, base64 }) {
    const file = writeFile(sharedFolder(), safeFileName(name), { text, base64 });
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
