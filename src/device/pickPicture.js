import { refuse } from '@lapel/functions/shared/refusal';
import * as ImagePicker from 'expo-image-picker';
import { MEGABYTE, requirePermission, requireSize } from './guards';

const MAX_BYTES = 10 * MEGABYTE;

async function takePicture(options) {
  requirePermission(
    await ImagePicker.requestCameraPermissionsAsync(),
    'the camera to take a photo',
  );
  // At full quality a phone's own camera can pass the size limit.
  return ImagePicker.launchCameraAsync({ ...options, quality: 0.8 });
}

/** The chosen picture's URI, or null. The system's library picker needs no permission. */
export async function pickPicture({ source, square = false }) {
  const launch = source === 'camera' ? takePicture : ImagePicker.launchImageLibraryAsync;
  const result = await launch({ mediaTypes: ['images'], allowsEditing: square, aspect: [1, 1] });
  if (result.canceled) return null;
  const [{ uri, fileSize }] = result.assets;
  requireSize({ noun: 'photo', size: fileSize, maxBytes: MAX_BYTES });
  return uri;
}

export const refuseUnreadable = () =>
  refuse('unreadable', "That picture couldn't be read. Try a JPEG or PNG.");
