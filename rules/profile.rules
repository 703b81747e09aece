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
