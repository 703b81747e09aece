import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getHolderPath } from '../../../functions/shared/paths/cards.js';
import { getConnectionPath } from '../../../functions/shared/paths/contacts.js';
import { blockPath, userPath } from '../../../functions/shared/paths/core.js';
import {
  createCardOwners,
  readConnection,
  readHeldCard,
  readToken,
  scanCard,
  updateCardSettings,
} from '../card.mjs';
import { createEvent } from '../event.mjs';
import { foundOrganization } from '../organization.mjs';
import { registerAttendee } from '../ticket.mjs';
import { createWorld, refused } from '../world.mjs';

const world = await createWorld();

const listPushTitles = ({ uid }) =>
  world.push.sent.filter(({ userId }) => userId === uid).map(({ payload }) => payload.title);

async function createMemberEvent(person) {
  const organization = await foundOrganization(world);
  await organization.member({ person });
  return createEvent(world, organization, { title: 'Spring Forum' });
}

test('profile setup creates one card link, which a redelivered trigger keeps', async () => {
  const person = await world.person();
  const changes = await world.settle();
  const token = await readToken(world, person);
  await world.redeliver(changes);

  assert.match(token, /^[A-Za-z0-9]{22}$/);
  assert.equal(await readToken(world, person), token);
});

test('a scan gives each person a Connection and the other card, with no shared organization', async () => {
  const { ada, mei } = await createCardOwners(world);
  assert.deepEqual(await scanCard(world, mei, ada), { isMutual: true });

  assert.equal((await readConnection(world, mei, ada)).contactUserId, ada.uid);
  assert.equal((await readConnection(world, ada, mei)).contactUserId, mei.uid);
  assert.deepEqual((await readHeldCard(world, mei, ada)).phones, ['+1 202 555 0142']);
  assert.deepEqual((await readHeldCard(world, ada, mei)).emails, ['mei@metro.example']);
});

test('the owner is notified once, however often the card is scanned', async () => {
  const { ada, mei } = await createCardOwners(world);
  await scanCard(world, mei, ada);
  await world.settle();
  await scanCard(world, mei, ada);
  await world.settle();

  assert.deepEqual(listPushTitles(ada), ['Mei Tanaka exchanged cards with you']);
});

test('a second scan leaves an edited Connection unchanged', async () => {
  const { ada, mei } = await createCardOwners(world);
  await scanCard(world, mei, ada);
  await world.store.update(getConnectionPath(mei.uid, ada.uid), {
    tags: ['speaker'],
    metAt: 'A train',
  });
  const expected = await readConnection(world, mei, ada);

  await scanCard(world, mei, ada, { metOn: '2027-06-01' });
  assert.deepEqual(await readConnection(world, mei, ada), expected);
});

test('two people scanning each other at once get one Connection each', async () => {
  const { ada, mei } = await createCardOwners(world);
  await Promise.all([scanCard(world, mei, ada), scanCard(world, ada, mei)]);

  for (const { uid } of [ada, mei]) {
    assert.equal(await world.store.count({ path: `${userPath(uid)}/connections` }), 1);
  }
});

test('a scan restores a contact that was deleted', async () => {
  const { ada, mei } = await createCardOwners(world);
  await world.store.set(getConnectionPath(mei.uid, ada.uid), { deleted: true });
  await scanCard(world, mei, ada);

  const { name, deleted } = await readConnection(world, mei, ada);
  assert.deepEqual({ name, deleted }, { name: 'Ada Okafor', deleted: undefined });
});

test('with `sendsCard` false the owner gets only the name of the holder', async () => {
  const { ada, mei } = await createCardOwners(world);
  await scanCard(world, mei, ada, { sendsCard: false });

  assert.equal(await readHeldCard(world, ada, mei), null);
  assert.equal(await readConnection(world, ada, mei), null);
  assert.equal((await world.store.get(getHolderPath(ada.uid, mei.uid))).name, 'Mei Tanaka');
});

test('both Connections record an event that the scanner has a ticket for', async () => {
  const { ada, mei } = await createCardOwners(world);
  const event = await createMemberEvent(mei);
  await registerAttendee(world, mei, event);
  await scanCard(world, mei, ada, { event: { orgId: event.orgId, eventId: event.eventId } });

  assert.equal((await readConnection(world, mei, ada)).metAtEventId, event.eventId);
  assert.equal((await readConnection(world, ada, mei)).metAt, 'Spring Forum');
});

test('an event that the scanner has no ticket for is not recorded', async () => {
  const { ada, mei } = await createCardOwners(world);
  const { orgId, eventId } = await createMemberEvent(mei);
  await scanCard(world, mei, ada, { event: { orgId, eventId } });

  assert.equal((await readConnection(world, ada, mei)).metAt, '');
});

test('a detail switched off just before the scan is not handed out', async () => {
  const { ada, mei } = await createCardOwners(world);
  await updateCardSettings(world, ada, { phones: [{ value: '+1 202 555 0142', isShown: false }] });
  await scanCard(world, mei, ada);

  assert.deepEqual((await readHeldCard(world, mei, ada)).phones, []);
});

test('previewCard returns the card and connects nobody', async () => {
  const { ada, mei } = await createCardOwners(world);
  const { card, isExchanged } = await mei.run('previewCard', { token: ada.token });

  assert.deepEqual([card.emails, isExchanged], [['ada@harbor.example'], false]);
  assert.equal(await world.store.get(getHolderPath(ada.uid, mei.uid)), null);
});

test('a scan of the own card is refused', async () => {
  const { ada } = await createCardOwners(world);
  await refused(scanCard(world, ada, ada), 'ownCard');
});

test('an `ownerId` that does not own `token` is refused', async () => {
  const { ada, mei } = await createCardOwners(world);
  const stranger = await world.person();
  await refused(scanCard(world, stranger, mei, { ownerId: ada.uid }), 'mismatch');
});

test('a malformed token is refused', async () => {
  const { ada, mei } = await createCardOwners(world);
  await refused(scanCard(world, mei, ada, { token: ada.token.slice(1) }), 'invalid');
});

test('a signed-out caller is refused', async () => {
  const { ada } = await createCardOwners(world);
  await refused(scanCard(world, world.anonymous, ada), 'unauthenticated');
  await refused(world.anonymous.run('previewCard', { token: ada.token }), 'unauthenticated');
});

test('a caller with no profile is refused', async () => {
  const { ada } = await createCardOwners(world);
  await refused(scanCard(world, await world.person({ name: '' }), ada), 'noProfile');
});

test('a reset token is refused', async () => {
  const { ada, mei } = await createCardOwners(world);
  await ada.run('resetCardLink', { token: ada.token });

  await refused(scanCard(world, mei, ada), 'notShared');
  await refused(mei.run('previewCard', { token: ada.token }), 'notShared');
});

test('a retried resetCardLink keeps the new token', async () => {
  const { ada } = await createCardOwners(world);
  await ada.run('resetCardLink', { token: ada.token });
  const expected = await readToken(world, ada);
  await ada.run('resetCardLink', { token: ada.token });

  assert.equal(await readToken(world, ada), expected);
});

test('a block refuses the exchange in both directions', async () => {
  const { ada, mei } = await createCardOwners(world);
  await world.store.set(blockPath(ada.uid, mei.uid), { name: mei.name });

  await refused(scanCard(world, mei, ada), 'notShared');
  await refused(scanCard(world, ada, mei), 'notShared');
});
