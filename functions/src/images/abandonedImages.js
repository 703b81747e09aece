import { DAY } from '../../shared/dates.js';
import { imageLink } from '../../shared/links.js';
import { orgPath, userPath } from '../../shared/paths/core.js';
import { IMAGE_SWEEP_CURSOR_PATH } from '../../shared/paths/images.js';
import { buildSpeakersByPhotoQuery } from '../../shared/queries/agenda.js';
import { buildEventsByCoverQuery } from '../../shared/queries/events.js';
import { buildImagesByAgeQuery } from '../../shared/queries/images.js';
import {
  buildGroupsByPhotoQuery,
  buildMessagesByImageQuery,
} from '../../shared/queries/messages.js';
import { buildReportsByImageQuery } from '../../shared/queries/moderation.js';
import { buildPostsWithImageQuery } from '../../shared/queries/news.js';
import { removeImage } from './imageStore.js';

/** Long, because a draft on a phone holds an image's path without the server knowing. */
export const UNATTACHED_IMAGE_LIFETIME_MS = 90 * DAY;
export const IMAGE_SWEEP_PAGE_SIZE = 20;

function buildReferenceQueries(path, orgId) {
  const chatQueries = [
    buildMessagesByImageQuery({ imageUrl: path }),
    buildGroupsByPhotoQuery({ photoUrl: path }),
    buildReportsByImageQuery({ imageUrl: path }),
  ];
  if (!orgId) return chatQueries;
  return [
    ...chatQueries,
    buildEventsByCoverQuery({ orgId, coverUrl: path }),
    buildSpeakersByPhotoQuery({ orgId, photoUrl: path }),
    buildPostsWithImageQuery({ orgId, imagePath: path }),
  ];
}

/** Ignores the image's `use`, since most records accept an image of any use. */
async function isImageAttached(store, { id, orgId, uploaderId }) {
  const path = imageLink(id);
  const [uploader, org, ...referenceCounts] = await Promise.all([
    uploaderId && store.get(userPath(uploaderId)),
    orgId && store.get(orgPath(orgId)),
    ...buildReferenceQueries(path, orgId).map((query) => store.count(query)),
  ]);
  return uploader?.photoUrl === path || org?.logoUrl === path || referenceCounts.some(Boolean);
}

/** Checks each image once, in upload order, when it is `UNATTACHED_IMAGE_LIFETIME_MS` old. */
export async function deleteAbandonedImages({ store, now }) {
  const cursor = await store.get(IMAGE_SWEEP_CURSOR_PATH);
  const images = await store.find(
    buildImagesByAgeQuery({
      createdBefore: new Date(now - UNATTACHED_IMAGE_LIFETIME_MS),
      startAfter: cursor && [cursor.createdAt, cursor.imageId],
      limit: IMAGE_SWEEP_PAGE_SIZE,
    }),
  );
  if (images.length === 0) return;

  for (const image of images) {
    const isAttached = await isImageAttached(store, image);
    if (!isAttached) await store.batch((writer) => removeImage(writer, image.id));
  }
  const { id: imageId, createdAt } = images.at(-1);
  await store.set(IMAGE_SWEEP_CURSOR_PATH, { createdAt, imageId });
}
