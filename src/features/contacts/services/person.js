import { getCardLists, mergeContactDetails } from '@lapel/functions/shared/contacts/details';

/**
 * Returns what the profile screen displays, or null without any source. A held card is complete as
 * shared; otherwise the public `profile` fills the fields that the saved `contact` lacks.
 */
export function buildPerson({ contactId, contact, heldCard, profile }) {
  if (!contact && !heldCard && !profile) return null;

  const person = contact ?? mergeContactDetails({ id: contactId }, heldCard);
  if (!profile) return person;

  const profileFields = {
    contactUserId: contactId,
    bio: profile.bio,
    interests: profile.interests,
  };
  if (heldCard) return { ...person, ...profileFields };
  return {
    ...person,
    ...profileFields,
    name: person.name || profile.name,
    jobTitle: person.jobTitle || profile.jobTitle,
    company: person.company || profile.company,
    headline: profile.headline,
    photoUrl: profile.photoUrl,
    urls: [...new Set([...person.urls, ...getCardLists(profile).urls])],
  };
}

/** Details of a held card are not copied, so that they disappear when their owner stops sharing. */
export function getFieldsToSave(person, heldCard) {
  const { contactUserId, name, jobTitle, company, photoUrl, urls } = person;
  if (heldCard) return { contactUserId, name };
  return { contactUserId, name, jobTitle, company, photoUrl, urls };
}
