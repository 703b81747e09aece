import { IMAGE_FILES, IMAGES } from '../paths/images.js';

export const storage = { [IMAGE_FILES]: { unindexed: ['bytes'] } };

export const imagesUploadedBy = ({ uid, limit }) => ({
  path: IMAGES,
  where: [['uploaderId', '==', uid]],
  limit,
});

/** A deleted image has no `createdAt`, so it never matches. */
export const buildImagesByAgeQuery = ({ createdBefore, startAfter, limit }) => ({
  path: IMAGES,
  where: [['createdAt', '<', createdBefore]],
  orderBy: [
    ['createdAt', 'asc'],
    ['__name__', 'asc'],
  ],
  startAfter,
  limit,
});
