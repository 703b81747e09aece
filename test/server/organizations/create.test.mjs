import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { INVITE_ALPHABET } from '../../../functions/shared/organization.js';
import { invitePath, membershipPath, orgPath } from '../../../functions/shared/paths/core.js';
import { buildTiersQuery } from '../../../functions/shared/queries/organizations.js';
import { foundOrganization } from '../organization.mjs';
import { createWorld, refused } from '../world.mjs';

const world = await createWorld();
const details = (changes) => ({
  id: randomUUID(),
  name: 'Makers',
  currency: 'EUR',
  timezone: 'Europe/Berlin',
  ...changes,
});

test("the founder is staff member 00001 for 12 free months, dated in the organization's zone", async () => {
  const { orgId, staff, inviteCode, membershipOf } = await foundOrganization(world, {
    timezone: 'Pacific/Auckland',
  });

  const { role, status, memberNumber, startDate, expiryDate, standingUntil } =
    await membershipOf(staff);
  assert.deepEqual([role, status, memberNumber], ['staff', 'active', '00001']);
  assert.deepEqual([startDate, expiryDate], ['2027-02-02', '2028-02-02']);
  assert.deepEqual(standingUntil, new Date('2028-03-03T11:00Z'));

  const tiers = await world.store.find(buildTiersQuery({ orgId }));
  assert.deepEqual(
    tiers.map(({ price, periodMonths }) => [price, periodMonths]),
    [[0, 12]],
  );
  assert.match(inviteCode, new RegExp(`^[${INVITE_ALPHABET}]{6}$`));
});

test('a retry changes nothing', async () => {
  const founder = await world.person();
  const input = details();
  const records = () =>
    world.store.getAll([
      orgPath(input.id),
      invitePath(input.id),
      membershipPath(input.id, founder.uid),
    ]);

  await founder.run('createOrganization', input);
  const first = await records();
  assert.deepEqual(await founder.run('createOrganization', input), { orgId: input.id });
  assert.deepEqual(await records(), first);
});

test("reusing an organization's id gives no hold on it", async () => {
  const { orgId, member, membershipOf } = await foundOrganization(world);
  const mei = await member();
  await refused(mei.run('createOrganization', details({ id: orgId })), 'taken');
  assert.equal((await membershipOf(mei)).role, 'member');
});

test('bad details are refused beside their field', async () => {
  const founder = await world.person();
  for (const change of [
    { name: '  ' },
    { name: 'x'.repeat(81) },
    { currency: 'XYZ' },
    { timezone: 'Mars/Base' },
    { id: 'a_b' },
  ]) {
    const refusal = await refused(founder.run('createOrganization', details(change)), 'invalid');
    assert.equal(refusal.details.field, Object.keys(change)[0]);
  }
});

test('it takes a signed-in person, who may found ten a day', async () => {
  await refused(world.anonymous.run('createOrganization', details()), 'unauthenticated');

  const founder = await world.person();
  for (let count = 0; count < 10; count += 1) await founder.run('createOrganization', details());
  await refused(founder.run('createOrganization', details()), 'rateLimited');
});
