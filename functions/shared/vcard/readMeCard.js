import { collectDraft, createDraft } from '../contact-files/record.js';
import { splitValue, unescapeValue } from './escaping.js';

const PREFIX = /^\s*MECARD:/i;
const TEXT_KEYS = { ORG: 'company', TITLE: 'jobTitle' };
const LIST_KEYS = {
  TEL: 'phones',
  'TEL-AV': 'phones',
  EMAIL: 'emails',
  URL: 'urls',
  NOTE: 'notes',
  MEMO: 'notes',
};

/** MECARD writes "family,given". */
function parseName(value) {
  const [family, ...givenNames] = splitValue(value, ',');
  return unescapeValue([...givenNames, family].join(' '));
}

/** Returns a contact as `readVCards` does, or null if `text` is not a MECARD that names anyone. */
export function readMeCard(text) {
  if (!PREFIX.test(text)) return null;
  const draft = createDraft();
  for (const field of splitValue(text.replace(PREFIX, ''), ';')) {
    const [rawName, ...valueParts] = field.split(':');
    const name = rawName.trim().toUpperCase();
    const value = valueParts.join(':');
    if (name === 'N') draft.name = parseName(value);
    else if (TEXT_KEYS[name]) draft[TEXT_KEYS[name]] = unescapeValue(value);
    else if (LIST_KEYS[name]) draft[LIST_KEYS[name]].push(unescapeValue(value));
  }
  const result = { contacts: [], problems: [] };
  collectDraft(result, draft, 'The card');
  return result.contacts[0] ?? null;
}
