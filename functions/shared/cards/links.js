import { z } from 'zod';
import { cardLink } from '../links.js';
import { id, personName } from '../schemas.js';

/** 22 letters and digits: 130 bits. */
export const CARD_TOKEN_LENGTH = 22;

export const cardToken = z.string().regex(/^[A-Za-z0-9]{22}$/, 'This card link is incomplete.');

export const HOLDERS_LINK = '/card/holders';

// These two paths are outside CLAIMED_PREFIXES, so a phone with Lapel opens them in its browser.
export const getVCardLink = (token) => `/v/${token}`;
export const getBrowserLink = (token) => `/w/${token}`;

// Bounds the QR code's density: one CJK character takes nine characters once percent-encoded.
const MAX_ENCODED_NAME_LENGTH = 150;

const encodeFragment = (params) => new URLSearchParams(params).toString();

function shortenName(name) {
  const characters = [...name];
  while (encodeFragment({ n: characters.join('') }).length > MAX_ENCODED_NAME_LENGTH) {
    characters.pop();
  }
  return characters.join('');
}

/** The fragment lets an offline scanner show the owner; browsers never send it to a server. */
export function buildExchangeUrl({ publicUrl, token, ownerId, name }) {
  return `${publicUrl}${cardLink(token)}#${encodeFragment({ u: ownerId, n: shortenName(name) })}`;
}

const fragmentSchema = z.object({ ownerId: id, name: personName });

/** Returns `{ ownerId, name }` from a fragment's parameters, or null if either is malformed. */
export const parseLinkOwner = ({ u: ownerId, n: name }) =>
  fragmentSchema.safeParse({ ownerId, name }).data ?? null;

/**
 * Parses an in-app path into `{ token, ownerId, name }`. Returns only `token` when the fragment is
 * missing or malformed, and null when `link` is not a card link.
 */
export function parseCardLink(link) {
  const match = link.match(/^\/[cw]\/([^/?#]+)\/?(?:\?[^#]*)?(?:#(.*))?$/);
  if (!match || !cardToken.safeParse(match[1]).success) return null;
  const [, token, fragment = ''] = match;
  const params = new URLSearchParams(fragment);
  return { token, ...parseLinkOwner({ u: params.get('u'), n: params.get('n') }) };
}
