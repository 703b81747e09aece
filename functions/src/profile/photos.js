import { userPath } from '../../shared/paths/core.js';
import { deleteImage } from '../images/index.js';

export async function deleteReplacedPhoto({ params: { uid }, before, after }, ctx) {
  const path = before?.photoUrl;
  if (!path || path === after?.photoUrl) return;
  // Triggers arrive in any order, so ask the profile as it stands.
  const user = await ctx.store.get(userPath(uid));
  if (user?.photoUrl !== path) await deleteImage(ctx, { path, uploaderId: uid, use: 'profile' });
}
