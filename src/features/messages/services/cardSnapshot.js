/** Omits the membership badge: in a record that the sender writes, it would be an unverified claim. */
export function buildCardSnapshot(card) {
  return {
    name: card.name,
    photoUrl: card.photoUrl,
    pronouns: card.pronouns,
    jobTitle: card.jobTitle,
    company: card.company,
    emails: card.emails,
    phones: card.phones,
    website: card.website,
    socialUrls: card.socialLinks.map((link) => link.url),
    design: card.design,
    accent: card.accent,
  };
}

/** Returns `snapshot` in the shape that the cards feature reads. */
export function restoreCard({ socialUrls, ...snapshot }) {
  return { ...snapshot, socialLinks: socialUrls.map((url) => ({ url })) };
}
