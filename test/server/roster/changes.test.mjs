import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildRosterLogQuery } from '../../../functions/shared/queries/roster.js';
import { createMembershipFixture } from '../membership/support.mjs';
import { refused } from '../world.mjs';

const TERM = { tierId: 'free', expiryDate: '2027-01-15', previousExpiryDate: '2027-08-20' };
const CHEQUE = {
  tierId: 'free',
  amount: 9000,
  method: 'cheque',
  reference: '1042',
  previousExpiryDate: '2027-08-20',
};

const readLog = ({ world, orgId }) => world.store.find(buildRosterLogQuery({ orgId }));

describe('each change is logged once, with its actor and time', () => {
  const cases = [
    { command: 'approveMember', status: 'pending', action: 'approve' },
    { command: 'cancelMember', status: 'pending', action: 'decline' },
    { command: 'cancelMember', action: 'cancel' },
    { command: 'restoreMember', status: 'cancelled', action: 'restore' },
    { command: 'setMemberRole', input: { role: 'staff' }, action: 'setRole' },
    { command: 'changeMemberTerm', input: TERM, action: 'changeTerm' },
    { command: 'recordMemberPayment', input: CHEQUE, action: 'recordPayment' },
  ];
  for (const { command, status, input, action } of cases) {
    test(action, async () => {
      const fixture = await createMembershipFixture({ status });
      const { world, staff, member, runRosterCommand } = fixture;
      await runRosterCommand(command, { ...input, changeId: 'retried' });
      await runRosterCommand(command, { ...input, changeId: 'retried' });

      const entries = await readLog(fixture);
      assert.deepEqual(
        entries.map((entry) => [entry.action, entry.userId, entry.actorId, entry.createdAt]),
        [[action, member.uid, staff.uid, world.now]],
      );
    });
  }
});

describe('approval', () => {
  async function createApplication() {
    const fixture = await createMembershipFixture({ requiresApproval: true });
    const applicant = await fixture.world.person({ name: 'Zoë Meer' });
    await applicant.run('joinOrganization', { code: fixture.org.inviteCode });
    return { ...fixture, applicant };
  }

  test('staff are notified of an application', async () => {
    const { world, staff, listPushTitles } = await createApplication();
    await world.settle();
    assert.deepEqual(listPushTitles(staff), ['Zoë Meer asked to join']);
  });

  test('starts a free tier', async () => {
    const { org, applicant, runRosterCommand } = await createApplication();
    await runRosterCommand('approveMember', { userId: applicant.uid });
    const { status, expiryDate } = await org.membershipOf(applicant);
    assert.deepEqual([status, expiryDate], ['active', '2028-02-01']);
  });

  test('leaves a paid tier pending until payment', async () => {
    const { runRosterCommand, readMembership } = await createMembershipFixture({
      status: 'pending',
    });
    await runRosterCommand('approveMember');
    const { status, approved } = await readMembership();
    assert.deepEqual([status, approved], ['pending', true]);
  });

  test('lets a guest take a tier', async () => {
    const { orgId, member, runRosterCommand, readMembership } = await createMembershipFixture({
      status: 'guest',
    });
    await runRosterCommand('approveMember');
    await member.run('renewFreeTier', { orgId, tierId: 'free', previousExpiryDate: null });
    const { status, guest, memberNumber } = await readMembership();
    assert.deepEqual([status, guest, memberNumber], ['active', false, '00003']);
  });
});

test('changeMemberTerm derives the status from the new expiry date', async () => {
  const { runRosterCommand, readMembership } = await createMembershipFixture();
  await runRosterCommand('changeMemberTerm', TERM);
  const { status, tier } = await readMembership();
  assert.deepEqual([status, tier], ['grace', 'Member']);
});

test('the member is notified of a change', async () => {
  const { world, runRosterCommand, listPushTitles } = await createMembershipFixture();
  await runRosterCommand('cancelMember');
  await world.settle();
  assert.deepEqual(listPushTitles(), ['Harbor Planners canceled your membership']);
});

test('restoreMember keeps the tier and expiry date', async () => {
  const { runRosterCommand, readMembership } = await createMembershipFixture({
    status: 'cancelled',
  });
  await runRosterCommand('restoreMember');
  const { status, tier, expiryDate } = await readMembership();
  assert.deepEqual([status, tier, expiryDate], ['active', 'Professional', '2027-08-20']);
});

describe('recordMemberPayment', () => {
  test('extends the membership by one period', async () => {
    const { runRosterCommand, readMembership } = await createMembershipFixture();
    await runRosterCommand('recordMemberPayment', CHEQUE);
    assert.equal((await readMembership()).expiryDate, '2028-08-20');
  });

  test('issues a receipt that staff can list', async () => {
    const { world, runRosterCommand } = await createMembershipFixture();
    await runRosterCommand('recordMemberPayment', CHEQUE);
    await world.settle();
    const payments = await runRosterCommand('listMemberPayments');
    assert.deepEqual(
      payments.map(({ amount, status, receiptNumber }) => [amount, status, receiptNumber]),
      [[9000, 'paid', 'R-00001']],
    );
  });

  test('refuses the same period entered by a second staff member', async () => {
    const { runRosterCommand } = await createMembershipFixture();
    await runRosterCommand('recordMemberPayment', CHEQUE);
    await refused(runRosterCommand('recordMemberPayment', CHEQUE), 'conflict');
  });
});

describe('roster commands refuse', async () => {
  const { org, orgId, staff, member, runRosterCommand } = await createMembershipFixture();
  const applicant = await org.member({ status: 'pending' });
  const formerMember = await org.member();
  await formerMember.run('leaveOrganization', { orgId });

  const cases = [
    [
      'demoting the last staff member',
      'setMemberRole',
      { userId: staff.uid, role: 'member' },
      'lastStaff',
    ],
    ['cancelling the last staff member', 'cancelMember', { userId: staff.uid }, 'lastStaff'],
    ['restoring a member who left', 'restoreMember', { userId: formerMember.uid }, 'left'],
    [
      'promoting a member who left',
      'setMemberRole',
      { userId: formerMember.uid, role: 'staff' },
      'cancelled',
    ],
    [
      'a payment before approval',
      'recordMemberPayment',
      { ...CHEQUE, userId: applicant.uid },
      'notApproved',
    ],
    ['a payment of zero', 'recordMemberPayment', { ...CHEQUE, amount: 0 }, 'invalid'],
    ['an unknown userId', 'approveMember', { userId: 'unknown' }, 'notFound'],
    ['an unknown tierId', 'changeMemberTerm', { ...TERM, tierId: 'unknown' }, 'notFound'],
    [
      'a stale previousExpiryDate',
      'changeMemberTerm',
      { ...TERM, previousExpiryDate: null },
      'conflict',
    ],
    [
      'an expiryDate out of range',
      'changeMemberTerm',
      { ...TERM, expiryDate: '9999-12-31' },
      'invalid',
    ],
  ];
  for (const [title, command, input, reason] of cases) {
    test(title, () => refused(runRosterCommand(command, input), reason));
  }

  test('a caller who is not staff', async () => {
    const input = { orgId, userId: member.uid, changeId: 'self-promotion', role: 'staff' };
    await refused(member.run('setMemberRole', input), 'forbidden');
  });
});

describe('erasing an account', () => {
  async function readLogAfterErasing(role) {
    const fixture = await createMembershipFixture();
    await fixture.runRosterCommand('cancelMember');
    const { ctx } = fixture.world;
    await ctx.personalData.roster.erase(fixture[role], ctx);
    return readLog(fixture);
  }

  test('deletes the log entries about it', async () => {
    assert.deepEqual(await readLogAfterErasing('member'), []);
  });

  test('anonymizes the log entries that it made', async () => {
    const [{ actorId, actorName }] = await readLogAfterErasing('staff');
    assert.deepEqual([actorId, actorName], [null, null]);
  });
});
