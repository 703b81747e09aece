import { deleteAbandonedImages } from './abandonedImages.js';
import { pages } from './pages.js';
import { personalData } from './personalData.js';
import { uploadImage } from './uploadImage.js';

export { copyImage, deleteImage, ownsImage, readImage } from './imageStore.js';

export const area = {
  commands: { uploadImage },
  sweeps: { deleteAbandonedImages },
  pages,
  personalData,
};
