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
