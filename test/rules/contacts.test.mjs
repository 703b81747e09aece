import { test } from 'node:test';
import { deleteField, doc, writeBatch } from 'firebase/firestore';
import { createConnection } from '../../functions/shared/contacts/connection.js';
import { createNote } from '../../functions/shared/contacts/note.js';
import {
  CONNECTIONS,
  getConnectionPath,
  getNotePath,
  NOTES,
} from '../../functions/shared/paths/contacts.js';
import { accountPath, userPath } from '../../functions/shared/paths/core.js';
import { createRules, list, merge, NOBODY, read, remove, SERVER_TIME, write } from './support.mjs';

const rules = await createRules();

const CONNECTION_PATH = getConnectionPath('owner', 'member');
const NOTE_PATH = getNotePath('owner', 'first');
const TOMBSTONE = { deleted: true, updatedAt: SERVER_TIME };
const CONNECTION = {
  ...createConnection({ ownerId: 'owner', contactUserId: 'member', name: 'Mei Tanaka', now: 0 }),
  updatedAt: SERVER_TIME,
};
const NOTE = {
  ...createNote({ contact: { id: 'member', name: 'Mei Tanaka' }, text: 'Maps', now: 0 }),
  updatedAt: SERVER_TIME,
};

for (const [collection, path, record] of [
  [CONNECTIONS, CONNECTION_PATH, CONNECTION],
  [NOTES, NOTE_PATH, NOTE],
]) {
  test(`${collection}: only the owner writes`, () => rules.only(['owner'], write(path, record)));

  test(`${collection}: only the owner reads`, async () => {
    await rules.seed({ [path]: record });
    await rules.only(['owner'], read(path));
    await rules.only(['owner'], list({ path: `${userPath('owner')}/${collection}` }));
    await rules.only(NOBODY, list({ group: collection }));
  });

  test(`${collection}: only the owner deletes, and only by tombstone`, async () => {
    await rules.seed({ [path]: record });
    await rules.only(NOBODY, remove(path));
    await rules.only(['owner'], write(path, TOMBSTONE));
  });

  test(`${collection}: a tombstone holds no content`, () =>
    rules.denies('owner', write(path, { ...record, ...TOMBSTONE })));

  test(`${collection}: updatedAt must be the server time`, () =>
    rules.denies('owner', write(path, { ...record, updatedAt: new Date(0) })));

  test(`${collection}: a deleted account cannot write`, async () => {
    await rules.seed({ [accountPath('owner')]: null });
    await rules.denies('owner', write(path, record));
  });
}

test('a Connection with every field at its limit is allowed', () =>
  rules.allows(
    'owner',
    write(CONNECTION_PATH, {
      ...CONNECTION,
      name: '😀'.repeat(80),
      knownAs: '😀'.repeat(80),
      jobTitle: '😀'.repeat(160),
      company: '😀'.repeat(160),
      metAt: '😀'.repeat(160),
      photoUrl: `/i/${'x'.repeat(32)}`,
      emails: Array(20).fill('x'.repeat(254)),
      phones: Array(20).fill('1'.repeat(60)),
      urls: Array(20).fill('x'.repeat(500)),
      tags: Array(60).fill('x'.repeat(40)),
      followUpAt: '2027-12-31',
      followedUpOn: '2027-01-01',
      keepInTouchDays: 366,
      remindAt: SERVER_TIME,
      metAtEventId: 'summit',
      metOn: '2027-01-01',
      cardSeenAt: Date.UTC(2027, 0),
    }),
  ));

test('a Connection with an invalid field is denied', async () => {
  for (const invalidFields of [
    { name: ' ' },
    { name: 'x'.repeat(81) },
    { company: 'x'.repeat(161) },
    { ownerId: 'member' },
    { contactUserId: 'staff' },
    { stage: 'won' },
    { favorite: 'yes' },
    { tags: ['x'.repeat(41)] },
    { emails: Array(21).fill('mei@metro.example') },
    { phones: [5550142] },
    { photoUrl: 'https://tracker.example/pixel.png' },
    { followUpAt: 'tomorrow' },
    { keepInTouchDays: 0 },
    { remindAt: 'now' },
    { cardSeenAt: 'today' },
    { role: 'staff' },
  ]) {
    await rules.denies('owner', write(CONNECTION_PATH, { ...CONNECTION, ...invalidFields }));
  }
});

test('an edit with knownAs can be merged into a tombstone', async () => {
  await rules.seed({ [CONNECTION_PATH]: TOMBSTONE });
  const edit = { favorite: true, knownAs: 'Mei', deleted: deleteField(), updatedAt: SERVER_TIME };
  await rules.allows('owner', merge(CONNECTION_PATH, edit));
});

test('a batch of 400 Connections is allowed', () =>
  rules.allows('owner', (db) => {
    const batch = writeBatch(db);
    for (let index = 0; index < 400; index += 1) {
      batch.set(doc(db, getConnectionPath('owner', `contact-${index}`)), {
        ...CONNECTION,
        contactUserId: null,
      });
    }
    return batch.commit();
  }));

test('a note of 2,000 characters is allowed', () =>
  rules.allows('owner', write(NOTE_PATH, { ...NOTE, text: '😀'.repeat(2000) })));

test('a note with an invalid field is denied', async () => {
  for (const invalidFields of [
    { text: '' },
    { text: 'x'.repeat(2001) },
    { kind: 'email' },
    { contactId: 'a/b' },
    { notedAt: '2027-01-01' },
    { originId: 7 },
    { sharedWith: 'staff' },
  ]) {
    await rules.denies('owner', write(NOTE_PATH, { ...NOTE, ...invalidFields }));
  }
});
