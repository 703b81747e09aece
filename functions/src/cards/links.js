import { z } from 'zod';
import { CARD_TOKEN_LENGTH, cardToken } from '../../shared/cards/links.js';
import { getCardLinkPath } from '../../shared/paths/cards.js';
import { accountPath } from '../../shared/paths/core.js';
import { command, randomToken, signedIn } from '../platform/index.js';

export function writeNewToken(writer, uid, now) {
  writer.set(getCardLinkPath(uid), { token: randomToken(CARD_TOKEN_LENGTH), createdAt: now });
}

/** Runs at profile setup, so the phone has mirrored the token before it is needed offline. */
export async function createCardLink({ params: { uid }, before, after }, { store, now }) {
  if (before?.name || !after?.name) return;
  await store.transaction(async (tx) => {
    const [account, link] = await tx.getAll([accountPath(uid), getCardLinkPath(uid)]);
    if (account && !link) writeNewToken(tx, uid, now);
  });
}

/** Takes the `token` to replace, so that a retry doesn't reset the link twice. */
export const resetCardLink = command({
  input: z.object({ token: cardToken }),
  allow: signedIn,
  run: ({ token }, { store, uid, now }) =>
    store.transaction(async (tx) => {
      const link = await tx.get(getCardLinkPath(uid));
      if (link?.token === token) writeNewToken(tx, uid, now);
    }),
});
