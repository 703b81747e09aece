import { isDeepStrictEqual } from 'node:util';
import { userPath } from '../../shared/paths/core.js';
import { getConversationPath } from '../../shared/paths/messages.js';
import { buildUserConversationsQuery } from '../../shared/queries/messages.js';
import { getNextCursor } from '../platform/index.js';
import { pickMemberProfile } from './conversationStore.js';

const PAGE_SIZE = 100;

/** Returns the cursor of the next page, or null after the last one. */
async function copyProfileToPage(tx, { uid, afterId }) {
  const user = await tx.get(userPath(uid));
  if (!user) return null;
  const page = await tx.find(buildUserConversationsQuery({ uid, afterId, limit: PAGE_SIZE }));
  for (const conversation of page) {
    tx.merge(getConversationPath(conversation.id), { members: { [uid]: pickMemberProfile(user) } });
  }
  return getNextCursor(page, PAGE_SIZE);
}

export async function syncMemberProfiles({ params: { uid }, before, after }, { store }) {
  // A user has no conversations before the profile is set up.
  if (!before?.name || !after) return;
  if (isDeepStrictEqual(pickMemberProfile(before), pickMemberProfile(after))) return;

  let afterId = null;
  do {
    afterId = await store.transaction((tx) => copyProfileToPage(tx, { uid, afterId }));
  } while (afterId);
}
