import { imageDimensionsFromData } from 'image-dimensions';
import { z } from 'zod';
import { HOUR } from '../../shared/dates.js';
import { imageLink } from '../../shared/links.js';
import { imageRecordPath } from '../../shared/paths/images.js';
import { refuse } from '../../shared/refusal.js';
import { id as anyId } from '../../shared/schemas.js';
import { affiliated, command, limit, signedIn, staff } from '../platform/index.js';
import { saveImage } from './imageStore.js';

const ORGANIZATION_USES = ['logo', 'cover', 'post', 'speaker'];
const UPLOADS_PER_HOUR = 120;
const LONGEST_EDGE = 1600;
const END_OF_JPEG = Buffer.from([0xff, 0xd9]);
const UNREADABLE = "That picture can't be read. Choose another.";
const TOO_LARGE = 'That picture is too large. Choose another.';

const jpeg = (maxBytes) =>
  z
    .string(UNREADABLE)
    .max(Math.ceil(maxBytes / 3) * 4, TOO_LARGE)
    .transform((base64) => Buffer.from(base64, 'base64'))
    .transform((bytes) => ({ bytes, ...imageDimensionsFromData(bytes) }))
    .refine(({ type, bytes }) => type === 'jpeg' && bytes.includes(END_OF_JPEG), UNREADABLE)
    .refine(({ width, height }) => Math.max(width, height) <= LONGEST_EDGE, TOO_LARGE);

function mayUpload(input, ctx) {
  if (!input.orgId) return signedIn(input, ctx);
  return ORGANIZATION_USES.includes(input.use) ? staff(input, ctx) : affiliated(input, ctx);
}

async function saveNew({ id, use, orgId = null, full, thumbnail }, ctx) {
  await limit(ctx, {
    key: `upload:${ctx.uid}`,
    max: UPLOADS_PER_HOUR,
    per: HOUR,
    message: "That's a lot of pictures at once. Try again in an hour.",
  });
  return saveImage(ctx, {
    id,
    use,
    orgId,
    uploaderId: ctx.uid,
    width: full.width,
    height: full.height,
    createdAt: ctx.now,
    files: { full: full.bytes, thumbnail: thumbnail.bytes },
  });
}

export const uploadImage = command({
  input: z
    .object({
      id: anyId.min(20).max(64),
      use: z.enum(['profile', 'group', 'chat', ...ORGANIZATION_USES]),
      orgId: anyId.nullish(),
      full: jpeg(900 * 1024),
      thumbnail: jpeg(100 * 1024),
    })
    .refine(({ use, orgId }) => orgId || !ORGANIZATION_USES.includes(use), {
      path: ['orgId'],
      error: 'This picture needs an organization.',
    }),
  allow: mayUpload,
  async run(input, ctx) {
    const image = (await ctx.store.get(imageRecordPath(input.id))) ?? (await saveNew(input, ctx));
    if (image.uploaderId !== ctx.uid) {
      refuse('conflict', "That picture couldn't be saved. Choose it again.");
    }
    return { path: imageLink(input.id) };
  },
});
