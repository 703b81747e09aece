// An import only adds: it creates contacts, and fills the gaps of those that are already saved.
// Ids derive from content, so a repeated import, on any device, addresses the same documents.
import { BLANK_CONNECTION } from '../contacts/connection.js';
import { normalizeEmail } from '../contacts/details.js';
import { shortUrl } from '../socialLinks.js';
import { cleanMultilineText } from './cleanText.js';
import {
  addToIndex,
  appendUniqueItems,
  getNameKey,
  getPhoneSuffix,
  hasCommonItem,
  hasCompatibleNames,
  hasFallbackName,
  hashValue,
  hasOnlyDifferentEmails,
} from './identity.js';
import { createOverflowNotes, LIST_FIELDS } from './record.js';
import { RELATIONSHIP_FIELDS } from './relationshipFields.js';

/** A detail that more contacts share identifies none of them. This also keeps planning linear. */
const MAX_CANDIDATES_PER_KEY = 10;
const IDENTITY_KEYS = ['name', 'company', 'jobTitle', 'emails', 'phones', 'urls'];
const SCALAR_KEYS = ['name', 'company', 'jobTitle', ...RELATIONSHIP_FIELDS.map(({ key }) => key)];

const getFingerprint = (contact) =>
  JSON.stringify([getNameKey(contact.name), ...IDENTITY_KEYS.slice(1).map((key) => contact[key])]);

const getDetailKeys = ({ emails, phones, urls }) =>
  [...emails.map(normalizeEmail), ...phones.map(getPhoneSuffix), ...urls.map(shortUrl)].filter(
    Boolean,
  );

/** Stricter than `findDuplicates`, because nobody confirms the result. */
function isSamePerson(record, contact, region) {
  if (!hasCompatibleNames(record, contact)) return false;
  if (hasCommonItem('emails', record, contact)) return true;
  const hasSameName = getNameKey(record.name) === getNameKey(contact.name);
  if (hasCommonItem('phones', record, contact, region)) {
    return hasSameName || !hasOnlyDifferentEmails(record, contact);
  }
  return hasSameName && hasCommonItem('urls', record, contact);
}

/** Returns those `notes` that `contact` lacks, each with an id. An edited note keeps `originId`. */
function selectNewNotes(notes, contact) {
  if (notes.length === 0) return [];
  const savedKeys = new Set();
  for (const { id, originId, text, notedAt } of contact.notes) {
    const cleanText = cleanMultilineText(text);
    savedKeys.add(originId ?? id);
    savedKeys.add(`${notedAt} ${cleanText}`);
    savedKeys.add(`null ${cleanText}`);
  }

  const occurrences = new Map();
  const newNotes = [];
  for (const note of notes) {
    const text = note.text.trim();
    const key = `${note.notedAt} ${text}`;
    occurrences.set(key, (occurrences.get(key) ?? 0) + 1);
    const id = `import-${hashValue([contact.id, key, occurrences.get(key)])}`;
    if (!savedKeys.has(key) && !savedKeys.has(id)) newNotes.push({ ...note, id, text });
  }
  return newNotes;
}

/** Returns the `fields` and `notes` that `record` adds to `contact`, ignoring `skippedKeys`. */
function findAdditions(record, contact, { region, skippedKeys = [] }) {
  const fields = {};
  for (const key of SCALAR_KEYS) {
    const isBlank = contact[key] === BLANK_CONNECTION[key];
    if (isBlank && record[key] && record[key] !== contact[key]) fields[key] = record[key];
  }
  if (hasFallbackName(contact) && !hasFallbackName(record)) fields.name = record.name;

  const overflow = [];
  for (const { key, label, maxCount } of LIST_FIELDS) {
    const items = appendUniqueItems(key, contact[key], record[key], region);
    const capacity = Math.max(maxCount, contact[key].length);
    const acceptedItems = items.slice(0, capacity);
    if (acceptedItems.length > contact[key].length) fields[key] = acceptedItems;
    for (const text of items.slice(capacity)) overflow.push({ label, text });
  }
  for (const key of skippedKeys) delete fields[key];

  const notes = selectNewNotes([...record.notes, ...createOverflowNotes(overflow)], contact);
  return { contact, fields, notes };
}

const hasChanges = ({ fields, notes }) => notes.length > 0 || Object.keys(fields).length > 0;

function createPlanner(region) {
  const contactsById = new Map();
  const idsByKey = new Map();
  const occurrences = new Map();

  function indexContact(contact) {
    contactsById.set(contact.id, contact);
    for (const key of [getFingerprint(contact), ...getDetailKeys(contact)]) {
      addToIndex(idsByKey, key, contact.id);
    }
  }

  function findContacts(key) {
    const ids = idsByKey.get(key) ?? [];
    return ids.slice(0, MAX_CANDIDATES_PER_KEY).map((id) => contactsById.get(id));
  }

  /** Yields what `record` would add to each saved contact that it describes, likeliest first. */
  function* listCandidates(record, fingerprint, importedId) {
    // The user's edits to a contact from an earlier import of this record take precedence.
    const imported = contactsById.get(importedId);
    if (imported) yield findAdditions(record, imported, { region, skippedKeys: IDENTITY_KEYS });
    for (const contact of findContacts(fingerprint)) {
      yield findAdditions(record, contact, { region });
    }
    for (const contact of new Set(getDetailKeys(record).flatMap(findContacts))) {
      if (isSamePerson(record, contact, region)) yield findAdditions(record, contact, { region });
    }
  }

  function planRecord(record) {
    const fingerprint = getFingerprint(record);
    occurrences.set(fingerprint, (occurrences.get(fingerprint) ?? 0) + 1);
    const importedId = `import-${hashValue([fingerprint, occurrences.get(fingerprint)])}`;

    let update = null;
    for (const candidate of listCandidates(record, fingerprint, importedId)) {
      if (!hasChanges(candidate)) return { ...candidate, status: 'unchanged' };
      update ??= candidate;
    }
    if (!update) {
      const blankContact = { ...BLANK_CONNECTION, id: importedId, notes: [] };
      return { ...findAdditions(record, blankContact, { region }), status: 'new' };
    }
    // A later record may add to the same contact.
    const { contact, fields, notes } = update;
    contactsById.set(contact.id, { ...contact, ...fields, notes: [...contact.notes, ...notes] });
    return { ...update, status: 'updated' };
  }

  return { indexContact, planRecord };
}

/**
 * A task that returns `{ record, status, contact, fields, notes }` for each distinct one of
 * `records`. `status` is 'new', 'updated' or 'unchanged', and `fields` and `notes` are to be written
 * to `contact`, which is blank for a new one.
 */
export function* planImport(records, savedContacts, { region }) {
  const planner = createPlanner(region);
  for (const contact of savedContacts) {
    planner.indexContact(contact);
    yield 0;
  }
  const seenRecords = new Set();
  const entries = [];
  for (const [index, record] of records.entries()) {
    const serializedRecord = JSON.stringify(record);
    if (!seenRecords.has(serializedRecord)) entries.push({ ...planner.planRecord(record), record });
    seenRecords.add(serializedRecord);
    yield index / records.length;
  }
  return entries;
}

/** Returns `{ new, updated, unchanged }` counts. */
export function countPlanEntries(entries) {
  const counts = { new: 0, updated: 0, unchanged: 0 };
  for (const { status } of entries) counts[status] += 1;
  return counts;
}
