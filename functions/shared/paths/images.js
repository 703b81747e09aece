export const IMAGES = 'images';
export const imageRecordPath = (imageId) => `${IMAGES}/${imageId}`;

export const IMAGE_FILES = 'imageFiles';
export const imageFilePath = (imageId, size) =>
  `${imageRecordPath(imageId)}/${IMAGE_FILES}/${size}`;

export const IMAGE_SWEEP_CURSOR_PATH = 'sweepCursors/abandonedImages';
