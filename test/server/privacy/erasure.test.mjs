import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../functions/shared/dates.js';
import { cardLink } from '../../../functions/shared/links.js';
import { PAYMENTS } from '../../../functions/shared/paths/payments.js';
import { areas } from '../../../functions/src/areas.js';
import { readMessage } from '../message.mjs';
import { getImageStatus } from '../messages/support.mjs';
import { createActiveUser, IDENTITY_PATTERN } from './activeUser.mjs';
import { deleteAccount, scanDatabase } from './support.mjs';

const EXPECTED_COLLECTIONS = `
  accounts addresses cardHolders cardReplies cardSettings blocks connections conversations directory
  directorySearch heldCards jobs mailSubscriptions memberOffers memberships messages mutedSenders
  notes notificationRevisions notifications payments posts registrations reports rosterLog
  rosterSearch seats users`
  .trim()
  .split(/\s+/);

test('deleting a user of every feature', async (context) => {
  const { world, user, greeting, imageUrls, otherUserPaths } = await createActiveUser();

  await context.test('starts with their identity in every collection that stores one', async () => {
    const paths = await scanDatabase(world, IDENTITY_PATTERN);
    const collections = new Set(paths.map((path) => path.split('/').at(-2)));
    const missingCollections = EXPECTED_COLLECTIONS.filter((name) => !collections.has(name));
    assert.deepEqual(missingCollections, []);
  });

  await deleteAccount(world, user);
  await world.redeliver(await world.settle());

  await context.test('leaves their identity only in what another user wrote', async () => {
    assert.deepEqual(await scanDatabase(world, IDENTITY_PATTERN), otherUserPaths);
  });
  await context.test('removes the Auth user', () =>
    assert.rejects(world.auth.getUser(user.uid), { code: 'auth/user-not-found' }),
  );
  await context.test('removes their images', async () => {
    for (const imageUrl of imageUrls) assert.equal(await getImageStatus(world, imageUrl), 404);
  });
  await context.test("removes their card's web page", async () => {
    const { body } = await world.request('GET', cardLink(user.token));
    assert.match(body, /no longer shared/);
  });
  await context.test('keeps their message, anonymized', async () => {
    const { senderId, text } = await readMessage(world, greeting);
    assert.deepEqual([senderId, text], [null, '[removed] here: [removed] or [removed]']);
  });
  await context.test('keeps the amounts of their payments', async () => {
    const payments = await world.store.find({ path: PAYMENTS, where: [['status', '==', 'paid']] });
    assert.deepEqual(new Set(payments.map(({ amount }) => amount)), new Set([2500, 9500]));
  });
});

/** Returns `area` with an `erase` that throws once, after its writes and before the cursor is saved. */
function interruptFirstErase(area) {
  let hasThrown = false;
  async function erase(input, ctx) {
    const isErased = await area.personalData.erase(input, ctx);
    if (hasThrown) return isErased;
    hasThrown = true;
    throw new Error('The instance was terminated.');
  }
  return { ...area, personalData: { ...area.personalData, erase } };
}

test('the sweep finishes an erasure that is interrupted repeatedly', async () => {
  const areaNames = ['auth', 'cards', 'contacts', 'messages', 'privacy', 'tickets'];
  const interruptedAreas = areaNames.map((name) => [name, interruptFirstErase(areas[name])]);
  const { world, user, otherUserPaths } = await createActiveUser({
    areas: { ...areas, ...Object.fromEntries(interruptedAreas) },
  });
  await deleteAccount(world, user);
  await world.settle();

  for (let retryCount = 0; retryCount < areaNames.length; retryCount += 1) {
    world.advance(MINUTE);
    await world.sweep();
  }
  assert.deepEqual(await scanDatabase(world, IDENTITY_PATTERN), otherUserPaths);
});
