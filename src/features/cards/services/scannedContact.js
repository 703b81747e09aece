import { MAX_LIST_ITEMS } from '@lapel/functions/shared/contacts/connection';
import { shortUrl } from '@lapel/functions/shared/socialLinks';
import { extractDigits, sameText } from '@lapel/functions/shared/text';

const NORMALIZERS = {
  emails: (email) => email.toLowerCase(),
  phones: extractDigits,
  urls: shortUrl,
};

function listNewValues(contact, details, field) {
  const normalize = NORMALIZERS[field];
  const knownValues = contact[field].map(normalize);
  return details[field].filter((value) => !knownValues.includes(normalize(value)));
}

function isSamePerson(contact, details) {
  if (!sameText(contact.name, details.name)) return false;
  if (details.emails.length + details.phones.length === 0) {
    return sameText(contact.company, details.company);
  }
  return ['emails', 'phones'].some(
    (field) => listNewValues(contact, details, field).length < details[field].length,
  );
}

/** Requires the same name too, because colleagues share a switchboard number or an office address. */
export const findScannedContact = (contacts, details) =>
  contacts.find((contact) => isSamePerson(contact, details)) ?? null;

/** Returns the fields that `details` adds to `contact`. Nothing already saved is replaced. */
export function buildMergedFields(contact, details) {
  const mergeList = (field) =>
    [...contact[field], ...listNewValues(contact, details, field)].slice(
      0,
      Math.max(MAX_LIST_ITEMS, contact[field].length),
    );
  return {
    jobTitle: contact.jobTitle || details.jobTitle,
    company: contact.company || details.company,
    emails: mergeList('emails'),
    phones: mergeList('phones'),
    urls: mergeList('urls'),
  };
}
