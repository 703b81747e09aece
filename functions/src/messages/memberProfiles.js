import { userPath } from '../../shared/paths/core.js';
import { getConversationPath } from '../../shared/paths/messages.js';
import { buildUserConversationsQuery } from '../../shared/queries/messages.js';
import { getNextCursor, hasChangedFields } from '../platform/index.js';
import { pickMemberProfile } from './conversationStore.js';

const PAGE_SIZE = 100;
const PROFILE_FIELDS = ['name', 'photoUrl', 'jobTitle', 'company', 'directoryVisible'];

/** Returns the cursor of the next page, or null after the last one. */
async function copyProfileToPage(tx, { uid, afterId }) {
  const user = await tx.get(userPath(uid));
  if (!user) return null;
  const page = await tx.find(buildUserConversationsQuery({ uid, afterId, limit: PAGE_SIZE }));
  for (const conversation of page) {
    const members = { [uid]: pickMemberProfile(user, conversation) };
    tx.merge(getConversationPath(conversation.id), { members });
  }
  return getNextCursor(page, PAGE_SIZE);
}

export async function syncMemberProfiles({ params: { uid }, before, after }, { store }) {
  // A user has no conversations before the profile is set up.
  if (!before?.name || !after) return;
  if (!hasChangedFields(before, after, PROFILE_FIELDS)) return;

  let afterId = null;
  do {
    afterId = await store.transaction((tx) => copyProfileToPage(tx, { uid, afterId }));
  } while (afterId);
}
