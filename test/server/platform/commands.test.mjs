import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { DAY } from '../../../functions/shared/dates.js';
import { membershipPath, orgPath } from '../../../functions/shared/paths/core.js';
import { id, instant, personName } from '../../../functions/shared/schemas.js';
import { createRegistry } from '../../../functions/src/createServer.js';
import {
  affiliated,
  anyone,
  command,
  inStanding,
  signedIn,
  staff,
} from '../../../functions/src/platform/index.js';
import { createWorld, refused } from '../world.mjs';

const CHECKS = { anyone, signedIn, affiliated, inStanding, staff };
const open = (run, input = z.object({})) => command({ input, allow: anyone, run });
const guarded = (allow) =>
  command({
    input: z.object({ orgId: id }),
    allow,
    run: (input, { account, membership, org }) => [account?.email, membership?.role, org?.name],
  });

const commands = {
  ...Object.fromEntries(Object.entries(CHECKS).map(([name, allow]) => [name, guarded(allow)])),
  echo: open((input) => input, z.object({ at: instant, guests: z.array(personName) })),
  callerKey: open((input, ctx) => ctx.callerKey),
  keepers: open((input, ctx) => Object.keys(ctx.personalData)),
  crash: open(() => Promise.reject(new Error('Disk on fire'))),
};
const world = await createWorld({ areas: { test: { commands }, keeper: { personalData: {} } } });
await world.store.set(orgPath('guild'), { name: 'Guild' });

const tomorrow = new Date(Number(world.now) + DAY);

async function personWith(membership, orgId = 'guild') {
  const person = await world.person();
  const usual = { role: 'member', status: 'active', standingUntil: tomorrow };
  await world.store.set(membershipPath(orgId, person.uid), { ...usual, ...membership });
  return person;
}

test('each access check lets in exactly those it names', async () => {
  const callers = {
    staff: await personWith({ role: 'staff' }),
    lapsedStaff: await personWith({ role: 'staff', standingUntil: world.now }),
    member: await personWith({}),
    pending: await personWith({ status: 'pending', standingUntil: null }),
    cancelledStaff: await personWith({ role: 'staff', status: 'cancelled' }),
    otherStaff: await personWith({ role: 'staff' }, 'other'),
  };
  const admitted = {
    anyone: Object.keys(callers),
    signedIn: Object.keys(callers),
    affiliated: ['staff', 'lapsedStaff', 'member', 'pending'],
    inStanding: ['staff', 'member'],
    staff: ['staff', 'lapsedStaff'],
  };
  for (const [check, names] of Object.entries(admitted)) {
    for (const [name, caller] of Object.entries(callers)) {
      const call = caller.run(check, { orgId: 'guild' });
      await (names.includes(name) ? assert.doesNotReject(call) : refused(call, 'forbidden'));
    }
  }
  const granted = await callers.staff.run('staff', { orgId: 'guild' });
  assert.deepEqual(granted, [callers.staff.email, 'staff', 'Guild']);
});

test('no user is an error to retry, but a deleted account is a refusal', async () => {
  for (const check of ['signedIn', 'affiliated', 'inStanding', 'staff']) {
    const call = { command: check, input: { orgId: 'guild' } };
    await assert.rejects(world.server.runCommand(call), { code: 'unauthenticated' });
    const { refusal } = await world.server.runCommand({ ...call, uid: 'deleted' });
    assert.equal(refusal.reason, 'noAccount');
  }
});

test('input is parsed, and Dates go back as milliseconds', async () => {
  const result = await world.anonymous.run('echo', { at: 5000, guests: [' Ada '], role: 'staff' });
  assert.deepEqual(result, { at: 5000, guests: ['Ada'] });
});

test('half of a surrogate pair in input becomes a replacement character', async () => {
  const { guests } = await world.anonymous.run('echo', { at: 1, guests: ['Ada 😀\ud83d'] });
  assert.deepEqual(guests, ['Ada 😀\ufffd']);
});

test("bad input is refused with the first issue's message and field", async () => {
  const call = world.anonymous.run('echo', { at: 1, guests: ['Ada', ''] });
  const { message, details } = await refused(call, 'invalid');
  assert.deepEqual([message, details], ['Enter a name.', { field: 'guests.1' }]);
});

test('an unknown command is refused, and a crash is not a refusal', async () => {
  for (const name of ['missing', 'constructor', undefined]) {
    await refused(world.anonymous.run(name), 'unknownCommand');
  }
  await assert.rejects(world.server.runCommand({ command: 'crash' }), /Disk on fire/);
});

test("a caller is known by uid, or else by the address that they can't forge", async () => {
  assert.equal(await world.as('ada').run('callerKey'), 'ada');
  assert.equal(await world.anonymousAt('192.0.2.9, 203.0.113.7').run('callerKey'), '203.0.113.7');
  for (const address of ['2001:db8::1', '2001:db8:0:0:a:b:c:d']) {
    assert.equal(await world.anonymousAt(address).run('callerKey'), '2001:db8:0:0');
  }
});

test('ctx lists the areas that keep personal data', async () => {
  assert.deepEqual(await world.anonymous.run('keepers'), ['keeper', 'platform']);
});

test('a name used twice, or a command with no access check, fails at load', () => {
  const twice = { one: { commands }, two: { commands: { echo: commands.echo } } };
  assert.throws(() => createRegistry(twice), /Both one and two have "echo"/);
  assert.throws(() => command({ input: z.object({}), run() {} }), /allow/);
});
