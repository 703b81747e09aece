import { ACCENT_PATTERN } from '@lapel/functions/shared/cards/designs';
import {
  HIDEABLE_FIELDS,
  MAX_CARD_ENTRIES,
  MAX_PRONOUNS_LENGTH,
} from '@lapel/functions/shared/cards/settings';
import { profileSchema, publicProfile } from '@lapel/functions/shared/profile';
import { email, httpsUrl, id, text } from '@lapel/functions/shared/schemas';
import { linkKindOf, MAX_SOCIAL_LINKS } from '@lapel/functions/shared/socialLinks';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

const PHONE_ERROR = 'Enter the full number, with its country code.';

/** Parses to international format, so the number can be dialled from any country. */
const createPhoneSchema = (region) =>
  z.string().transform((value, context) => {
    // A number copied from iOS Contacts is wrapped in invisible direction marks.
    const visibleText = value.replace(/\p{Cf}/gu, '');
    const number = parsePhoneNumberFromString(visibleText, {
      defaultCountry: region,
      extract: false,
    });
    if (number?.isPossible()) return number.formatInternational();
    context.addIssue(PHONE_ERROR);
    return z.NEVER;
  });

const allowBlank = (schema) =>
  z
    .string()
    .transform((value) => value.trim() || null)
    .pipe(schema.nullable())
    .transform((value) => value ?? '');

const createEntryListSchema = (valueSchema, maxCount) =>
  z.array(z.object({ value: allowBlank(valueSchema), isShown: z.boolean() })).max(maxCount);

/** `region` is the country assumed for a phone number typed without a country code. */
export const createCardFormSchema = (region) =>
  profileSchema
    .pick({ photoUrl: true, name: true, jobTitle: true, company: true, headline: true })
    .extend({
      design: z.string(),
      accent: z.string().regex(ACCENT_PATTERN),
      pronouns: text(MAX_PRONOUNS_LENGTH),
      emails: createEntryListSchema(email, MAX_CARD_ENTRIES),
      phones: createEntryListSchema(createPhoneSchema(region ?? undefined), MAX_CARD_ENTRIES),
      website: allowBlank(httpsUrl),
      links: createEntryListSchema(httpsUrl, MAX_SOCIAL_LINKS),
      badgeOrgId: id.nullable(),
      isShown: z.record(z.enum(HIDEABLE_FIELDS), z.boolean()),
    });

export const createEntry = (value = '') => ({ value, isShown: true });

function buildEntryRows(entries) {
  if (entries.length === 0) return [createEntry()];
  return entries.map(({ value, isShown }) => ({ value, isShown }));
}

export function buildFormValues(profile, settings) {
  const { photoUrl, name, jobTitle, company, headline, socialLinks } = publicProfile(profile);
  const { design, accent, pronouns, website, badgeOrgId, hiddenFields, hiddenLinks } = settings;
  return {
    photoUrl,
    name,
    jobTitle,
    company,
    headline,
    design,
    accent,
    pronouns,
    website,
    badgeOrgId,
    emails: buildEntryRows(settings.emails),
    phones: buildEntryRows(settings.phones),
    links: socialLinks.map(({ url }) => ({ value: url, isShown: !hiddenLinks.includes(url) })),
    isShown: Object.fromEntries(
      HIDEABLE_FIELDS.map((field) => [field, !hiddenFields.includes(field)]),
    ),
  };
}

/** Drops blank rows and repeats. A value stays hidden if any of its rows is switched off. */
function compactEntries(rows) {
  const values = new Set(rows.map((row) => row.value).filter(Boolean));
  return [...values].map((value) => ({
    value,
    isShown: rows.every((row) => row.value !== value || row.isShown),
  }));
}

/** Splits the form's `values` into the fields of the two documents that it edits. */
export function splitFormValues(values) {
  const { photoUrl, name, jobTitle, company, headline } = values;
  const { design, accent, pronouns, website, badgeOrgId } = values;
  const links = compactEntries(values.links);
  const socialLinks = links.map(({ value }) => ({ kind: linkKindOf(value), url: value }));
  return {
    user: { photoUrl, name, jobTitle, company, headline, socialLinks },
    settings: {
      design,
      accent,
      pronouns,
      website,
      badgeOrgId,
      emails: compactEntries(values.emails),
      phones: compactEntries(values.phones),
      hiddenFields: HIDEABLE_FIELDS.filter((field) => !values.isShown[field]),
      hiddenLinks: links.filter((link) => !link.isShown).map((link) => link.value),
    },
  };
}

/** Only these are written, so an edit to another field from a second phone isn't undone. */
export function pickChangedFields(previous, next) {
  const changedEntries = Object.entries(next).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(previous[field]),
  );
  return Object.fromEntries(changedEntries);
}
