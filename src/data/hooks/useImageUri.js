import { thumbnailLink } from '@lapel/functions/shared/links';
import { useSyncExternalStore } from 'react';
import { useData, useServices } from '../context';
import { neverChanges } from '../signal';

const NOTHING_QUEUED = { subscribe: neverChanges, localUri: () => undefined };

/** Where to load an image path from: the phone while it waits to upload, then the server. */
export function useImageUri(path, { thumbnail = false } = {}) {
  const { settings } = useServices();
  const images = useData()?.parts.images ?? NOTHING_QUEUED;
  const localUri = useSyncExternalStore(images.subscribe, () => images.localUri(path));
  if (!path) return null;
  return localUri ?? settings.publicUrl + (thumbnail ? thumbnailLink(path) : path);
}
