import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { getNotePath } from '../../../functions/shared/paths/contacts.js';
import { blockPath } from '../../../functions/shared/paths/core.js';
import { MAX_EXPORTS_PER_DAY } from '../../../functions/src/privacy/dataExport.js';
import { createCardOwner, scanCard } from '../card.mjs';
import { refused } from '../world.mjs';
import { createActiveUser } from './activeUser.mjs';

const { world, organization, user, ticket } = await createActiveUser();
const { text } = await user.run('exportPersonalData');
const { exportedAt, ...sections } = JSON.parse(text);

const isEmptyList = (value) => Array.isArray(value) && value.length === 0;

// Also fails when a new area stores personal data that `createActiveUser` does not create.
test('every area exports data for a user of every feature', () => {
  const emptyAreaNames = Object.keys(sections).filter((areaName) =>
    Object.values(sections[areaName]).every(isEmptyList),
  );
  assert.deepEqual(emptyAreaNames, []);
});

test('instants are ISO 8601 strings', () => {
  assert.equal(exportedAt, world.now.toISOString());
  assert.equal(sections.auth.createdAt, '2027-02-01T12:00:00.000Z');
});

test('the export includes the cards that the user holds', () => {
  const names = sections.contacts.heldCards.map(({ name }) => name);
  assert.deepEqual(names, ['Mei Tanaka']);
});

test('the export omits ticket, membership and card tokens', async () => {
  const { cardToken } = await organization.membershipOf(user);
  for (const token of [ticket.qrToken, cardToken, user.token]) assert.ok(!text.includes(token));
});

test("the export omits another user's notes", () => {
  assert.doesNotMatch(text, /Call on/);
});

test('the card holders do not disclose who has blocked the user', async () => {
  const [owner, holder] = await Promise.all([createCardOwner(world), createCardOwner(world)]);
  await scanCard(world, holder, owner);
  await world.store.set(blockPath(holder.uid, owner.uid), { name: owner.name });
  await world.settle();

  const ownerExport = await owner.run('exportPersonalData');
  assert.deepEqual(JSON.parse(ownerExport.text).cards.holders, []);
});

test('an export of over 32 MB is returned compressed and whole', async () => {
  const author = await world.person();
  // Notes above the rules' length limit reach the size in few writes.
  const expectedTexts = Array(36).fill('x'.repeat(900_000));
  for (const [index, noteText] of expectedTexts.entries()) {
    await world.quietStore.set(getNotePath(author.uid, `note-${index}`), { text: noteText });
  }

  const { gzipBase64 } = await author.run('exportPersonalData');
  const { contacts } = JSON.parse(gunzipSync(Buffer.from(gzipBase64, 'base64')));
  assert.deepEqual(
    contacts.notes.map((note) => note.text),
    expectedTexts,
  );
});

test('a signed-out caller is refused', () =>
  refused(world.anonymous.run('exportPersonalData'), 'unauthenticated'));

test('an export beyond MAX_EXPORTS_PER_DAY is refused', async () => {
  const otherUser = await world.person();
  for (let count = 0; count < MAX_EXPORTS_PER_DAY; count += 1) {
    await otherUser.run('exportPersonalData');
  }
  await refused(otherUser.run('exportPersonalData'), 'rateLimited');
});
