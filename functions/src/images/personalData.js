import { imageLink } from '../../shared/links.js';
import { imageRecordPath } from '../../shared/paths/images.js';
import { imagesUploadedBy } from '../../shared/queries/images.js';
import { removeImage } from './imageStore.js';

const OWN_USES = ['profile', 'chat'];
const MOST_COLLECTED = 10_000;
const ERASED_AT_ONCE = 150;

export const personalData = {
  async collect(uid, { store, settings }) {
    const images = await store.find(imagesUploadedBy({ uid, limit: MOST_COLLECTED }));
    return {
      images: images.map(({ id, use, createdAt }) => ({
        url: settings.publicUrl + imageLink(id),
        use,
        createdAt,
      })),
    };
  },

  /** A picture uploaded for an organization or a group stays theirs, with no uploader. */
  async erase({ uid }, { store }) {
    const images = await store.find(imagesUploadedBy({ uid, limit: ERASED_AT_ONCE }));
    await store.batch((writer) => {
      for (const { id, use } of images) {
        if (OWN_USES.includes(use)) removeImage(writer, id);
        else writer.update(imageRecordPath(id), { uploaderId: null });
      }
    });
    return images.length < ERASED_AT_ONCE;
  },
};
