import { refuse } from '@lapel/functions/shared/refusal';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { centreSquare, fitWithin } from './photoGeometry';
import { pickPicture, refuseUnreadable } from './pickPicture';

const FULL = { edge: 1600, maxBytes: 900_000 };
const THUMBNAIL = { edge: 400, maxBytes: 60_000 };
const QUALITIES = [0.8, 0.6, 0.4, 0.2, 0.1];

/** Native bitmaps are large and invisible to the garbage collector, so each is freed at once. */
async function withBitmap(context, work) {
  const bitmap = await context.renderAsync().catch(refuseUnreadable);
  try {
    return await work(bitmap);
  } finally {
    bitmap.release();
    context.release();
  }
}

async function compressToFit(bitmap, maxBytes) {
  for (const compress of QUALITIES) {
    const jpeg = await bitmap.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if ((jpeg.base64.length * 3) / 4 <= maxBytes) return jpeg;
  }
  return refuse('tooLarge', "That photo couldn't be made small enough. Choose another one.");
}

function renderJpeg(original, { square, edge, maxBytes }) {
  const context = ImageManipulator.manipulate(original);
  const frame = square ? centreSquare(original) : original;
  if (square) context.crop(frame);
  context.resize(fitWithin(frame, edge));
  return withBitmap(context, (bitmap) => compressToFit(bitmap, maxBytes));
}

export const photos = {
  /** `{ full, thumbnail, width, height }` with both as base64 JPEG, or null if none was chosen. */
  async pick({ source, square }) {
    const uri = await pickPicture({ source, square });
    if (!uri) return null;
    return withBitmap(ImageManipulator.manipulate(uri), async (original) => {
      const { base64: full, width, height } = await renderJpeg(original, { ...FULL, square });
      const { base64: thumbnail } = await renderJpeg(original, { ...THUMBNAIL, square });
      return { full, thumbnail, width, height };
    });
  },
};
