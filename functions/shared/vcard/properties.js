import { createDraft } from '../contact-files/record.js';
import { RELATIONSHIP_FIELDS } from '../contact-files/relationshipFields.js';
import { splitValue, unescapeValue } from './escaping.js';

export const createCard = () => ({
  draft: createDraft(),
  version: '3.0',
  structuredName: '',
  nickname: '',
  isGroup: false,
});

const readText = (card, value) => unescapeValue(value, card.version).trim();

const readParts = (card, value, separator) =>
  splitValue(value, separator).map((part) => readText(card, part));

function readKind(card, value) {
  card.isGroup = value.trim().toLowerCase() === 'group';
}

/** Apple also stores bare user names here, as "x-apple:name", which are not links. */
function readSocialProfile(card, value) {
  const url = readText(card, value);
  if (/^https?:/i.test(url) && !card.draft.urls.includes(url)) card.draft.urls.push(url);
}

const STANDARD_READERS = {
  VERSION(card, value) {
    card.version = value.trim();
  },
  FN(card, value) {
    card.draft.name ||= readText(card, value);
  },
  N(card, value) {
    card.structuredName ||= value;
  },
  NICKNAME(card, value) {
    card.nickname ||= readText(card, value);
  },
  ORG(card, value) {
    card.draft.company ||= readText(card, splitValue(value, ';')[0]);
  },
  TITLE(card, value) {
    card.draft.jobTitle ||= readText(card, value);
  },
  EMAIL(card, value) {
    card.draft.emails.push(readText(card, value).replace(/^mailto:/i, ''));
  },
  TEL(card, value) {
    card.draft.phones.push(readText(card, value).replace(/^tel:/i, ''));
  },
  URL(card, value) {
    card.draft.urls.push(readText(card, value));
  },
  NOTE(card, value) {
    card.draft.notes.push(readText(card, value));
  },
  CATEGORIES(card, value) {
    for (const group of readParts(card, value, ',')) card.draft.groups.push(group);
  },
  KIND: readKind,
  'X-ADDRESSBOOKSERVER-KIND': readKind,
  SOCIALPROFILE: readSocialProfile,
  'X-SOCIALPROFILE': readSocialProfile,
};

/** Maps a property name to the function that stores its decoded value in a card. */
export const PROPERTY_READERS = new Map(Object.entries(STANDARD_READERS));

for (const { key, property } of RELATIONSHIP_FIELDS) {
  PROPERTY_READERS.set(property, (card, value) => {
    card.draft.relationship[key] = readText(card, value);
  });
}

/** Returns the draft of a fully read card, named from N or NICKNAME if it has no FN. */
export function completeDraft(card) {
  const { draft } = card;
  if (!draft.name) {
    const [family, given, middle] = readParts(card, card.structuredName, ';');
    draft.name = [given, middle, family].filter(Boolean).join(' ') || card.nickname;
  }
  // Only Lapel writes a stage, and its categories are all user tags, even one named "starred".
  if (draft.relationship.stage) return { ...draft, tags: draft.groups, groups: [] };
  return draft;
}
