import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { z } from 'zod';
import { formatMembershipCode } from '../../../functions/shared/membershipCard.js';
import { createRegistry } from '../../../functions/src/createServer.js';
import { answerCommand } from '../../../functions/src/platform/commands.js';
import { staff } from '../../../functions/src/platform/index.js';
import { createEvent } from '../event.mjs';
import { foundOrganization } from '../organization.mjs';
import { createPost } from '../post.mjs';
import { registerAttendee } from '../ticket.mjs';
import { refused } from '../world.mjs';
import { createMembershipFixture } from './support.mjs';

const { world, org, orgId, tier, member, startRenewal, readMembership } =
  await createMembershipFixture();
const { staff: otherStaff, orgId: otherOrgId } = await foundOrganization(world);
const event = await createEvent(world, org);
const { postId } = await createPost(world, org);
const { id: registrationId } = await registerAttendee(world, member, event);
await world.provider.approve(await startRenewal());
await world.settle();

describe("every staff command refuses another organization's staff", () => {
  const staffCommands = [...createRegistry().commands].filter(([, { allow }]) => allow === staff);

  for (const [name, definition] of staffCommands) {
    test(name, async () => {
      // The schema is replaced so that one input reaches the access check of every command.
      const command = { ...definition, input: z.object({ orgId: z.string() }) };
      const ctx = world.server.context({ uid: otherStaff.uid });
      const { refusal } = await answerCommand(command, { orgId }, ctx);
      assert.equal(refusal.reason, 'forbidden');
    });
  }
});

describe("staff who pass their orgId with another organization's ids find nothing through", () => {
  const runAsOtherStaff = (name, input) => otherStaff.run(name, { ...input, orgId: otherOrgId });
  const memberIds = { userId: member.uid, changeId: 'change' };
  const term = { tierId: 'free', previousExpiryDate: '2027-08-20' };
  const inputs = {
    approveMember: memberIds,
    cancelMember: memberIds,
    restoreMember: memberIds,
    setMemberRole: { ...memberIds, role: 'staff' },
    changeMemberTerm: { ...memberIds, ...term, expiryDate: '2030-01-01' },
    recordMemberPayment: { ...memberIds, ...term, amount: 100, method: 'cash', reference: '' },
    updateJoinSettings: { requiresApproval: false, joinTierId: tier.id },
    viewProfile: { userId: member.uid },
    publishEvent: { eventId: event.eventId },
    pinPost: { postId, pinned: true },
    viewRegistration: { registrationId },
    revokeTicket: { registrationId },
  };
  for (const [name, input] of Object.entries(inputs)) {
    test(name, () => refused(runAsOtherStaff(name, input), 'notFound'));
  }

  test('verifyMembershipCard', async () => {
    const { cardToken } = await readMembership();
    const code = formatMembershipCode({ orgId: otherOrgId, cardToken });
    await refused(runAsOtherStaff('verifyMembershipCard', { code }), 'unknownCard');
  });

  test('listMemberPayments', async () => {
    assert.deepEqual(await runAsOtherStaff('listMemberPayments', { userId: member.uid }), []);
  });

  test('searchRoster', async () => {
    assert.deepEqual((await runAsOtherStaff('searchRoster', { text: member.name })).items, []);
  });
});
