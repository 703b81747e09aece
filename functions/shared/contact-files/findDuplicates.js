import { normalizeEmail } from '../contacts/details.js';
import { sameText } from '../text.js';
import {
  addToIndex,
  getNameKey,
  getPhoneSuffix,
  hasCompatibleNames,
  hashValue,
  hasOnlyDifferentEmails,
  isSamePhone,
} from './identity.js';

/** A name or switchboard that more contacts share is not worth suggesting. */
const MAX_SUGGESTION_SIZE = 6;
const MAX_NAMES_PER_EMAIL = 3;
const ROLE_ADDRESS =
  /^(admin|billing|contact|enquiries|hello|help|info|no-?reply|office|press|reception|sales|support|team)@/i;

/** Returns `{ kind, text, contacts }` for each distinct number among phones of one suffix. */
function groupByPhone(entries, region) {
  const details = [];
  for (const { phone, contact } of entries) {
    const detail = details.find(({ text }) => isSamePhone(text, phone, region));
    if (!detail) details.push({ kind: 'phone', text: phone, contacts: [contact] });
    else if (detail.contacts.at(-1) !== contact) detail.contacts.push(contact);
  }
  return details;
}

function groupByName(contacts) {
  const contactsByName = new Map();
  for (const contact of contacts) addToIndex(contactsByName, getNameKey(contact.name), contact);
  return [...contactsByName.values()];
}

/** A task that returns `{ kind, text, contacts }` for each email, phone or name that is shared. */
function* findSharedDetails(contacts, region) {
  const contactsByEmail = new Map();
  const entriesBySuffix = new Map();
  const contactsByName = new Map();
  for (const [index, contact] of contacts.entries()) {
    for (const email of contact.emails) {
      if (email.includes('@')) addToIndex(contactsByEmail, normalizeEmail(email), contact);
    }
    for (const phone of contact.phones) {
      const suffix = getPhoneSuffix(phone);
      if (suffix) addToIndex(entriesBySuffix, suffix, { phone, contact });
    }
    addToIndex(contactsByName, getNameKey(contact.name), contact);
    yield index / contacts.length;
  }

  const details = [];
  for (const [text, holders] of contactsByEmail) {
    details.push({ kind: 'email', text, contacts: holders });
  }
  for (const entries of entriesBySuffix.values()) {
    details.push(...groupByPhone(entries, region));
    yield 1;
  }
  for (const holders of contactsByName.values()) {
    details.push({ kind: 'name', text: holders[0].name, contacts: holders });
  }
  return details.filter((detail) => detail.contacts.length > 1);
}

/** True if a shared email or phone is an office's or a household's rather than one person's. */
function isSwitchboard({ kind, text, contacts }) {
  const people = groupByName(contacts).map(([contact]) => contact);
  if (people.length > MAX_SUGGESTION_SIZE) return true;
  const isOnePerson = people.every((person) =>
    people.every((other) => hasCompatibleNames(person, other)),
  );
  if (isOnePerson) return false;
  if (kind === 'email') return ROLE_ADDRESS.test(text) || people.length > MAX_NAMES_PER_EMAIL;
  if (people.length > 2) return true;

  const [first, second] = people;
  const areColleagues = first.company !== '' && sameText(first.company, second.company);
  return areColleagues || hasOnlyDifferentEmails(first, second);
}

/** Unites the groups of `detail.contacts` in `groupsByContact`, since matching is transitive. */
function addMatch(groupsByContact, detail) {
  const group = { contacts: new Set(detail.contacts), details: [] };
  for (const previous of new Set(detail.contacts.map((contact) => groupsByContact.get(contact)))) {
    previous?.contacts.forEach((contact) => group.contacts.add(contact));
    previous?.details.forEach((previousDetail) => group.details.push(previousDetail));
  }
  group.details.push(detail);
  group.contacts.forEach((contact) => groupsByContact.set(contact, group));
}

/** Two Lapel accounts are two people, so a group keeps at most one contact with an account. */
function buildGroup(contacts, { kind, text }, isMatch) {
  const accountHolder = contacts.find(({ contactUserId }) => contactUserId);
  const members = contacts
    .filter((contact) => !contact.contactUserId || contact === accountHolder)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  return { id: hashValue(members.map(({ id }) => id)), contacts: members, isMatch, kind, text };
}

/**
 * A task that returns `{ id, contacts, isMatch, kind, text }` groups, matches first. A shared email
 * or phone is a match. A shared name or switchboard is a suggestion. `kind` and `text` name it.
 */
export function* findDuplicates(contacts, { region }) {
  const matchesByContact = new Map();
  const suggestedDetails = [];
  for (const detail of yield* findSharedDetails(contacts, region)) {
    if (detail.kind === 'name') {
      suggestedDetails.push(detail);
    } else if (isSwitchboard(detail)) {
      suggestedDetails.push(detail);
      for (const namesakes of groupByName(detail.contacts)) {
        if (namesakes.length > 1) addMatch(matchesByContact, { ...detail, contacts: namesakes });
      }
    } else {
      addMatch(matchesByContact, detail);
    }
    yield 1;
  }

  const groupsById = new Map();
  for (const match of new Set(matchesByContact.values())) {
    const group = buildGroup([...match.contacts], match.details[0], true);
    groupsById.set(group.id, group);
    yield 1;
  }
  for (const detail of suggestedDetails) {
    const people = new Set(
      detail.contacts.map((contact) => matchesByContact.get(contact) ?? contact),
    );
    if (people.size > 1 && detail.contacts.length <= MAX_SUGGESTION_SIZE) {
      const group = buildGroup(detail.contacts, detail, false);
      groupsById.set(group.id, group);
    }
    yield 1;
  }
  return [...groupsById.values()].filter((group) => group.contacts.length > 1);
}
