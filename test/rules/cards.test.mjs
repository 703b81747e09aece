import { test } from 'node:test';
import { DESIGNS } from '../../functions/shared/cards/designs.js';
import { DEFAULT_CARD_SETTINGS, HIDEABLE_FIELDS } from '../../functions/shared/cards/settings.js';
import {
  CARD_HOLDERS,
  CARD_LINKS,
  CARD_REPLIES,
  CARD_SETTINGS,
  getCardLinkPath,
  getCardSettingsPath,
  getHolderPath,
  getReplyPath,
} from '../../functions/shared/paths/cards.js';
import {
  getConnectionPath,
  getHeldCardPath,
  getHeldCardsPath,
  HELD_CARDS,
} from '../../functions/shared/paths/contacts.js';
import { accountPath } from '../../functions/shared/paths/core.js';
import {
  buildRecentHoldersQuery,
  buildRepliesQuery,
} from '../../functions/shared/queries/cards.js';
import {
  createRules,
  list,
  merge,
  NOBODY,
  read,
  remove,
  SERVER_TIME,
  update,
  write,
} from './support.mjs';

const rules = await createRules();

const SETTINGS_PATH = getCardSettingsPath('owner');
const LINK_PATH = getCardLinkPath('owner');
const REPLY_PATH = getReplyPath('owner', 'reply');

const createEntries = (count, value) => Array(count).fill({ value, isShown: true });

test('only the owner writes card settings', () =>
  rules.only(['owner'], write(SETTINGS_PATH, DEFAULT_CARD_SETTINGS)));

test('only the owner reads card settings', () => rules.only(['owner'], read(SETTINGS_PATH)));

test('settings at every limit are accepted', () =>
  rules.allows(
    'owner',
    write(SETTINGS_PATH, {
      ...DEFAULT_CARD_SETTINGS,
      pronouns: 'x'.repeat(30),
      emails: createEntries(3, 'x'.repeat(254)),
      phones: createEntries(3, '1'.repeat(60)),
      website: 'https://harbor.example',
      badgeOrgId: 'org',
      hiddenFields: HIDEABLE_FIELDS,
      hiddenLinks: Array(6).fill('https://harbor.example'),
    }),
  ));

test('each design is accepted as a partial write', async () => {
  for (const design of Object.keys(DESIGNS))
    await rules.allows('owner', merge(SETTINGS_PATH, { design }));
});

test('malformed settings are denied', async () => {
  for (const fields of [
    { design: 'neon' },
    { accent: 'red' },
    { accent: '#03877B; } body {' },
    { pronouns: 'x'.repeat(31) },
    { emails: createEntries(4, 'ada@harbor.example') },
    { emails: ['ada@harbor.example'] },
    { phones: [{ value: '555', isShown: 'yes' }] },
    { website: 'javascript:alert(1)' },
    { badgeOrgId: 'org/private' },
    { badge: { name: 'Any organization' } },
    { hiddenFields: ['name'] },
    { hiddenLinks: 'all' },
    { acceptsReplies: 1 },
  ]) {
    await rules.denies('owner', write(SETTINGS_PATH, fields));
  }
});

test('a deleted account cannot write settings', async () => {
  await rules.seed({ [accountPath('owner')]: null });
  await rules.denies('owner', write(SETTINGS_PATH, DEFAULT_CARD_SETTINGS));
});

test('only the owner reads the link token', () => rules.only(['owner'], read(LINK_PATH)));

test('only the server writes the link token', () =>
  rules.serverWritten(LINK_PATH, { token: 'chosen' }));

test('only the owner lists the holders', () =>
  rules.only(
    ['owner'],
    list(buildRecentHoldersQuery({ ownerId: 'owner', status: 'active', limit: 30 })),
  ));

test('only the server writes a holder', () =>
  rules.serverWritten(getHolderPath('owner', 'member'), { holderId: 'member', status: 'active' }));

test('only the holder reads held cards', () =>
  rules.only(['member'], list({ path: getHeldCardsPath('member') })));

test('only the server writes a held card', () =>
  rules.serverWritten(getHeldCardPath('member', 'owner'), { name: 'Ada' }));

test('only the owner lists and deletes replies', async () => {
  await rules.seed({ [REPLY_PATH]: { name: 'Imani' } });
  await rules.only(['owner'], list(buildRepliesQuery({ ownerId: 'owner' })));
  await rules.only(['owner'], remove(REPLY_PATH));
});

test('no client creates or edits a reply', async () => {
  await rules.only(NOBODY, write(REPLY_PATH, { name: 'Imani' }));
  await rules.seed({ [REPLY_PATH]: { name: 'Imani' } });
  await rules.only(NOBODY, update(REPLY_PATH, { name: 'Sam' }));
});

test('no client queries card records across users', async () => {
  for (const path of [CARD_SETTINGS, CARD_LINKS]) await rules.only(NOBODY, list({ path }));
  for (const group of [CARD_HOLDERS, CARD_REPLIES, HELD_CARDS])
    await rules.only(NOBODY, list({ group }));
});

test('a self-written contact opens no record that holds card details', async () => {
  const connection = { contactUserId: 'owner', name: 'Ada', updatedAt: SERVER_TIME };
  await rules.allows('member', write(getConnectionPath('member', 'owner'), connection));

  for (const path of [SETTINGS_PATH, LINK_PATH, getHeldCardPath('staff', 'owner')]) {
    await rules.denies('member', read(path));
  }
});
