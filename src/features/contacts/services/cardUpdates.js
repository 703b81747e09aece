const FIELD_LABELS = {
  name: 'name',
  pronouns: 'pronouns',
  photoUrl: 'photo',
  jobTitle: 'job title',
  company: 'company',
  headline: 'headline',
  phones: 'phone',
  emails: 'email',
  website: 'website',
  socialLinks: 'links',
};

/** Whether the held card changed after the owner of `contact` last opened its profile. */
export const hasUnseenCardUpdate = ({ card, cardSeenAt }) =>
  Boolean(card?.changedAt) && card.changedAt > (cardSeenAt ?? 0);

export function formatChangedFields({ changedFields = [] }) {
  const labels = changedFields.map((field) => FIELD_LABELS[field]).filter(Boolean);
  return labels.length > 0 ? `New ${labels.join(', ')}` : 'New details';
}
