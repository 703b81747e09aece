import { IMAGE_FILES, IMAGES } from '../paths/images.js';

export const storage = { [IMAGE_FILES]: { unindexed: ['bytes'] } };

export const imagesUploadedBy = ({ uid, limit }) => ({
  path: IMAGES,
  where: [['uploaderId', '==', uid]],
  limit,
});
