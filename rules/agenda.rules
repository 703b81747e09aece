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
