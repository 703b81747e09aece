import { useState } from 'react';
import { isRefusal, useDevice } from '../../data';
import { toast } from '../toast';
import { useDialogs } from '../useDialogs';

const SOURCES = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'images-outline' },
];
const REMOVE = { value: 'remove', label: 'Remove', icon: 'trash-outline', danger: true };

/** `pick` resolves a photo, or null once it has explained whatever went wrong. */
export function usePhotoPicker() {
  const { photos, links } = useDevice();
  const { choose, confirm } = useDialogs();
  const [isBusy, setIsBusy] = useState(false);

  async function explain(error) {
    if (error.reason !== 'permission') {
      toast.error(isRefusal(error) ? error : "Couldn't get that photo. Try again.");
    } else if (
      await confirm({
        title: 'Camera access is off',
        message: error.message,
        action: 'Open Settings',
      })
    ) {
      await links.openSettings();
    }
  }

  async function pick({ source, square = false, title = 'Add a photo', onRemove } = {}) {
    const options = onRemove ? [...SOURCES, REMOVE] : SOURCES;
    const choice = source ?? (await choose({ title, options }));
    if (choice === REMOVE.value) onRemove();
    if (!choice || choice === REMOVE.value) return null;

    setIsBusy(true);
    try {
      return await photos.pick({ source: choice, square });
    } catch (error) {
      await explain(error);
      return null;
    } finally {
      setIsBusy(false);
    }
  }

  return { pick, isBusy };
}
