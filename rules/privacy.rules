match /users/{uid}/blocks/{otherUid} {
  allow read, delete: if isOwner(uid);
  allow create, update: if isLiveOwner(uid)
    && isId(otherUid)
    && otherUid != uid
    && hasOnly(['name', 'createdAt'])
    && isText(incoming().name, 80)
    && isServerTime(incoming().createdAt);
}
