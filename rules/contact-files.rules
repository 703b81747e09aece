// The duplicate groups that their owner marked as different people.
match /users/{uid}/settings/duplicates {
  allow get: if isOwner(uid);
  allow create, update: if isLiveOwner(uid)
    && hasOnly(['dismissedIds'])
    && isTextList(incoming().dismissedIds, 10000, 24);
}
