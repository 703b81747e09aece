import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getConnectionPath } from '../../../functions/shared/paths/contacts.js';
import { preferencesPath } from '../../../functions/shared/paths/core.js';
import { saveContacts } from '../contact.mjs';
import { createWorld } from '../world.mjs';

// The world's clock starts at 2027-02-01T12:00Z.
const DUE_DATE = '2027-02-10';

async function createScenario({ timezone = 'UTC', ...contactFields }) {
  const world = await createWorld();
  const owner = await world.person();
  const setTimeZone = (zone) => world.store.set(preferencesPath(owner.uid), { timezone: zone });
  await setTimeZone(timezone);
  const [contactId] = await saveContacts(world, owner, [{ name: 'Mei Tanaka', ...contactFields }]);
  await world.sweep();

  /** Returns the total number of pushes sent. */
  async function sweepAt(instant) {
    world.setNow(instant);
    await world.sweep();
    return world.push.sent.length;
  }

  const connectionPath = getConnectionPath(owner.uid, contactId);
  const editContact = (fields) =>
    world.store.merge(connectionPath, { ...fields, remindAt: world.now });
  return { world, owner, contactId, connectionPath, setTimeZone, sweepAt, editContact };
}

for (const [timezone, expectedInstant] of [
  ['Pacific/Auckland', '2027-02-09T19:00Z'],
  ['Pacific/Honolulu', '2027-02-10T18:00Z'],
]) {
  test(`notifies at 08:00 on the due date in ${timezone}`, async () => {
    const { sweepAt } = await createScenario({ timezone, followUpAt: DUE_DATE });
    assert.equal(await sweepAt(Date.parse(expectedInstant) - 1), 0);
    assert.equal(await sweepAt(expectedInstant), 1);
  });
}

test('the push names the contact, links to the profile and omits note text', async () => {
  const { world, owner, contactId, sweepAt } = await createScenario({
    followUpAt: DUE_DATE,
    company: 'Metro Transit',
    notes: [{ text: 'Confidential' }],
  });
  await sweepAt('2027-02-10T08:00Z');

  const [{ userId, payload }] = world.push.sent;
  assert.deepEqual(
    [userId, payload.title, payload.body, payload.link],
    [owner.uid, 'Follow up with Mei Tanaka today', 'Metro Transit', `/people/${contactId}`],
  );
});

test('follow-ups on one date share a push that links to the due list', async () => {
  const { world, owner, sweepAt } = await createScenario({ followUpAt: DUE_DATE });
  await saveContacts(world, owner, [{ name: 'Bea Lindqvist', followUpAt: DUE_DATE }]);
  await sweepAt('2027-02-10T08:00Z');

  assert.deepEqual(
    world.push.sent.map(({ payload }) => [payload.title, payload.body, payload.link]),
    [
      [
        'You have follow-ups today',
        'Bea Lindqvist, Mei Tanaka',
        '/community?pane=contacts&filter=due',
      ],
    ],
  );
});

test("a batch boundary does not split one owner's follow-ups", async () => {
  const world = await createWorld();
  const owners = await Promise.all([world.person(), world.person()]);
  // Connections with an equal `remindAt` are read in path order, 100 at a time.
  const [firstOwner, secondOwner] = owners.sort((a, b) => (a.uid < b.uid ? -1 : 1));
  const buildContact = (name) => ({ name, followUpAt: '2027-02-01' });
  await saveContacts(world, firstOwner, Array(99).fill(buildContact('Colm Walsh')));
  await saveContacts(world, secondOwner, ['Bea Lindqvist', 'Mei Tanaka'].map(buildContact));
  await world.sweep();

  const pushes = world.push.sent.filter(({ userId }) => userId === secondOwner.uid);
  assert.deepEqual(
    pushes.map(({ payload }) => payload.body),
    ['Bea Lindqvist, Mei Tanaka'],
  );
});

test('saving the same date again does not repeat the notification', async () => {
  const { sweepAt, editContact } = await createScenario({ followUpAt: DUE_DATE });
  await sweepAt('2027-02-10T08:00Z');
  await editContact({ followUpAt: DUE_DATE });
  assert.equal(await sweepAt('2027-02-10T09:00Z'), 1);
});

test('an overdue follow-up does not notify on later days', async () => {
  const { sweepAt } = await createScenario({ followUpAt: DUE_DATE });
  await sweepAt('2027-02-10T08:00Z');
  assert.equal(await sweepAt('2027-02-11T08:00Z'), 1);
});

test('a snoozed follow-up notifies again on its new date', async () => {
  const { sweepAt, editContact } = await createScenario({ followUpAt: DUE_DATE });
  await sweepAt('2027-02-10T08:00Z');
  await editContact({ followUpAt: '2027-02-13' });
  assert.equal(await sweepAt('2027-02-13T07:59Z'), 1);
  assert.equal(await sweepAt('2027-02-13T08:00Z'), 2);
});

test('a follow-up set for today after 08:00 notifies on the next sweep', async () => {
  const { world } = await createScenario({ followUpAt: '2027-02-01' });
  assert.equal(world.push.sent.length, 1);
});

test('a follow-up completed early does not notify', async () => {
  const { sweepAt, editContact } = await createScenario({ followUpAt: DUE_DATE });
  await editContact({ followUpAt: null, followedUpOn: '2027-02-01' });
  assert.equal(await sweepAt('2027-02-10T08:00Z'), 0);
});

test('a deleted contact does not notify', async () => {
  const { world, connectionPath, sweepAt } = await createScenario({ followUpAt: DUE_DATE });
  await world.store.set(connectionPath, { deleted: true, updatedAt: world.now });
  assert.equal(await sweepAt('2027-02-10T08:00Z'), 0);
});

test('a time zone change after scheduling moves the notification', async () => {
  const scenario = await createScenario({ timezone: 'Pacific/Honolulu', followUpAt: DUE_DATE });
  await scenario.setTimeZone('Pacific/Auckland');
  assert.equal(await scenario.sweepAt('2027-02-09T19:00Z'), 1);
});

test('an unknown time zone falls back to UTC', async () => {
  const { sweepAt } = await createScenario({ timezone: 'Mars/Olympus', followUpAt: DUE_DATE });
  assert.equal(await sweepAt('2027-02-10T08:00Z'), 1);
});

test('keepInTouchDays counts from the latest note', async () => {
  const { sweepAt } = await createScenario({
    keepInTouchDays: 14,
    notes: [
      { text: 'Earlier', notedAt: new Date('2027-01-20T12:00Z') },
      { text: 'Latest', notedAt: new Date('2027-01-27T12:00Z') },
    ],
  });
  assert.equal(await sweepAt('2027-02-03T08:00Z'), 0);
  assert.equal(await sweepAt('2027-02-10T08:00Z'), 1);
});

test('nonexistent dates do not block other reminders', async () => {
  const { world, owner, sweepAt } = await createScenario({ followUpAt: DUE_DATE });
  await saveContacts(world, owner, [
    { name: 'Invalid followUpAt', followUpAt: '2027-02-31' },
    { name: 'Invalid followedUpOn', keepInTouchDays: 7, followedUpOn: '2027-02-31' },
    { name: 'Year overflow', keepInTouchDays: 366, followedUpOn: '9999-12-31' },
  ]);
  assert.equal(await sweepAt('2027-02-10T08:00Z'), 1);
});

test('the sweep leaves updatedAt unchanged', async () => {
  const { world, connectionPath, sweepAt } = await createScenario({ followUpAt: DUE_DATE });
  const { updatedAt } = await world.store.get(connectionPath);
  await sweepAt('2027-02-10T08:00Z');
  assert.deepEqual((await world.store.get(connectionPath)).updatedAt, updatedAt);
});
