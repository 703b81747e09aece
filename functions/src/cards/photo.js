import { z } from 'zod';
import { refuse } from '../../shared/refusal.js';
import { imagePath } from '../../shared/schemas.js';
import { readImage } from '../images/index.js';
import { command, signedIn } from '../platform/index.js';

/** Returns the thumbnail of `photoUrl` as base64, or null unless `ownerId` uploaded it. */
export async function readCardPhoto(ctx, { ownerId, photoUrl }) {
  const image = await readImage(ctx, { path: photoUrl, thumbnail: true });
  return image?.uploaderId === ownerId ? image.bytes.toString('base64') : null;
}

/** The phone mirrors the result, so a .vcf file shared offline still has its photo. */
export const getCardPhoto = command({
  input: z.object({ photoUrl: imagePath }),
  allow: signedIn,
  async run({ photoUrl }, ctx) {
    const base64 = await readCardPhoto(ctx, { ownerId: ctx.uid, photoUrl });
    if (!base64) refuse('notFound', 'That photo is no longer available.');
    return { base64 };
  },
});
