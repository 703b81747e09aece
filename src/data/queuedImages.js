import { imageLink } from '@lapel/functions/shared/links';
import { storageFull } from './errors';
import { newId } from './newId';
import { createSignal } from './signal';

export const UPLOAD_COMMAND = 'uploadImage';

/** Photos wait for the outbox as files, and are shown from there until they are uploaded. */
export async function openQueuedImages({ outbox, files }) {
  const changed = createSignal();
  const localUris = new Map();

  for (const { command, input, files: names } of outbox.list()) {
    if (command === UPLOAD_COMMAND) localUris.set(imageLink(input.id), await files.uri(names.full));
  }

  function forget(id, names) {
    localUris.delete(imageLink(id));
    changed.emit();
    return Promise.allSettled(Object.values(names).map((name) => files.remove(name)));
  }

  outbox.onRemoved((operation) => {
    if (operation.command === UPLOAD_COMMAND) forget(operation.input.id, operation.files);
  });

  return {
    subscribe: changed.subscribe,
    localUri: (path) => localUris.get(path),

    /** Resolves the image's path as soon as the photo is safe on the phone. */
    async upload({ photo, ...use }) {
      const id = newId();
      const names = { full: `${id}.jpg`, thumbnail: `${id}-thumbnail.jpg` };
      try {
        localUris.set(imageLink(id), await files.keep(names.full, photo.full));
        await files.keep(names.thumbnail, photo.thumbnail);
        const input = { id, ...use };
        await outbox.add({
          label: 'Photo',
          command: UPLOAD_COMMAND,
          input,
          files: names,
          changes: [],
        });
      } catch {
        await forget(id, names);
        throw storageFull();
      }
      return imageLink(id);
    },
  };
}
