import { uniqueTexts } from '../text.js';
import { appendUniqueItems, hasFallbackName } from './identity.js';
import { createOverflowNotes, LIST_FIELDS, TEXT_FIELDS } from './record.js';

const CHOICE_FIELDS = [...TEXT_FIELDS, { key: 'metAt', label: 'Met at' }];

/** A contact with an account survives, since its id is that account's uid. Else the oldest does. */
function compareByPrecedence(first, second) {
  const accountOrder = Number(Boolean(second.contactUserId)) - Number(Boolean(first.contactUserId));
  return accountOrder || (first.createdAt ?? 0) - (second.createdAt ?? 0);
}

/** Returns the values that the merged contact may take for `key`, the default first. */
function listOptions(contacts, key) {
  // A shared card overrides the saved value on screen, so there is nothing to choose.
  const { card } = contacts[0];
  if (card?.[key]) return [card[key]];
  const namedContacts = contacts.filter((contact) => !hasFallbackName(contact));
  const sources = key === 'name' && namedContacts.length > 0 ? namedContacts : contacts;
  return uniqueTexts(sources.map((contact) => contact[key]).filter(Boolean));
}

function listSortedValues(contacts, key) {
  const values = contacts.map((contact) => contact[key]).filter(Boolean);
  return values.sort((first, second) => (first < second ? -1 : 1));
}

function mergeRelationship(contacts, metAt) {
  const meeting = contacts.find((contact) => contact.metAt === metAt);
  return {
    stage: contacts.find(({ stage }) => stage !== 'new')?.stage ?? 'new',
    favorite: contacts.some(({ favorite }) => favorite),
    followUpAt: listSortedValues(contacts, 'followUpAt')[0] ?? null,
    followedUpOn: listSortedValues(contacts, 'followedUpOn').at(-1) ?? null,
    keepInTouchDays: listSortedValues(contacts, 'keepInTouchDays')[0] ?? null,
    metAtEventId: meeting.metAtEventId,
    metOn: meeting.metOn ?? listSortedValues(contacts, 'metOn')[0] ?? null,
  };
}

/**
 * Plans merging `contacts` into `primary`, which takes `fields` and every note. `conflicts` lists
 * the `{ key, label, options }` on which they differ, and `choices` maps such a key to its value.
 */
export function planMerge(contacts, { choices = {}, region }) {
  const sortedContacts = [...contacts].sort(compareByPrecedence);
  const [primary, ...duplicates] = sortedContacts;
  const fields = {};

  const conflicts = [];
  for (const { key, label } of CHOICE_FIELDS) {
    const options = listOptions(sortedContacts, key);
    fields[key] = options.includes(choices[key]) ? choices[key] : (options[0] ?? '');
    if (options.length > 1) conflicts.push({ key, label, options });
  }

  const overflow = [];
  for (const { key, label, maxCount } of LIST_FIELDS) {
    const addedItems = duplicates.flatMap((contact) => contact[key]);
    const items = appendUniqueItems(key, primary[key], addedItems, region);
    const capacity = Math.max(maxCount, primary[key].length);
    fields[key] = items.slice(0, capacity);
    for (const text of items.slice(capacity)) overflow.push({ label, text });
  }

  return {
    primary,
    duplicates,
    conflicts,
    fields: { ...fields, ...mergeRelationship(sortedContacts, fields.metAt) },
    movedNotes: duplicates.flatMap(({ notes }) => notes),
    overflowNotes: createOverflowNotes(overflow),
  };
}
