import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMembershipFields } from '../../../functions/src/organizations/index.js';
import { createMembershipFixture } from './support.mjs';

const EXPIRY_TITLE = 'Your Harbor Planners membership expires soon';
const GRACE_TITLE = 'Your Harbor Planners membership is in its grace period';

// 09:00 in Los Angeles, for an expiry date of 2027-08-20.
const EXPIRY_REMINDER_TIME = '2027-07-21T16:00:00Z';
const GRACE_REMINDER_TIME = '2027-08-21T16:00:00Z';

/** Schedules the reminder that test memberships omit. */
async function createReminderFixture() {
  const fixture = await createMembershipFixture();
  const { world, org, tier, member } = fixture;
  const term = { tier, expiryDate: '2027-08-20', timezone: org.org.timezone, now: world.now };
  await org.changeMembership(member, buildMembershipFields(term));
  return fixture;
}

function runSweepAt(world, instant) {
  world.setNow(instant);
  return world.sweep();
}

test('the first reminder is sent 30 days before expiry', async () => {
  const { world, listPushTitles } = await createReminderFixture();
  await runSweepAt(world, '2027-07-21T15:59:00Z');
  assert.deepEqual(listPushTitles(), []);
  await runSweepAt(world, EXPIRY_REMINDER_TIME);
  assert.deepEqual(listPushTitles(), [EXPIRY_TITLE]);
});

test('each reminder is mailed once across repeated sweeps', async () => {
  const { world, member } = await createReminderFixture();
  for (const instant of [EXPIRY_REMINDER_TIME, '2027-08-01', GRACE_REMINDER_TIME, '2027-09-01']) {
    await runSweepAt(world, instant);
  }
  assert.deepEqual(
    world.mail.sent.map(({ to, subject }) => [to, subject]),
    [
      [member.email, EXPIRY_TITLE],
      [member.email, GRACE_TITLE],
    ],
  );
});

test('a late sweep sends only the grace reminder', async () => {
  const { world, listPushTitles } = await createReminderFixture();
  await runSweepAt(world, GRACE_REMINDER_TIME);
  assert.deepEqual(listPushTitles(), [GRACE_TITLE]);
});

test('no reminder is sent when autoReminder is off', async () => {
  const { world, orgId, member, listPushTitles } = await createReminderFixture();
  await member.run('setRenewalReminders', { orgId, isEnabled: false });
  await runSweepAt(world, EXPIRY_REMINDER_TIME);
  assert.deepEqual([listPushTitles(), world.mail.sent], [[], []]);
});

test('a renewal cancels the reminders for the previous expiry date', async () => {
  const { world, startRenewal, listPushTitles } = await createReminderFixture();
  await world.provider.approve(await startRenewal());
  await runSweepAt(world, GRACE_REMINDER_TIME);
  assert.deepEqual(listPushTitles(), []);
});

test("the mail's link leads to a page that opens the Membership tab", async () => {
  const { world } = await createReminderFixture();
  await runSweepAt(world, EXPIRY_REMINDER_TIME);
  const [url] = world.mail.sent[0].text.match(/https:\S+/);
  const page = await world.request('GET', url);
  assert.match(String(page.body), /href="lapel:\/\/membership"/);
});
