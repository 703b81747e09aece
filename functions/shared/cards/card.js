import { getCallUrl, getMailUrl } from '../contactUrls.js';
import { isStaff } from '../membership.js';
import { publicProfile } from '../profile.js';
import { LINK_KINDS, linkKindOf, shortUrl } from '../socialLinks.js';
import { resolveCardSettings } from './settings.js';

export const NOT_SHARED_MESSAGE = 'This card is no longer shared.';
export const OWN_CARD_MESSAGE = "That's your own card. Show it to someone else to exchange.";

export const canShowBadge = (membership) =>
  ['active', 'grace'].includes(membership?.status) || isStaff(membership);

const listShownValues = (entries) =>
  entries.filter((entry) => entry.isShown).map((entry) => entry.value);

/**
 * Builds the card that other people see; a switched-off detail is blank in it. `membership` and
 * `org` are the records for `settings.badgeOrgId`, or null.
 */
export function buildCard({ user, settings: storedSettings, membership, org }) {
  const settings = resolveCardSettings(storedSettings);
  const profile = publicProfile(user);
  const isShown = (field) => !settings.hiddenFields.includes(field);
  const hasBadge = Boolean(org) && canShowBadge(membership);
  return {
    name: profile.name,
    photoUrl: isShown('photoUrl') ? profile.photoUrl : null,
    pronouns: isShown('pronouns') ? settings.pronouns : '',
    jobTitle: isShown('jobTitle') ? profile.jobTitle : '',
    company: isShown('company') ? profile.company : '',
    headline: isShown('headline') ? profile.headline : '',
    emails: listShownValues(settings.emails),
    phones: listShownValues(settings.phones),
    website: isShown('website') ? settings.website : '',
    socialLinks: profile.socialLinks.filter(({ url }) => !settings.hiddenLinks.includes(url)),
    badge: hasBadge ? { orgId: org.id, name: org.name, logoUrl: org.logoUrl ?? null } : null,
    design: settings.design,
    accent: settings.accent,
  };
}

const ANNOUNCED_FIELDS = ['name', 'jobTitle', 'company', 'emails', 'phones', 'website'];

/** Lists the fields of `card` with a value that `previousCard` lacks. Removals aren't announced. */
export function listUpdatedFields(previousCard, card) {
  return ANNOUNCED_FIELDS.filter((field) => {
    const previousValues = [previousCard[field]].flat();
    return [card[field]].flat().some((value) => value && !previousValues.includes(value));
  });
}

export function listCardUrls({ website, socialLinks = [] }) {
  const urls = [website, ...socialLinks.map(({ url }) => url)];
  return [...new Set(urls.filter(Boolean))];
}

/** Lists each way to reach the owner as `{ type, label, icon, text, url }`. */
export function listContactMethods(card) {
  const phones = card.phones.map((phone) => ({
    type: 'phone',
    label: 'Phone',
    icon: 'call-outline',
    text: phone,
    url: getCallUrl(phone),
  }));
  const emails = card.emails.map((email) => ({
    type: 'email',
    label: 'Email',
    icon: 'mail-outline',
    text: email,
    url: getMailUrl(email),
  }));
  const links = listCardUrls(card).map((url) => {
    const { label, icon } = LINK_KINDS[linkKindOf(url)];
    const type = linkKindOf(url) === 'website' ? 'website' : 'social';
    return { type, label, icon, text: shortUrl(url), url };
  });
  return [...phones, ...emails, ...links];
}
