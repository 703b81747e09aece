import { shortUrl } from '../socialLinks.js';
import { BLANK_CONNECTION } from './connection.js';

export const digitsOf = (phone) => phone.replace(/\D/g, '');

const SPELLINGS = { emails: (email) => email.toLowerCase(), phones: digitsOf, urls: shortUrl };

export const cardLists = ({ emails = [], phones = [], website, socialLinks = [] }) => ({
  emails,
  phones,
  urls: [website, ...socialLinks.map(({ url }) => url)].filter(Boolean),
});

/** A contact as it is shown: the held card's details over the Connection's own. */
export function contactDetails(connection, heldCard) {
  const own = { ...BLANK_CONNECTION, ...connection };
  own.name ||= own.knownAs ?? '';
  if (!heldCard || heldCard.deleted) return own;

  const lists = Object.entries(cardLists(heldCard)).map(([field, shared]) => {
    const onCard = shared.map(SPELLINGS[field]);
    const others = own[field].filter((value) => !onCard.includes(SPELLINGS[field](value)));
    return [field, [...shared, ...others]];
  });
  return {
    ...own,
    ...Object.fromEntries(lists),
    contactUserId: heldCard.id ?? own.contactUserId,
    name: heldCard.name || own.name,
    jobTitle: heldCard.jobTitle || own.jobTitle,
    company: heldCard.company || own.company,
    photoUrl: heldCard.photoUrl ?? null,
    pronouns: heldCard.pronouns ?? '',
    headline: heldCard.headline ?? '',
  };
}
