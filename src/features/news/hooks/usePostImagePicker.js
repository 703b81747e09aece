import { toast, usePhotoPicker, useStableCallback } from '../../../components';
import { useData } from '../../../data';

/** Returns a function that picks a photo, queues its upload and passes its path to `onPicked`. */
export function usePostImagePicker({ orgId, onPicked }) {
  const data = useData();
  const { pick } = usePhotoPicker();

  // The user can type while the photo is resized, and a stale `onPicked` would drop that text.
  const handlePicked = useStableCallback(onPicked);

  async function pickImage(pickerOptions) {
    const photo = await pick(pickerOptions);
    if (!photo) return;
    const path = await data.uploadImage({ photo, use: 'post', orgId });
    handlePicked(path);
  }

  return (pickerOptions) => pickImage(pickerOptions).catch(toast.error);
}
