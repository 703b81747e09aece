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
  assert.deepEqual(await personalData.collect(owner.uid, world.ctx), { contacts: [], notes: [] });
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
