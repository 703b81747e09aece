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
