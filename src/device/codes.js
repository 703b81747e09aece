import { refuse } from '@lapel/functions/shared/refusal';
import { scanFromURLAsync } from 'expo-camera';
import { pickPicture, refuseUnreadable } from './pickPicture';

export const codes = {
  /** The text of the QR code in a picture from the library, or null if none was chosen. */
  async readFromPicture() {
    const uri = await pickPicture({ source: 'library' });
    if (!uri) return null;
    const [code] = await scanFromURLAsync(uri, ['qr']).catch(refuseUnreadable);
    if (!code) refuse('noCode', "There's no QR code in that picture. Try a closer, sharper one.");
    // On Android, `data` holds only the name from a vCard.
    return code.raw ?? code.data;
  },
};
