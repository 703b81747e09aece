import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getHolderPath } from '../../../functions/shared/paths/cards.js';
import { getHeldCardPath } from '../../../functions/shared/paths/contacts.js';
import { blockPath, userPath } from '../../../functions/shared/paths/core.js';
import {
  createCardOwners,
  createShownEntries,
  readConnection,
  readHeldCard,
  readToken,
  scanCard,
  updateCardSettings,
} from '../card.mjs';
import { foundOrganization } from '../organization.mjs';
import { createWorld, refused } from '../world.mjs';

const world = await createWorld();

async function createExchangedPair() {
  const { ada, mei } = await createCardOwners(world);
  await scanCard(world, mei, ada);
  await world.settle();
  return { ada, mei };
}

async function updateProfile({ uid }, fields) {
  await world.store.update(userPath(uid), fields);
  return world.settle();
}

async function addBadge(person, { status }) {
  const organization = await foundOrganization(world, { name: 'Harbor Guild' });
  if (status) await organization.member({ person, status });
  await updateCardSettings(world, person, { badgeOrgId: organization.orgId });
  await world.settle();
  return organization;
}

function assertTombstone(record) {
  assert.deepEqual(Object.keys(record).sort(), ['deleted', 'id', 'updatedAt']);
}

test('a new job reaches the holder, marked as updated', async () => {
  const { ada, mei } = await createExchangedPair();
  await updateProfile(ada, { jobTitle: 'Director' });

  const { jobTitle, changedFields, changedAt } = await readHeldCard(world, mei, ada);
  assert.deepEqual([jobTitle, changedFields, changedAt], ['Director', ['jobTitle'], world.now]);
});

test('a new number reaches the holder, marked as updated', async () => {
  const { ada, mei } = await createExchangedPair();
  await updateCardSettings(world, ada, { phones: createShownEntries('+44 20 7946 0000') });
  await world.settle();

  const { phones, changedFields } = await readHeldCard(world, mei, ada);
  assert.deepEqual([phones, changedFields], [['+44 20 7946 0000'], ['phones']]);
});

test('a switched-off detail leaves every record of the holder, unannounced', async () => {
  const { ada, mei } = await createExchangedPair();
  await updateCardSettings(world, ada, { hiddenFields: ['company'] });
  await world.settle();

  const heldCard = await readHeldCard(world, mei, ada);
  assert.doesNotMatch(
    JSON.stringify([heldCard, await readConnection(world, mei, ada)]),
    /Harbor Studio/,
  );
  assert.equal(heldCard.changedAt, null);
});

test('a redelivered older change leaves the held card untouched', async () => {
  const { ada, mei } = await createExchangedPair();
  const olderChanges = await updateProfile(ada, { jobTitle: 'Director' });
  await updateProfile(ada, { jobTitle: 'Partner' });
  const expected = await readHeldCard(world, mei, ada);
  await world.redeliver(olderChanges);

  assert.deepEqual(await readHeldCard(world, mei, ada), expected);
});

test('an update reaches holders past the first page', async () => {
  const { ada } = await createExchangedPair();
  const holderIds = Array.from({ length: 230 }, (_, index) => `holder-${index}`);
  await world.quietStore.batch((writer) => {
    for (const holderId of holderIds) {
      writer.set(getHolderPath(ada.uid, holderId), {
        ownerId: ada.uid,
        holderId,
        status: 'active',
      });
    }
  });
  await updateProfile(ada, { company: 'Fjord' });

  const heldCards = await world.store.getAll(
    holderIds.map((holderId) => getHeldCardPath(holderId, ada.uid)),
  );
  assert.equal(heldCards.filter((heldCard) => heldCard?.company === 'Fjord').length, 230);
});

test('a member can show the badge of their organization', async () => {
  const { ada, mei } = await createExchangedPair();
  await addBadge(ada, { status: 'active' });
  assert.equal((await readHeldCard(world, mei, ada)).badge.name, 'Harbor Guild');
});

for (const status of [null, 'guest', 'pending', 'expired']) {
  test(`a person with membership status ${status} gets no badge`, async () => {
    const { ada, mei } = await createExchangedPair();
    await addBadge(ada, { status });
    assert.equal((await readHeldCard(world, mei, ada)).badge, null);
  });
}

test('a cancelled membership removes the badge from held cards', async () => {
  const { ada, mei } = await createExchangedPair();
  const organization = await addBadge(ada, { status: 'active' });
  await organization.changeMembership(ada, { status: 'cancelled' });
  await world.settle();

  assert.equal((await readHeldCard(world, mei, ada)).badge, null);
});

test('a renamed organization is renamed on held cards', async () => {
  const { ada, mei } = await createExchangedPair();
  const organization = await addBadge(ada, { status: 'active' });
  await organization.change({ name: 'Quay Guild' });
  await world.settle();

  assert.equal((await readHeldCard(world, mei, ada)).badge.name, 'Quay Guild');
});

test('stopSharingCard empties the held card and keeps the contact', async () => {
  const { ada, mei } = await createExchangedPair();
  await ada.run('stopSharingCard', { holderId: mei.uid });

  assertTombstone(await readHeldCard(world, mei, ada));
  assert.equal((await readConnection(world, mei, ada)).name, 'Ada Okafor');
});

test('stopSharingCard resets the link once, even if retried', async () => {
  const { ada, mei } = await createExchangedPair();
  await ada.run('stopSharingCard', { holderId: mei.uid });
  const token = await readToken(world, ada);
  await ada.run('stopSharingCard', { holderId: mei.uid });

  assert.notEqual(token, ada.token);
  assert.equal(await readToken(world, ada), token);
});

test('a stopped holder is refused with the new token too', async () => {
  const { ada, mei } = await createExchangedPair();
  await ada.run('stopSharingCard', { holderId: mei.uid });
  const token = await readToken(world, ada);

  await refused(scanCard(world, mei, ada, { token }), 'notShared');
  await refused(mei.run('previewCard', { token }), 'notShared');
});

test('a stopped holder gets no later update', async () => {
  const { ada, mei } = await createExchangedPair();
  await ada.run('stopSharingCard', { holderId: mei.uid });
  await updateProfile(ada, { jobTitle: 'Director' });

  assertTombstone(await readHeldCard(world, mei, ada));
});

test('scanning a stopped holder does not resume sharing', async () => {
  const { ada, mei } = await createExchangedPair();
  await ada.run('stopSharingCard', { holderId: mei.uid });

  assert.deepEqual(await scanCard(world, ada, mei), { isMutual: false });
  assertTombstone(await readHeldCard(world, mei, ada));
});

test('resumeSharingCard restores the held card', async () => {
  const { ada, mei } = await createExchangedPair();
  await ada.run('stopSharingCard', { holderId: mei.uid });
  await ada.run('resumeSharingCard', { holderId: mei.uid });

  assert.deepEqual((await readHeldCard(world, mei, ada)).emails, ['ada@harbor.example']);
});

test('resumeSharingCard is refused during a block', async () => {
  const { ada, mei } = await createExchangedPair();
  await ada.run('stopSharingCard', { holderId: mei.uid });
  await world.store.set(blockPath(mei.uid, ada.uid), { name: ada.name });

  await refused(ada.run('resumeSharingCard', { holderId: mei.uid }), 'blocked');
});

for (const command of ['stopSharingCard', 'resumeSharingCard']) {
  test(`${command} refuses a holderId that never had the card`, async () => {
    const { ada, mei } = await createCardOwners(world);
    await refused(ada.run(command, { holderId: mei.uid }), 'notFound');
  });
}

test('a block empties both held cards', async () => {
  const { ada, mei } = await createExchangedPair();
  await world.store.set(blockPath(ada.uid, mei.uid), { name: mei.name });
  await world.settle();

  assertTombstone(await readHeldCard(world, mei, ada));
  assertTombstone(await readHeldCard(world, ada, mei));
});

test('removing a block restores the held card', async () => {
  const { ada, mei } = await createExchangedPair();
  await world.store.set(blockPath(ada.uid, mei.uid), { name: mei.name });
  await world.settle();
  await world.store.remove(blockPath(ada.uid, mei.uid));
  await world.settle();

  assert.equal((await readHeldCard(world, mei, ada)).company, 'Harbor Studio');
});
