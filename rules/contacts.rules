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
