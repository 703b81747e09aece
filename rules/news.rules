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
