import { isDeepStrictEqual } from 'node:util';
import { getRoomCloseTime, getRoomId } from '../../shared/messages/index.js';
import { eventPath } from '../../shared/paths/core.js';
import { getConversationPath } from '../../shared/paths/messages.js';
import { buildConversation } from './conversationStore.js';

/** Returns null when `event` is missing or a draft, which has no room. */
function pickRoomFields(event) {
  if (!event || event.status === 'draft') return null;
  return { name: event.title, photoUrl: event.coverUrl ?? null, closesAt: getRoomCloseTime(event) };
}

/**
 * Creates an event's room on publication and keeps its copy of the event current. A room lists no
 * members: the rules admit by `membership.eventIds`, so a registration writes nothing here.
 */
export async function syncEventRoom({ params: { orgId, eventId }, before, after }, { store, now }) {
  if (isDeepStrictEqual(pickRoomFields(before), pickRoomFields(after))) return;

  const path = getConversationPath(getRoomId({ orgId, eventId }));
  await store.transaction(async (tx) => {
    const [event, room] = await tx.getAll([eventPath(orgId, eventId), path]);
    const fields = pickRoomFields(event);
    if (!fields) return;
    if (room) tx.update(path, fields);
    else tx.set(path, buildConversation({ kind: 'eventRoom', orgId, eventId, ...fields }, now));
  });
}
