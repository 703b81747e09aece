export const APP_SCHEME = 'lapel';

/** The paths of the public host that open in the app when it is installed. */
export const CLAIMED_PREFIXES = ['/c/', '/e/', '/p/', '/j/'];

export const cardLink = (token) => `/c/${token}`;
export const eventLink = (orgId, eventId) => `/e/${orgId}/${eventId}`;
export const postLink = (orgId, postId) => `/p/${orgId}/${postId}`;
export const joinLink = (code) => `/j/${code}`;
export const imageLink = (imageId) => `/i/${imageId}`;
export const thumbnailLink = (imagePath) => `${imagePath}/thumb`;

export const appUrl = (link) => `${APP_SCHEME}:/${link}`;

/** The in-app path that a URL stands for, or null if the URL isn't Lapel's. */
export function linkIn(url, publicUrl) {
  const lowered = url.trim().toLowerCase();
  const origins = [publicUrl, `${APP_SCHEME}:/`, ''];
  const origin = origins.find((start) => lowered.startsWith(`${start}/`.toLowerCase()));
  if (origin === undefined || lowered.startsWith('//')) return null;
  return url.trim().slice(origin.length).replace(/^\/+/, '/');
}
