import { getConversationPath } from '@lapel/functions/shared/paths/messages';
import { isRefusal, useDocument } from '../../../data';

/** A read result whose `data` is null when `conversationId` is not one of the user's groups. */
export function useGroup(conversationId) {
  const query = useDocument(getConversationPath(conversationId));
  const isOtherKind = Boolean(query.data) && query.data.kind !== 'group';
  return isRefusal(query.error) || isOtherKind ? { ...query, data: null, error: null } : query;
}
