import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEvent } from '../event.mjs';
import { foundOrganization } from '../organization.mjs';
import { createWorld, refused } from '../world.mjs';

const world = await createWorld();
const organization = await foundOrganization(world);
const { orgId, staff } = organization;
const member = await organization.member();

await createEvent(world, organization, { title: 'Repair café', openToGuests: true });
await createEvent(world, organization, { title: 'Repair clinic', venueName: 'Boathouse' });
await createEvent(world, organization, { title: 'Repair draft', draft: true });

async function searchTitles(person, text) {
  const { events } = await person.run('searchEvents', { orgId, text });
  return events.map((event) => event.title).sort();
}

test('matches without case or accents', async () => {
  assert.deepEqual(await searchTitles(member, 'CAFE'), ['Repair café']);
});

test('matches word prefixes across fields', async () => {
  assert.deepEqual(await searchTitles(member, 'rep boat'), ['Repair clinic']);
});

test('staff find drafts', async () => {
  assert.deepEqual(await searchTitles(staff, 'draft'), ['Repair draft']);
});

test('a member finds no drafts', async () => {
  assert.deepEqual(await searchTitles(member, 'repair'), ['Repair café', 'Repair clinic']);
});

test('a guest finds only open events', async () => {
  const guest = await organization.member({ status: 'guest' });
  assert.deepEqual(await searchTitles(guest, 'repair'), ['Repair café']);
});

test('an outsider is refused', async () => {
  await refused(searchTitles(await world.person(), 'repair'), 'forbidden');
});

test('a renamed event no longer matches its previous title', async () => {
  const { updateEvent } = await createEvent(world, organization, { title: 'Picnic' });
  await updateEvent({ title: 'Barbecue' });
  assert.deepEqual(await searchTitles(member, 'picnic'), []);
});
