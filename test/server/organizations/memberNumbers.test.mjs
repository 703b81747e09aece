import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accountPath, membershipPath, userPath } from '../../../functions/shared/paths/core.js';
import { openNumbering } from '../../../functions/src/organizations/index.js';
import { foundOrganization } from '../organization.mjs';
import { createWorld } from '../world.mjs';

const world = await createWorld();

test('600 people joining at once, some with a double tap, get 00002 to 00601', async () => {
  const { orgId, inviteCode: code } = await foundOrganization(world);
  const uids = Array.from({ length: 600 }, (_, index) => `joiner${index}`);
  await world.quietStore.batch((writer) => {
    for (const uid of uids) {
      writer.set(accountPath(uid), { email: `${uid}@lapel.example` });
      writer.set(userPath(uid), { name: uid });
    }
  });

  const taps = [...uids.slice(0, 20), ...uids];
  await Promise.all(taps.map((uid) => world.as(uid).run('joinOrganization', { code })));

  const memberships = await world.store.getAll(uids.map((uid) => membershipPath(orgId, uid)));
  assert.deepEqual(
    memberships.map(({ memberNumber }) => memberNumber).sort(),
    uids.map((_, index) => String(index + 2).padStart(5, '0')),
  );
});

test('counting goes on above imported numbers, and never back', async () => {
  const org = await foundOrganization(world);

  async function numberAfterImporting(numbers) {
    await world.store.transaction(async (tx) => {
      const numbering = await openNumbering(tx, org.orgId);
      numbering.reserve(numbers);
      numbering.save();
    });
    const joiner = await world.person();
    await joiner.run('joinOrganization', { code: org.inviteCode });
    return (await org.membershipOf(joiner)).memberNumber;
  }

  assert.equal(await numberAfterImporting(['00002', '411', 'NP-9000', '1e9']), '00412');
  assert.equal(await numberAfterImporting(['00123', '9'.repeat(20)]), '00413');
  assert.equal(await numberAfterImporting(['99999']), '100000');
});
