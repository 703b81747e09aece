import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBrowserLink } from '../../../functions/shared/cards/links.js';
import {
  getCardLinkPath,
  getCardSettingsPath,
  getHolderPath,
} from '../../../functions/shared/paths/cards.js';
import { getConnectionPath, getHeldCardPath } from '../../../functions/shared/paths/contacts.js';
import { buildRepliesQuery } from '../../../functions/shared/queries/cards.js';
import { area } from '../../../functions/src/cards/index.js';
import { createCardOwners, readHeldCard, scanCard, updateCardSettings } from '../card.mjs';
import { foundOrganization } from '../organization.mjs';
import { createWorld } from '../world.mjs';

const world = await createWorld();

const PRIVATE_DETAILS = /ada@harbor\.example|555 0142/;

/** Mei shares an organization with Ada and has written her own contact record about Ada. */
async function createFellowMembers() {
  const { ada, mei } = await createCardOwners(world);
  const { orgId, staff, member } = await foundOrganization(world);
  await member({ person: ada });
  await member({ person: mei });
  await world.store.set(getConnectionPath(mei.uid, ada.uid), {
    contactUserId: ada.uid,
    name: ada.name,
  });
  await world.settle();
  return { orgId, staff, ada, mei };
}

function assertPublicOnly(result, owner) {
  const json = JSON.stringify(result);
  assert.ok(json.includes(owner.name));
  assert.ok(!json.includes(owner.token));
  assert.doesNotMatch(json, PRIVATE_DETAILS);
}

async function createOwnerWithActivity() {
  const { ada, mei } = await createCardOwners(world);
  await scanCard(world, mei, ada);
  await world.request('POST', getBrowserLink(ada.token), {
    body: { name: 'Imani', phone: '555 0129' },
  });
  await world.settle();
  return { ada, mei };
}

test('a self-written contact receives no card when the owner edits it', async () => {
  const { ada, mei } = await createFellowMembers();
  await updateCardSettings(world, ada, { pronouns: 'she/her' });
  await world.settle();

  assert.equal(await readHeldCard(world, mei, ada), null);
});

test('viewProfile gives a self-written contact no card details', async () => {
  const { ada, mei } = await createFellowMembers();
  assertPublicOnly(await mei.run('viewProfile', { userId: ada.uid }), ada);
});

test('viewProfile gives staff no card details', async () => {
  const { ada, staff } = await createFellowMembers();
  assertPublicOnly(await staff.run('viewProfile', { userId: ada.uid }), ada);
});

test('the directory has no card details', async () => {
  const { orgId, ada, mei } = await createFellowMembers();
  assertPublicOnly(await mei.run('searchDirectory', { orgId, text: 'Ada' }), ada);
});

test('collect returns the settings, holders and replies', async () => {
  const { ada } = await createOwnerWithActivity();
  const { settings, holders, replies } = await area.personalData.collect(ada.uid, world.ctx);

  assert.deepEqual(
    [settings.emails[0].value, holders[0].name, replies[0].name],
    ['ada@harbor.example', 'Mei Tanaka', 'Imani'],
  );
});

test('erase empties the copies that other people hold', async () => {
  const { ada, mei } = await createOwnerWithActivity();
  assert.equal(await area.personalData.erase(ada, world.ctx), true);
  await world.settle();

  const { deleted, emails } = await readHeldCard(world, mei, ada);
  assert.deepEqual({ deleted, emails }, { deleted: true, emails: undefined });
});

test('erase removes every other card record of the user', async () => {
  const { ada, mei } = await createOwnerWithActivity();
  await area.personalData.erase(ada, world.ctx);

  const records = await world.store.getAll([
    getCardSettingsPath(ada.uid),
    getCardLinkPath(ada.uid),
    getHolderPath(ada.uid, mei.uid),
    getHolderPath(mei.uid, ada.uid),
    getHeldCardPath(ada.uid, mei.uid),
  ]);
  assert.deepEqual(records.filter(Boolean), []);
  assert.deepEqual(await world.store.find(buildRepliesQuery({ ownerId: ada.uid })), []);
});
