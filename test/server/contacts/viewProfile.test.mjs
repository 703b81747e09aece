import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getHeldCardPath } from '../../../functions/shared/paths/contacts.js';
import { blockPath } from '../../../functions/shared/paths/core.js';
import { saveContacts } from '../contact.mjs';
import { createEvent } from '../event.mjs';
import { foundOrganization } from '../organization.mjs';
import { createWorld, refused } from '../world.mjs';

const world = await createWorld();
const organization = await foundOrganization(world);
const { orgId, staff, member } = organization;
const { eventId: summitId } = await createEvent(world, organization, { title: 'Summit' });
const { eventId: dinnerId } = await createEvent(world, organization, { title: 'Dinner' });

const UNLISTED = { name: 'Gus Andersen', company: 'Harbor Studio', directoryVisible: false };

const viewProfile = (viewer, user) => viewer.run('viewProfile', { userId: user.uid });

const saveHeldCard = (holder, owner, fields = { name: owner.name }) =>
  world.store.set(getHeldCardPath(holder.uid, owner.uid), { ...fields, updatedAt: world.now });

async function getSharedEventTitles(viewer, user) {
  const { sharedEvents } = await viewProfile(viewer, user);
  return sharedEvents.map(({ title }) => title);
}

test('returns only the public fields of a listed member', async () => {
  const user = await member({ name: 'Mei Tanaka', company: 'Metro Transit' });
  assert.deepEqual(await viewProfile(await member(), user), {
    profile: {
      name: 'Mei Tanaka',
      company: 'Metro Transit',
      jobTitle: '',
      headline: '',
      bio: '',
      photoUrl: null,
      interests: ['Design'],
      socialLinks: [],
    },
    sharedEvents: [],
    canMessage: true,
  });
});

test('refuses an unlisted member', async () => {
  await refused(viewProfile(await member(), await member(UNLISTED)), 'notFound');
});

for (const status of ['pending', 'expired', 'cancelled', 'guest']) {
  test(`refuses a viewer whose membership is ${status}`, async () => {
    await refused(viewProfile(await member({ status }), await member()), 'notFound');
  });
}

test("refuses another organization's staff", async () => {
  const other = await foundOrganization(world, { name: 'River Rowers' });
  await refused(viewProfile(other.staff, await member()), 'notFound');
});

test('refuses a signed-out caller', async () => {
  await refused(viewProfile(world.anonymous, staff), 'unauthenticated');
});

test('refuses an unknown userId', async () => {
  await refused(viewProfile(staff, { uid: 'unknown' }), 'notFound');
});

test('refuses a userId that is a path', async () => {
  await refused(viewProfile(staff, { uid: `${staff.uid}/notes/first` }), 'invalid');
});

test('a Connection written by the viewer grants no access', async () => {
  const [viewer, user] = await Promise.all([member(), member(UNLISTED)]);
  await saveContacts(world, viewer, [{ name: user.name, contactUserId: user.uid }]);
  await refused(viewProfile(viewer, user), 'notFound');
});

test('staff can view an unlisted member of their roster', async () => {
  const { profile } = await viewProfile(staff, await member(UNLISTED));
  assert.equal(profile.company, UNLISTED.company);
});

test('a shared group grants access to an unlisted member', async () => {
  const [viewer, other, user] = await Promise.all([member(), member(), member(UNLISTED)]);
  await user.run('createGroup', {
    conversationId: randomUUID(),
    orgId,
    name: 'Committee',
    photoUrl: null,
    userIds: [viewer.uid, other.uid],
  });
  assert.equal((await viewProfile(viewer, user)).profile.company, UNLISTED.company);
});

test('an exchange alone omits the fields that a card can switch off', async () => {
  const [viewer, user] = await Promise.all([
    member(),
    world.person({ ...UNLISTED, bio: 'Retired' }),
  ]);
  await saveHeldCard(viewer, user);
  const { profile } = await viewProfile(viewer, user);
  assert.deepEqual([profile.bio, profile.company], ['Retired', '']);
});

test('canMessage is false without a shared organization', async () => {
  const [viewer, user] = await Promise.all([member(), world.person()]);
  await saveHeldCard(viewer, user);
  assert.equal((await viewProfile(viewer, user)).canMessage, false);
});

test('a withdrawn card grants no access', async () => {
  const [viewer, user] = await Promise.all([member(), member(UNLISTED)]);
  await saveHeldCard(viewer, user, { deleted: true });
  await refused(viewProfile(viewer, user), 'notFound');
});

test('a block refuses both directions', async () => {
  const [blocker, blocked] = await Promise.all([member(), member()]);
  await saveHeldCard(blocked, blocker);
  await world.store.set(blockPath(blocker.uid, blocked.uid), { name: blocked.name });
  await refused(viewProfile(blocker, blocked), 'notFound');
  await refused(viewProfile(blocked, blocker), 'notFound');
});

test('the caller can view their own profile, without Message', async () => {
  const user = await world.person(UNLISTED);
  const { profile, canMessage } = await viewProfile(user, user);
  assert.deepEqual([profile.name, canMessage], [UNLISTED.name, false]);
});

test('sharedEvents holds only events for which both have tickets', async () => {
  const viewer = await member({ eventIds: [summitId] });
  const user = await member({ eventIds: [summitId, dinnerId] });
  assert.deepEqual(await getSharedEventTitles(viewer, user), ['Summit']);
});

test('an exchange reveals the sharedEvents of an unlisted member', async () => {
  const viewer = await member({ eventIds: [summitId] });
  const user = await member({ ...UNLISTED, eventIds: [summitId] });
  await saveHeldCard(viewer, user);
  assert.deepEqual(await getSharedEventTitles(viewer, user), ['Summit']);
});

test('roster access alone reveals no sharedEvents', async () => {
  const viewer = await member({ role: 'staff', eventIds: [summitId] });
  const user = await member({ ...UNLISTED, eventIds: [summitId] });
  assert.deepEqual(await getSharedEventTitles(viewer, user), []);
});
