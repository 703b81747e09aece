// The server writes conversations, and a sender writes their own messages. A conversation's id is
// direct_{uid}_{uid}, room_{orgId}_{eventId}, or a group's random id.

function canChat(orgId) {
  return inStanding(orgId) || isStaff(orgId);
}

function canEnterRoom(orgId, eventId) {
  return isStaff(orgId) || holdsTicket(orgId, eventId);
}

function getConversation(conversationId) {
  return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
}

function isDirectChatMember(idParts) {
  return signedIn() && idParts[0] == 'direct' && request.auth.uid in [idParts[1], idParts[2]];
}

function isRoomMember(idParts) {
  return idParts[0] == 'room' && canEnterRoom(idParts[1], idParts[2]);
}

function isGroupMember(conversation) {
  return signedIn() && conversation.kind == 'group'
    && request.auth.uid in conversation.memberIds && canChat(conversation.orgId);
}

function isBlockedPair(uid, otherUid) {
  return exists(/databases/$(database)/documents/users/$(uid)/blocks/$(otherUid))
    || exists(/databases/$(database)/documents/users/$(otherUid)/blocks/$(uid));
}

// A thread starts listening before the server has created its direct chat.
function canReadDirectChat(conversationId) {
  let idParts = conversationId.split('_');
  return isDirectChatMember(idParts) && !isBlockedPair(idParts[1], idParts[2]) && (
    !exists(/databases/$(database)/documents/conversations/$(conversationId))
    || canChat(getConversation(conversationId).orgId)
  );
}

function canReadMessages(conversationId) {
  return canReadDirectChat(conversationId)
    || isRoomMember(conversationId.split('_'))
    || isGroupMember(getConversation(conversationId));
}

match /conversations/{conversationId} {
  allow get: if isDirectChatMember(conversationId.split('_'))
    || isRoomMember(conversationId.split('_'))
    || isGroupMember(resource.data);
  allow list: if signedIn() && (
    (resource.data.kind == 'direct' && request.auth.uid in resource.data.memberIds)
    || (resource.data.kind == 'eventRoom'
      && (isStaff(resource.data.orgId) || holdsTicket(resource.data.orgId, resource.data.eventId)))
    || isGroupMember(resource.data)
  );

  match /mutedSenders/{uid} {
    allow read: if isOwner(uid) || isStaff(getConversation(conversationId).orgId);
  }

  match /messages/{messageId} {
    function canPeerChat(conversation) {
      let peerId = conversation.memberIds.removeAll([request.auth.uid])[0];
      let membership = get(/databases/$(database)/documents/memberships/$(conversation.orgId + '_' + peerId)).data;
      return membership.status != 'cancelled' && (membership.role == 'staff'
        || (membership.standingUntil != null && request.time < membership.standingUntil));
    }

    function canPostInRoom(conversation) {
      return request.time < conversation.closesAt
        && !exists(/databases/$(database)/documents/conversations/$(conversationId)/mutedSenders/$(request.auth.uid));
    }

    function canPost() {
      let conversation = getConversation(conversationId);
      return canReadMessages(conversationId) && (
        conversation.kind == 'group'
        || (conversation.kind == 'direct' && canPeerChat(conversation))
        || (conversation.kind == 'eventRoom' && canPostInRoom(conversation))
      );
    }

    function isCardSnapshot(card) {
      return card.keys().hasOnly(['name', 'photoUrl', 'pronouns', 'jobTitle', 'company', 'emails',
          'phones', 'website', 'socialUrls', 'design', 'accent'])
        && card.name == incoming().senderName
        && (card.photoUrl == null || isImagePath(card.photoUrl))
        && isText(card.pronouns, 30) && isText(card.jobTitle, 80) && isText(card.company, 80)
        && isTextList(card.emails, 3, 254) && isTextList(card.phones, 3, 60)
        && (card.website == '' || isHttpsUrl(card.website))
        && isTextList(card.socialUrls, 6, 500)
        && card.socialUrls.join('\n').matches('(https://\\S+(\\nhttps://\\S+)*)?')
        && card.design.matches('[a-z]{1,20}') && card.accent.matches('#[0-9A-F]{6}');
    }

    function hasContent(message) {
      return isText(message.text, 4000)
        && (message.text.trim().size() > 0 || message.imageUrl != null || message.card != null);
    }

    function hasValidImage(message) {
      return message.imageUrl == null
        ? message.imageAspectRatio == null
        : isImagePath(message.imageUrl) && message.imageAspectRatio > 0;
    }

    function hasValidSender(message) {
      return isLiveOwner(message.senderId)
        && message.senderName == get(/databases/$(database)/documents/users/$(message.senderId)).data.name
        && (message.senderPhotoUrl == null || isImagePath(message.senderPhotoUrl));
    }

    function isNewMessage(message) {
      return hasOnly(['conversationId', 'senderId', 'senderName', 'senderPhotoUrl', 'text', 'imageUrl',
          'imageAspectRatio', 'card', 'replyToId', 'quote', 'sentAt', 'editedAt', 'deleted'])
        && message.conversationId == conversationId
        && hasValidSender(message) && hasContent(message) && hasValidImage(message)
        && (message.card == null || isCardSnapshot(message.card))
        && (message.replyToId == null || isId(message.replyToId))
        && isServerTime(message.sentAt)
        && message.quote == null && message.editedAt == null && message.deleted == false;
    }

    function isEdit(message) {
      return !resource.data.deleted && changesOnly(['text', 'editedAt'])
        && hasContent(message) && isServerTime(message.editedAt);
    }

    function isDeletion(message) {
      return changesOnly(['deleted', 'text', 'imageUrl', 'imageAspectRatio', 'card', 'replyToId', 'quote'])
        && message.deleted == true && message.text == ''
        && message.imageUrl == null && message.imageAspectRatio == null && message.card == null
        && message.replyToId == null && message.quote == null;
    }

    // The sender can always `get`: after a lost acknowledgement, the outbox checks whether it exists.
    allow get: if isOwner(resource.data.senderId);
    allow read: if canReadMessages(conversationId);
    allow create: if isId(messageId) && isNewMessage(incoming()) && canPost();
    allow update: if isLiveOwner(resource.data.senderId)
      && (isDeletion(incoming()) || (isEdit(incoming()) && canPost()));
  }
}

match /users/{uid}/conversationStates/{conversationId} {
  function isConversationState(state) {
    return isLiveOwner(uid)
      && hasOnly(['readThrough', 'muted', 'activeAt', 'updatedAt'])
      && state.get('readThrough', 0) is int
      && state.get('muted', false) is bool
      && (state.get('activeAt', null) == null || state.activeAt <= request.time)
      && isServerTime(state.updatedAt);
  }

  allow read: if isOwner(uid);
  allow create: if isConversationState(incoming());
  // A marker that a second phone queued earlier must not make read messages unread.
  allow update: if isConversationState(incoming())
    && incoming().get('readThrough', 0) >= resource.data.get('readThrough', 0);
}
