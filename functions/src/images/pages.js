import { imageLink, thumbnailLink } from '../../shared/links.js';
import { readImage } from './imageStore.js';

// An id's bytes never change. A week bounds how long a deleted picture lingers in a cache.
const CACHE_SECONDS = 7 * 24 * 60 * 60;

const imagePage = (size) => async (request, ctx) => {
  const image = await readImage(ctx, { path: imageLink(request.params.imageId), ...size });
  if (!image) return null;
  const audience = image.use === 'chat' ? 'private' : 'public';
  return {
    type: 'image/jpeg',
    headers: {
      'Cache-Control': `${audience}, max-age=${CACHE_SECONDS}, immutable`,
      'Access-Control-Allow-Origin': '*',
      'X-Robots-Tag': 'noindex',
    },
    body: image.bytes,
  };
};

const ANY_IMAGE = imageLink(':imageId');

export const pages = {
  [`GET ${ANY_IMAGE}`]: imagePage({ thumbnail: false }),
  [`GET ${thumbnailLink(ANY_IMAGE)}`]: imagePage({ thumbnail: true }),
};
