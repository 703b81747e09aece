// Every source (vCard, MECARD, CSV, address book) fills a draft with raw text. `buildRecord` turns
// the draft into a record that satisfies the limits in rules/contacts.rules.
import {
  MAX_DETAIL_LENGTH,
  MAX_ITEM_LENGTH,
  MAX_LIST_ITEMS,
  MAX_TAGS,
} from '../contacts/connection.js';
import { refuse } from '../refusal.js';
import { MAX_TAG_LENGTH } from '../schemas.js';
import { formatCount } from '../text.js';
import { cleanLine, truncateText } from './cleanText.js';
import { parseNotes } from './noteText.js';
import { RELATIONSHIP_FIELDS } from './relationshipFields.js';

export const MAX_IMPORTED_CONTACTS = 20_000;

export const TEXT_FIELDS = [
  { key: 'name', label: 'Name', maxLength: 80 },
  { key: 'company', label: 'Company', maxLength: MAX_DETAIL_LENGTH },
  { key: 'jobTitle', label: 'Job title', maxLength: MAX_DETAIL_LENGTH },
];

export const LIST_FIELDS = [
  { key: 'emails', label: 'Email', maxLength: MAX_ITEM_LENGTH.emails, maxCount: MAX_LIST_ITEMS },
  { key: 'phones', label: 'Phone', maxLength: MAX_ITEM_LENGTH.phones, maxCount: MAX_LIST_ITEMS },
  { key: 'urls', label: 'Website', maxLength: MAX_ITEM_LENGTH.urls, maxCount: MAX_LIST_ITEMS },
  { key: 'tags', label: 'Tag', maxLength: MAX_TAG_LENGTH, maxCount: MAX_TAGS },
];

// Google and Android export their built-in groups among the user's own labels.
const DEFAULT_GROUP = /^(\* |system group: )?my ?contacts$/i;
const STARRED_GROUP = /^(\* [Ss]tarred|starred|Starred in Android)$/;

export function assertContactCount(contactCount) {
  if (contactCount <= MAX_IMPORTED_CONTACTS) return;
  const limit = formatCount(MAX_IMPORTED_CONTACTS);
  refuse('tooMany', `That file has more than ${limit} contacts. Split it and import each part.`);
}

/** `groups` are another app's labels. `relationship` maps RELATIONSHIP_FIELDS keys to text. */
export const createDraft = () => ({
  name: '',
  company: '',
  jobTitle: '',
  emails: [],
  phones: [],
  urls: [],
  tags: [],
  groups: [],
  notes: [],
  relationship: {},
});

const cleanList = (values) => values.map(cleanLine).filter(Boolean);

function applyGroups(record, groups) {
  for (const group of cleanList(groups)) {
    if (STARRED_GROUP.test(group)) record.favorite = true;
    else if (!DEFAULT_GROUP.test(group)) record.tags.push(group.replace(/^\* /, ''));
  }
}

function applyRelationship(record, relationship, overflow) {
  for (const key of Object.keys(relationship)) {
    const text = cleanLine(relationship[key]);
    if (!text) continue;
    const { label, parse } = RELATIONSHIP_FIELDS.find((field) => field.key === key);
    const value = parse(text);
    if (value === undefined) overflow.push({ label, text });
    else record[key] = value;
  }
}

function applyLimits(record, overflow) {
  for (const { key, label, maxLength } of TEXT_FIELDS) {
    if (record[key].length <= maxLength) continue;
    overflow.push({ label, text: record[key] });
    record[key] = truncateText(record[key], maxLength).trim();
  }
  for (const { key, label, maxLength, maxCount } of LIST_FIELDS) {
    const accepted = [];
    for (const text of record[key]) {
      if (text.length <= maxLength && accepted.length < maxCount) accepted.push(text);
      else overflow.push({ label, text });
    }
    record[key] = accepted;
  }
}

/** Returns notes that preserve the `{ label, text }` values for which a contact has no room. */
export const createOverflowNotes = (overflow) =>
  parseNotes(overflow.map(({ label, text }) => `${label}: ${text}`).join('\n'));

/** Returns `{ record, overflow }`. `record.name` is empty if nothing in `draft` can name it. */
function buildRecord(draft) {
  const record = {
    name: cleanLine(draft.name),
    company: cleanLine(draft.company),
    jobTitle: cleanLine(draft.jobTitle),
    emails: cleanList(draft.emails),
    phones: cleanList(draft.phones),
    urls: cleanList(draft.urls),
    tags: cleanList(draft.tags),
    notes: draft.notes.flatMap(parseNotes),
  };
  record.name ||= record.company || record.emails[0] || record.phones[0] || '';

  const overflow = [];
  applyGroups(record, draft.groups);
  applyRelationship(record, draft.relationship, overflow);
  applyLimits(record, overflow);
  if (overflow.length > 0) record.notes = record.notes.concat(createOverflowNotes(overflow));
  return { record, overflow };
}

/** Adds `draft` to `result.contacts`, and any problem with it, named by `location` ("Row 4"). */
export function collectDraft(result, draft, location) {
  const { record, overflow } = buildRecord(draft);
  if (!record.name) {
    result.problems.push(`${location} was left out: it has no name, company, email or phone.`);
    return;
  }
  if (overflow.length > 0) {
    const labels = [...new Set(overflow.map(({ label }) => label))].join(', ');
    result.problems.push(
      `${location} (${record.name}): what didn't fit under ${labels} is kept in a note.`,
    );
  }
  result.contacts.push(record);
}
