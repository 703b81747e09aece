import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE } from '../../../functions/shared/dates.js';
import { accountPath } from '../../../functions/shared/paths/core.js';
import { buildStaffQuery } from '../../../functions/shared/queries/organizations.js';
import { CODE_MINUTES } from '../../../functions/shared/signIn.js';
import { accountIdFor } from '../../../functions/src/auth/index.js';
import { otherThan, requestCode, signIn } from '../auth/support.mjs';
import { foundOrganization } from '../organization.mjs';
import { createWorld, refused } from '../world.mjs';
import { deleteAccount, requestDeletionCode } from './support.mjs';

const world = await createWorld();

describe('deleteAccount refuses', () => {
  test('a signed-out caller', () =>
    refused(world.anonymous.run('deleteAccount', { code: '123456' }), 'unauthenticated'));

  test('a wrong code', async () => {
    const user = await world.person();
    const code = otherThan(await requestDeletionCode(world, user));
    await refused(user.run('deleteAccount', { code }), 'codeWrong');
  });

  test('an expired code', async () => {
    const user = await world.person();
    const code = await requestDeletionCode(world, user);
    world.advance(CODE_MINUTES * MINUTE);
    await refused(user.run('deleteAccount', { code }), 'codeExpired');
  });

  test('a sign-in code', async () => {
    const user = await world.person();
    const code = await requestCode(world, user.email);
    await refused(user.run('deleteAccount', { code }), 'codeExpired');
  });

  test("another user's code", async () => {
    const [user, otherUser] = await Promise.all([world.person(), world.person()]);
    const code = await requestDeletionCode(world, otherUser);
    await refused(user.run('deleteAccount', { code }), 'codeExpired');
  });
});

describe('the last staff member', () => {
  test('is refused a code, with the orgId', async () => {
    const { staff, orgId } = await foundOrganization(world);
    const { details } = await refused(staff.run('requestDeletionCode'), 'lastStaff');
    assert.deepEqual(details, { orgId });
  });

  test('cannot use a code that was issued while there was other staff', async () => {
    const { staff, member, changeMembership } = await foundOrganization(world);
    const otherStaff = await member({ role: 'staff' });
    const code = await requestDeletionCode(world, staff);
    await changeMembership(otherStaff, { role: 'member' });
    await refused(staff.run('deleteAccount', { code }), 'lastStaff');
  });

  test('can delete the account after closing the organization', async () => {
    const { staff, orgId, org } = await foundOrganization(world);
    await staff.run('closeOrganization', { orgId, name: org.name });
    await world.settle();
    await deleteAccount(world, staff);
    assert.equal(await world.store.get(accountPath(staff.uid)), null);
  });

  test('remains when two staff delete their accounts concurrently', async () => {
    const { staff, member, orgId } = await foundOrganization(world);
    const otherStaff = await member({ role: 'staff' });
    const code = await requestDeletionCode(world, staff);
    const otherCode = await requestDeletionCode(world, otherStaff);
    await Promise.allSettled([
      staff.run('deleteAccount', { code }),
      otherStaff.run('deleteAccount', { code: otherCode }),
    ]);
    assert.equal(await world.store.count(buildStaffQuery({ orgId })), 1);
  });
});

test('commands are refused before the erasure job has run', async () => {
  const user = await world.person();
  await deleteAccount(world, user);
  await refused(user.run('exportPersonalData'), 'noAccount');
});

test('the erasure job keeps a new account that has the same address', async () => {
  const user = await world.person();
  await deleteAccount(world, user);
  const newUid = await signIn(world, user.email);
  await world.settle();

  assert.notEqual(newUid, user.uid);
  assert.equal(await accountIdFor(world.store, user.email), newUid);
});
