import { imageLink } from '../../shared/links.js';
import { imageFilePath, imageRecordPath } from '../../shared/paths/images.js';
import { imagePath } from '../../shared/schemas.js';
import { randomToken } from '../platform/index.js';

// The one module that knows where an image's bytes live.

const SIZES = ['full', 'thumbnail'];

const idIn = (path) => (imagePath.safeParse(path).success ? path.split('/').at(-1) : null);

/** Saves an image unless its id is taken, and gives the record that then holds the id. */
export const saveImage = ({ store }, { id, files, ...record }) =>
  store.transaction(async (tx) => {
    const earlier = await tx.get(imageRecordPath(id));
    if (earlier) return earlier;
    tx.set(imageRecordPath(id), record);
    for (const size of SIZES) tx.set(imageFilePath(id, size), { bytes: files[size] });
    return record;
  });

/** The id stays taken, so that an old link can never show someone else's picture. */
export function removeImage(writer, id) {
  writer.set(imageRecordPath(id), { deleted: true });
  for (const size of SIZES) writer.remove(imageFilePath(id, size));
}

/** The image's record with its JPEG `bytes`, or null. */
export async function readImage({ store }, { path, thumbnail = false }) {
  const id = idIn(path);
  if (!id) return null;
  const filePath = imageFilePath(id, thumbnail ? 'thumbnail' : 'full');
  const [record, file] = await store.getAll([imageRecordPath(id), filePath]);
  return file && { ...record, bytes: file.bytes };
}

/** Anyone can write any path into their own records, so a path alone proves nothing. */
export async function ownsImage({ store }, { path, uploaderId, orgId, use }) {
  if (!uploaderId && !orgId) throw new TypeError("Name the image's uploader or organization.");
  const image = idIn(path) && (await store.get(imageRecordPath(idIn(path))));
  return (
    Boolean(image) &&
    image.use === use &&
    (!uploaderId || image.uploaderId === uploaderId) &&
    (!orgId || image.orgId === orgId)
  );
}

/** Deletes an image only if it has that owner and use, and says whether it did. */
export async function deleteImage(ctx, claim) {
  if (!(await ownsImage(ctx, claim))) return false;
  await ctx.store.batch((writer) => removeImage(writer, idIn(claim.path)));
  return true;
}

/** Copies the image at `path` to a new id that `orgId` owns. Returns its path, or null if it is gone. */
export async function copyImage(ctx, { path, use, orgId }) {
  const [full, thumbnail] = await Promise.all([
    readImage(ctx, { path }),
    readImage(ctx, { path, thumbnail: true }),
  ]);
  if (!full || !thumbnail) return null;
  const id = randomToken();
  await saveImage(ctx, {
    id,
    use,
    orgId,
    uploaderId: null,
    width: full.width,
    height: full.height,
    createdAt: ctx.now,
    files: { full: full.bytes, thumbnail: thumbnail.bytes },
  });
  return imageLink(id);
}
