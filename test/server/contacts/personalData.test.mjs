import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getConnectionPath } from '../../../functions/shared/paths/contacts.js';
import { personalData } from '../../../functions/src/contacts/personalData.js';
import { saveContacts } from '../contact.mjs';
import { createWorld } from '../world.mjs';

const world = await createWorld();
const MEI = { name: 'Mei Tanaka', notes: [{ text: 'Maps' }] };

test('collect returns contacts and notes without tombstones', async () => {
  const owner = await world.person();
  await saveContacts(world, owner, [MEI]);
  await world.store.set(getConnectionPath(owner.uid, 'deleted'), { deleted: true });

  const { contacts, notes } = await personalData.collect(owner.uid, world.ctx);
  assert.deepEqual(
    contacts.map(({ name }) => name),
    ['Mei Tanaka'],
  );
  assert.deepEqual(
    notes.map(({ text }) => text),
    ['Maps'],
  );
});

test('erase removes more than one batch over several calls', async () => {
  const owner = await world.person();
  await saveContacts(world, owner, [{ ...MEI, notes: Array(401).fill({ text: 'Maps' }) }]);

  assert.equal(await personalData.erase(owner, world.ctx), false);
  assert.equal(await personalData.erase(owner, world.ctx), true);
  assert.deepEqual(await personalData.collect(owner.uid, world.ctx), {
    contacts: [],
    notes: [],
    heldCards: [],
  });
});

test("erase unlinks another user's contact and keeps their notes", async () => {
  const [owner, deletedUser] = await Promise.all([world.person(), world.person()]);
  await saveContacts(world, owner, [{ ...MEI, contactUserId: deletedUser.uid }]);
  await personalData.erase(deletedUser, world.ctx);

  const { contacts, notes } = await personalData.collect(owner.uid, world.ctx);
  assert.deepEqual(
    [contacts[0].name, contacts[0].contactUserId, notes[0].text],
    ['Mei Tanaka', null, 'Maps'],
  );
});

/** Returns the names in the contact list of someone who saved the erased user with `fields`. */
async function listNamesAfterErasure(fields) {
  const [owner, deletedUser] = await Promise.all([world.person(), world.person()]);
  await saveContacts(world, owner, [{ name: MEI.name, contactUserId: deletedUser.uid, ...fields }]);
  await personalData.erase(deletedUser, world.ctx);
  const { contacts } = await personalData.collect(owner.uid, world.ctx);
  return contacts.map(({ name }) => name);
}

test("erase removes another user's contact that holds only what an exchange wrote", async () => {
  const meeting = { metAt: 'Spring Forum', metAtEventId: 'forum', metOn: '2027-02-01' };
  assert.deepEqual(await listNamesAfterErasure(meeting), []);
});

test("erase keeps another user's contact to which they added a detail", async () => {
  for (const fields of [{ tags: ['GIS'] }, { favorite: true }, { metAt: 'On the ferry' }]) {
    assert.deepEqual(await listNamesAfterErasure(fields), [MEI.name]);
  }
});
