import { canEnterRoom, getPeerId, parseConversationId } from '@lapel/functions/shared/messages';
import { getConversationPath, getMutedSenderPath } from '@lapel/functions/shared/paths/messages';
import { isRefusal, useCommandQuery, useDocument, useNow, useUid } from '../../../data';
import { useActiveOrg, useMemberships } from '../../organizations';
import { useHiddenIds } from '../../privacy';
import { getConversationIdentity } from '../services/conversationList';
import {
  BLOCKED,
  getDirectChatRestriction,
  getMembershipRestriction,
  getRoomRestriction,
  MEMBERSHIP_REQUIRED,
  NOT_IN_GROUP,
  NOT_REGISTERED,
} from '../services/restrictions';

const FALLBACK_NAMES = { direct: 'Chat', group: 'Group', eventRoom: 'Event room' };

/**
 * Returns a conversation's `record`, its `identity` and the user's `restriction` in it, if any.
 * `peerProfile` (`{ name, photoUrl }`) identifies a direct chat that has no record yet.
 */
export function useConversation(conversationId, peerProfile) {
  const uid = useUid();
  const now = useNow();
  const memberships = useMemberships().data;
  const isMembershipExpired = useActiveOrg().status === 'expired';
  const { kind, orgId, eventId } = parseConversationId(conversationId);
  const peerId = getPeerId(conversationId, uid);
  const isPeerHidden = useHiddenIds().has(peerId);

  const isRoom = kind === 'eventRoom';
  const roomMembership = memberships?.find((membership) => membership.orgId === orgId);
  const isRoomMember = isRoom && canEnterRoom(roomMembership, eventId);

  const query = useDocument(!isRoom || isRoomMember ? getConversationPath(conversationId) : null);
  const mutedSender = useDocument(isRoomMember ? getMutedSenderPath(conversationId, uid) : null);
  const openChatQuery = useCommandQuery(
    'openDirectChat',
    peerId && !isPeerHidden ? { userId: peerId } : null,
  );
  const conversation = query.data;

  function getRestriction() {
    if (kind === 'group') {
      if (!isRefusal(query.error)) {
        return getMembershipRestriction({ conversation, memberships, now });
      }
      return isMembershipExpired ? MEMBERSHIP_REQUIRED : NOT_IN_GROUP;
    }
    if (isRoom) {
      if (memberships && !isRoomMember) return NOT_REGISTERED;
      return getRoomRestriction({ conversation, isMutedByStaff: Boolean(mutedSender.data), now });
    }
    if (isPeerHidden || isRefusal(query.error)) return BLOCKED;
    const refusal = isRefusal(openChatQuery.error) ? openChatQuery.error : null;
    return getDirectChatRestriction({ conversation, memberships, refusal, now });
  }

  const restriction = getRestriction();
  const fallbackIdentity = {
    kind,
    id: peerId ?? eventId ?? conversationId,
    name: peerProfile?.name ?? FALLBACK_NAMES[kind],
    photoUrl: peerProfile?.photoUrl,
  };
  return {
    id: conversationId,
    kind,
    record: conversation,
    identity: conversation ? getConversationIdentity(conversation, uid) : fallbackIdentity,
    restriction,
    canRead: !restriction || Boolean(restriction.canRead),
    canPost: !restriction,
  };
}
