import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../functions/shared/dates.js';
import { notify, reviseNotifications } from '../../../functions/src/notifications/index.js';
import { createAudience, POST } from './support.mjs';

async function failedPushToAda() {
  const audience = await createAudience(['ada', 'mei']);
  audience.unreachable.add('ada');
  await audience.tell(POST);
  const attemptsTo = (uid) => audience.attempts.filter(({ userId }) => userId === uid);
  return { ...audience, attemptsTo };
}

test('a failed push is sent again once it is due, under the same id, by one of two sweeps', async () => {
  const { world, unreachable, attemptsTo, pendingPushes } = await failedPushToAda();
  unreachable.clear();
  await world.sweep();
  assert.equal(attemptsTo('ada').length, 1);

  world.advance(MINUTE);
  await Promise.all([world.sweep(), world.sweep()]);
  const [first, ...retries] = attemptsTo('ada');
  assert.deepEqual(retries, [first]);
  assert.equal(attemptsTo('mei').length, 1);
  assert.notEqual(attemptsTo('mei')[0].id, first.id);
  assert.equal(await pendingPushes(), 0);
});

test('a push that keeps failing is given up, and its record stays', async () => {
  const { world, attemptsTo, pendingPushes, inboxOf } = await failedPushToAda();
  for (let day = 0; day < 10; day += 1) {
    world.advance(DAY);
    await world.sweep();
  }
  assert.equal(attemptsTo('ada').length, 9);
  assert.equal(await pendingPushes(), 0);
  assert.equal((await inboxOf('ada')).length, 1);
});

test('a retry carries the revised words, and stops once the notification is removed', async () => {
  const { world, attemptsTo, pendingPushes } = await failedPushToAda();
  for (const revision of [{ changes: { body: 'Doors open at seven.' } }, { remove: true }]) {
    await reviseNotifications(world.ctx, { cause: POST.cause, ...revision });
    world.advance(10 * MINUTE);
    await world.sweep();
  }
  assert.deepEqual(
    attemptsTo('ada').map(({ body }) => body),
    [POST.body, 'Doors open at seven.'],
  );
  assert.equal(await pendingPushes(), 0);
});

test('with no provider the record is made and nothing piles up', async () => {
  const { world, inboxOf, pendingPushes } = await createAudience(['ada']);
  await notify({ ...world.ctx, push: null }, { ...POST, userIds: ['ada'] });
  assert.equal((await inboxOf('ada')).length, 1);
  assert.equal(await pendingPushes(), 0);
});
