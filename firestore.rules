rules_version = '2';

// Written by `npm run firestore` from rules/. Whatever no rule allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // rules/_access.rules
    // Who is asking. Everything about an organization is answered from one document, the membership,
    // because a request may look up only ten.

    function signedIn() {
      return request.auth != null;
    }

    function isOwner(uid) {
      return signedIn() && request.auth.uid == uid;
    }

    function hasAccount() {
      return signedIn() && exists(/databases/$(database)/documents/accounts/$(request.auth.uid));
    }

    // Writes need a live account, so a second phone's outbox can't bring a deleted one back.
    function isLiveOwner(uid) {
      return isOwner(uid) && hasAccount();
    }

    function membershipPath(orgId) {
      return /databases/$(database)/documents/memberships/$(orgId + '_' + request.auth.uid);
    }

    function membershipIn(orgId) {
      return get(membershipPath(orgId)).data;
    }

    // Any membership that isn't cancelled, a guest's included.
    function isAffiliated(orgId) {
      return signedIn() && exists(membershipPath(orgId)) && membershipIn(orgId).status != 'cancelled';
    }

    // Pending, active, in grace or expired, and not a guest.
    function isMember(orgId) {
      return isAffiliated(orgId) && !membershipIn(orgId).guest;
    }

    // Active or in grace by the clock, whatever the stored status says.
    function inStanding(orgId) {
      return isAffiliated(orgId)
        && membershipIn(orgId).standingUntil != null
        && request.time < membershipIn(orgId).standingUntil;
    }

    // Staff powers follow the role, not the expiry date.
    function isStaff(orgId) {
      return isAffiliated(orgId) && membershipIn(orgId).role == 'staff';
    }

    function holdsTicket(orgId, eventId) {
      return isAffiliated(orgId) && eventId in membershipIn(orgId).eventIds;
    }

    // What is being written.

    function incoming() {
      return request.resource.data;
    }

    function hasOnly(fields) {
      return incoming().keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // size() counts an emoji as two, where the forms count it as one.
    function isText(value, max) {
      return value is string && (value.size() <= max || value.replace('(?s).', 'x').size() <= max);
    }

    function isFilledText(value, max) {
      return isText(value, max) && value.trim().size() > 0;
    }

    function isList(value, max) {
      return value is list && value.size() <= max;
    }

    // Rules have no loops. Only a list of one-line texts survives being joined and split again.
    function isTextList(value, maxItems, maxLength) {
      let line = '[^\\n]{1,' + string(maxLength) + '}';
      return isList(value, maxItems) && (value.size() == 0 || (
        value.join('\n').split('\n') == value && value.join('\n').matches(line + '(\\n' + line + ')*')
      ));
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,128}');
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isServerTime(value) {
      return value == request.time;
    }

    function isHttpsUrl(value) {
      return isText(value, 500) && value.matches('https://\\S+');
    }

    function isImagePath(value) {
      return value is string && value.matches('/i/[A-Za-z0-9-]{20,64}');
    }

    // rules/agenda.rules
    // A user's personal agenda. The id is derived from the session, so starring twice is one document.
    match /users/{uid}/starredSessions/{starId} {
      allow read, delete: if isOwner(uid);
      allow create, update: if isLiveOwner(uid)
        && hasOnly(['orgId', 'eventId', 'sessionId'])
        && isId(incoming().orgId)
        && isId(incoming().eventId)
        && isId(incoming().sessionId)
        && starId == incoming().eventId + '_' + incoming().sessionId;
    }

    // rules/auth.rules
    // Addresses and emailed codes have no rule: only the server reads them.
    match /accounts/{uid} {
      allow get: if isOwner(uid);
    }

    // rules/cards.rules
    // Only its owner reads a card's settings. Other people get the details that are switched on through
    // the server-written copy in their own `heldCards`.
    match /cardSettings/{uid} {
      function isEntryAt(entries, index, maxLength) {
        return index >= entries.size() || (
          entries[index].keys().hasOnly(['value', 'isShown'])
          && isFilledText(entries[index].value, maxLength)
          && entries[index].isShown is bool
        );
      }

      function isEntryList(entries, maxLength) {
        return isList(entries, 3) && isEntryAt(entries, 0, maxLength)
          && isEntryAt(entries, 1, maxLength) && isEntryAt(entries, 2, maxLength);
      }

      function hasValidDesign(settings) {
        return settings.get('design', 'orbit') in ['orbit', 'mosaic', 'halo', 'paper', 'tailor', 'tide']
          && settings.get('accent', '#000000').matches('#[0-9A-F]{6}')
          && (settings.get('badgeOrgId', null) == null || isId(settings.badgeOrgId));
      }

      function hasValidDetails(settings) {
        return isText(settings.get('pronouns', ''), 30)
          && isEntryList(settings.get('emails', []), 254)
          && isEntryList(settings.get('phones', []), 60)
          && (settings.get('website', '') == '' || isHttpsUrl(settings.website));
      }

      function hasValidSwitches(settings) {
        return isList(settings.get('hiddenFields', []), 6)
          && settings.get('hiddenFields', [])
            .hasOnly(['photoUrl', 'pronouns', 'jobTitle', 'company', 'headline', 'website'])
          && isTextList(settings.get('hiddenLinks', []), 6, 500)
          && settings.get('acceptsReplies', true) is bool;
      }

      allow get: if isOwner(uid);
      allow create, update: if isLiveOwner(uid)
        && hasOnly(['design', 'accent', 'badgeOrgId', 'pronouns', 'emails', 'phones', 'website',
          'hiddenFields', 'hiddenLinks', 'acceptsReplies'])
        && hasValidDesign(incoming()) && hasValidDetails(incoming()) && hasValidSwitches(incoming());
    }

    match /cardLinks/{uid} {
      allow get: if isOwner(uid);

      match /cardHolders/{holderId} {
        allow read: if isOwner(uid);
      }

      match /cardReplies/{replyId} {
        allow read, delete: if isOwner(uid);
      }
    }

    match /users/{uid}/heldCards/{ownerId} {
      allow read: if isOwner(uid);
    }

    // rules/contact-files.rules
    // The duplicate groups that their owner marked as different people.
    match /users/{uid}/settings/duplicates {
      allow get: if isOwner(uid);
      allow create, update: if isLiveOwner(uid)
        && hasOnly(['dismissedIds'])
        && isTextList(incoming().dismissedIds, 10000, 24);
    }

    // rules/contacts.rules
    // Only the owner reads or writes contacts and notes. They sync by `updatedAt`, so a deletion is a
    // tombstone with no content.

    function isSyncedWrite(uid, id) {
      return isLiveOwner(uid) && isId(id) && isServerTime(incoming().updatedAt);
    }

    function isBareTombstone() {
      return hasOnly(['deleted', 'updatedAt']) && incoming().get('deleted', false) == true;
    }

    match /users/{uid}/connections/{contactId} {
      function isUnset(field) {
        return incoming().get(field, null) == null;
      }

      // An edit merged into a tombstone leaves only `knownAs` and the edited fields.
      function isPerson(contact) {
        return isFilledText(contact.get('name', contact.get('knownAs', '')), 80)
          && isText(contact.get('knownAs', ''), 80)
          && isText(contact.get('jobTitle', ''), 160)
          && isText(contact.get('company', ''), 160)
          && (isUnset('photoUrl') || isImagePath(contact.photoUrl))
          && isTextList(contact.get('emails', []), 20, 254)
          && isTextList(contact.get('phones', []), 20, 60)
          && isTextList(contact.get('urls', []), 20, 500);
      }

      // Two devices may each add the 30 tags that the app allows.
      function isRelationship(contact) {
        return isTextList(contact.get('tags', []), 60, 40)
          && contact.get('stage', 'new') in ['new', 'followUp', 'engaged', 'closed']
          && contact.get('favorite', false) is bool
          && isText(contact.get('metAt', ''), 160)
          && (isUnset('metAtEventId') || isId(contact.metAtEventId))
          && (isUnset('metOn') || isDate(contact.metOn))
          && (isUnset('cardSeenAt') || contact.cardSeenAt is int);
      }

      function isFollowUp(contact) {
        return (isUnset('followUpAt') || isDate(contact.followUpAt))
          && (isUnset('followedUpOn') || isDate(contact.followedUpOn))
          && (isUnset('remindAt') || contact.remindAt is timestamp)
          && (isUnset('keepInTouchDays') || (contact.keepInTouchDays is int
            && contact.keepInTouchDays >= 1 && contact.keepInTouchDays <= 366));
      }

      function isConnection(contact) {
        return hasOnly(['ownerId', 'contactUserId', 'name', 'knownAs', 'jobTitle', 'company', 'photoUrl',
            'emails', 'phones', 'urls', 'tags', 'stage', 'favorite', 'followUpAt', 'followedUpOn',
            'keepInTouchDays', 'remindAt', 'metAt', 'metAtEventId', 'metOn', 'cardSeenAt', 'createdAt',
            'updatedAt'])
          && contact.get('ownerId', uid) == uid
          && contact.get('contactUserId', null) in [null, contactId]
          && contact.get('createdAt', request.time) is timestamp
          && isPerson(contact) && isRelationship(contact) && isFollowUp(contact);
      }

      allow read: if isOwner(uid);
      allow create, update: if isSyncedWrite(uid, contactId)
        && (isBareTombstone() || isConnection(incoming()));
    }

    match /users/{uid}/notes/{noteId} {
      function isNote(note) {
        return hasOnly(['contactId', 'contactName', 'kind', 'text', 'notedAt', 'originId', 'updatedAt'])
          && isId(note.contactId)
          && isFilledText(note.contactName, 80)
          && note.kind in ['note', 'call', 'meeting']
          && isFilledText(note.text, 2000)
          && note.notedAt is timestamp
          && isId(note.get('originId', noteId));
      }

      allow read: if isOwner(uid);
      allow create, update: if isSyncedWrite(uid, noteId) && (isBareTombstone() || isNote(incoming()));
    }

    // rules/directory.rules
    // directorySearch has no rule: only the server reads the prefix maps.
    match /organizations/{orgId}/directory/{uid} {
      allow list: if inStanding(orgId);
    }

    // rules/events.rules
    // Drafts are for staff. Guests see only open events and those they hold a ticket for.
    function seesEvent(orgId, eventId, event) {
      return isStaff(orgId) || (
        isAffiliated(orgId)
        && event.status in ['published', 'cancelled', 'ended']
        && (isMember(orgId) || event.openToGuests == true || holdsTicket(orgId, eventId))
      );
    }

    match /organizations/{orgId}/events/{eventId} {
      function parentEvent() {
        return get(/databases/$(database)/documents/organizations/$(orgId)/events/$(eventId)).data;
      }

      allow read: if seesEvent(orgId, eventId, resource.data);

      match /{part}/{partId} {
        allow read: if part in ['ticketTypes', 'sessions', 'speakers']
          && seesEvent(orgId, eventId, parentEvent());
      }
    }

    // rules/messages.rules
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

    // rules/moderation.rules
    // The reporter writes a report once. The server then adds `orgId` and its copy of the message, which
    // is all that staff can read of a direct or group chat.
    match /reports/{reportId} {
      function getReportedMessage(report) {
        return get(/databases/$(database)/documents/conversations/$(report.conversationId)/messages/$(report.messageId)).data;
      }

      // A block must not stop a report, or a sender could prevent one by blocking the recipient.
      function canReportIn(conversationId) {
        return isDirectChatMember(conversationId.split('_')) || canReadMessages(conversationId);
      }

      function isNewReport(report) {
        return hasOnly(['reporterId', 'conversationId', 'messageId', 'reason', 'details', 'createdAt'])
          && isLiveOwner(report.reporterId)
          && isId(report.messageId)
          && reportId == [report.conversationId, report.messageId, report.reporterId].join('_')
          && report.reason in ['spam', 'harassment', 'scam', 'inappropriate', 'other']
          && isText(report.details, 500)
          && isServerTime(report.createdAt)
          && canReportIn(report.conversationId)
          && getReportedMessage(report).senderId != report.reporterId;
      }

      allow get: if isOwner(resource.data.reporterId);
      // The sender reads no part of a report: in a direct chat, its existence identifies the reporter.
      allow read: if isStaff(resource.data.orgId) && resource.data.message.senderId != request.auth.uid;
      allow create: if isNewReport(incoming());
    }

    match /{conversationPath=**}/mutedSenders/{uid} {
      allow list: if isStaff(resource.data.orgId);
    }

    // rules/news.rules
    // Must match canReadPost in functions/shared/news/audience.js.
    function isInAudience(orgId, audience) {
      let parts = audience.split(':');
      return (audience == 'everyone' && isMember(orgId))
        || (audience == 'members' && inStanding(orgId))
        || (parts[0] == 'tier' && inStanding(orgId) && membershipIn(orgId).tierId == parts[1])
        || (parts[0] == 'event' && holdsTicket(orgId, parts[1]));
    }

    match /organizations/{orgId}/posts/{postId} {
      allow read: if isStaff(orgId)
        || (resource.data.status == 'published' && isInAudience(orgId, resource.data.audience));
    }

    match /organizations/{orgId}/postDeliveries/{postId} {
      allow get: if isStaff(orgId);

      match /mailRecipients/{uid} {
        allow list: if isStaff(orgId) && resource.data.status == 'failed';
      }
    }

    // The list limits are twice the app's, because two offline devices may both append.
    match /users/{uid}/readerStates/{orgId} {
      allow get: if isOwner(uid);
      allow create, update: if isLiveOwner(uid)
        && isId(orgId)
        && hasOnly(['readIds', 'readCursors', 'savedIds'])
        && isTextList(incoming().get('readIds', []), 1000, 128)
        && isTextList(incoming().get('readCursors', []), 100, 16)
        && isTextList(incoming().get('savedIds', []), 400, 128);
    }

    // One document per reader and post. The server counts them; no client reads them.
    match /users/{uid}/postReads/{readId} {
      allow create, update: if isLiveOwner(uid)
        && hasOnly(['orgId', 'postId'])
        && isId(incoming().orgId)
        && isId(incoming().postId)
        && readId == incoming().orgId + '_' + incoming().postId;
    }

    // rules/notifications.rules
    // The server writes notifications. What has been read, and what is wanted, is the owner's to say.

    match /users/{uid}/notifications/{notificationId} {
      allow read: if isOwner(uid);
    }

    match /users/{uid}/notificationReads/{markerId} {
      allow read: if isOwner(uid);
      allow create, update: if isLiveOwner(uid)
        && isId(markerId)
        && hasOnly(['readThrough', 'everyTopic', 'expiresAt'])
        && incoming().readThrough is int
        && incoming().everyTopic is bool
        && incoming().expiresAt is timestamp;
    }

    match /users/{uid}/settings/preferences {
      function isKindList(value) {
        let kinds = ['message', 'card', 'followUp', 'post', 'event', 'ticket', 'membership', 'staff'];
        return isList(value, kinds.size()) && value.hasOnly(kinds);
      }

      function isZoneName(value) {
        return isText(value, 64) && value.matches('[A-Za-z][A-Za-z0-9_+/-]*');
      }

      allow get: if isOwner(uid);
      allow create, update: if isLiveOwner(uid)
        && hasOnly(['timezone', 'mutedKinds'])
        && isZoneName(incoming().get('timezone', 'UTC'))
        && isKindList(incoming().get('mutedKinds', []));
    }

    // rules/organizations.rules
    match /organizations/{orgId} {
      allow get: if isAffiliated(orgId);
    }

    match /organizations/{orgId}/tiers/{tierId} {
      allow read: if isAffiliated(orgId);
    }

    match /organizations/{orgId}/private/invite {
      allow get: if isStaff(orgId);
    }

    // The id is orgId_uid, so people can also learn that they have no membership.
    match /memberships/{membershipId} {
      allow get: if isOwner(membershipId.split('_')[1]) || isStaff(membershipId.split('_')[0]);
      allow list: if isOwner(resource.data.userId) || isStaff(resource.data.orgId);
    }

    // rules/payments.rules
    // A payment holds the payer's sign-in address, so staff read payments only through commands.
    match /payments/{paymentId} {
      allow read: if isOwner(resource.data.userId);
    }

    // rules/privacy.rules
    match /users/{uid}/blocks/{otherUid} {
      allow read, delete: if isOwner(uid);
      allow create, update: if isLiveOwner(uid)
        && isId(otherUid)
        && otherUid != uid
        && hasOnly(['name', 'createdAt'])
        && isText(incoming().name, 80)
        && isServerTime(incoming().createdAt);
    }

    // rules/profile.rules
    function isSocialLinkAt(links, index) {
      return index >= links.size() || (
        links[index].keys().hasOnly(['kind', 'url'])
        && links[index].kind in ['linkedin', 'x', 'instagram', 'facebook', 'youtube', 'github', 'website']
        && isHttpsUrl(links[index].url)
      );
    }

    function isSocialLinks(links) {
      return isList(links, 6)
        && isSocialLinkAt(links, 0) && isSocialLinkAt(links, 1) && isSocialLinkAt(links, 2)
        && isSocialLinkAt(links, 3) && isSocialLinkAt(links, 4) && isSocialLinkAt(links, 5);
    }

    function isProfileEdit(user, changed) {
      return isFilledText(user.name, 80)
        && isText(user.jobTitle, 80)
        && isText(user.company, 80)
        && isText(user.headline, 120)
        && isText(user.bio, 1000)
        && isText(user.locale, 100)
        && (user.photoUrl == null || isImagePath(user.photoUrl))
        && isTextList(user.interests, 10, 40)
        && (user.interests.size() > 0 || !('interests' in changed))
        && isSocialLinks(user.socialLinks)
        && user.directoryVisible is bool;
    }

    // Other people see a profile only through copies that the server makes.
    match /users/{uid} {
      allow get: if isOwner(uid);
      allow update: if isLiveOwner(uid)
        && changesOnly(['name', 'jobTitle', 'company', 'headline', 'bio', 'locale', 'photoUrl',
          'interests', 'socialLinks', 'directoryVisible'])
        && isProfileEdit(incoming(), incoming().diff(resource.data).affectedKeys());
    }

    // rules/roster.rules
    // rosterSearch has no rule: only the server reads the prefix maps.
    match /organizations/{orgId}/rosterLog/{changeId} {
      allow read: if isStaff(orgId);
    }

    // rules/tickets.rules
    // A registration holds its QR tokens, so not even staff read it.
    match /registrations/{registrationId} {
      allow read: if isOwner(resource.data.userId);
    }

    // The guest list. A seat record holds only the hash of its token.
    match /organizations/{orgId}/events/{eventId}/seats/{seatId} {
      allow read: if isStaff(orgId);
    }
  }
}
