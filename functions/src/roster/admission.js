import { z } from 'zod';
import { isAffiliated } from '../../shared/membership.js';
import { tierPath } from '../../shared/paths/core.js';
import { refuse } from '../../shared/refusal.js';
import {
  assertNotLastStaff,
  buildMembershipFields,
  cancellationFields,
  getStoredTerm,
  membershipOnJoining,
  openNumbering,
} from '../organizations/index.js';
import { defineRosterCommand } from './rosterCommand.js';

function assertNotCancelled(member) {
  if (!isAffiliated(member)) refuse('cancelled', 'This membership has been canceled.');
}

export function assertApproved(member) {
  assertNotCancelled(member);
  if (!member.approved) refuse('notApproved', `Approve ${member.name} first.`);
}

function buildApprovalFields({ member, tier, org, now }) {
  // A guest never asked to join, so no term starts until they choose a tier.
  if (member.guest && !member.expiryDate) {
    return buildMembershipFields({ tier: tier?.price > 0 ? tier : null });
  }
  const existing = { ...member, approved: true };
  const user = { id: member.userId, name: member.name, photoUrl: member.photoUrl };
  return membershipOnJoining({ org, tier, user, existing, now });
}

export const approveMember = defineRosterCommand({
  async buildChange({ tx, member }, { org, now }) {
    assertNotCancelled(member);
    if (member.approved) return null;

    const tierId = member.tierId ?? org.joinTierId;
    const tier = tierId && (await tx.get(tierPath(org.id, tierId)));
    const numbering = await openNumbering(tx, org.id);
    const memberNumber = member.memberNumber ?? numbering.next();
    numbering.save();

    const fields = { ...buildApprovalFields({ member, tier, org, now }), memberNumber };
    return {
      action: 'approve',
      fields,
      notification: {
        title: `${org.name} approved your membership`,
        body: fields.expiryDate ? 'Your card is ready.' : 'Choose your tier to finish joining.',
      },
    };
  },
});

export const cancelMember = defineRosterCommand({
  async buildChange({ tx, member }, { org }) {
    if (!isAffiliated(member)) return null;
    await assertNotLastStaff(tx, member);

    const isApplicant = !member.approved && !member.guest;
    return {
      action: isApplicant ? 'decline' : 'cancel',
      fields: cancellationFields('staff'),
      notification: {
        title: isApplicant
          ? `${org.name} declined your request to join`
          : `${org.name} canceled your membership`,
        body: 'Your contacts, tickets and receipts stay with you.',
        link: '/organizations',
        orgId: undefined,
      },
    };
  },
});

export const restoreMember = defineRosterCommand({
  buildChange({ member }, { org, now }) {
    if (isAffiliated(member)) return null;
    if (member.cancelledBy === 'self') {
      refuse('left', `${member.name} chose to leave, and can come back with the invite code.`);
    }
    const { approved, guest } = member;
    const term = getStoredTerm(member);
    return {
      action: 'restore',
      fields: {
        ...buildMembershipFields({ ...term, approved, timezone: org.timezone, now }),
        guest,
      },
      notification: { title: `${org.name} restored your membership`, body: 'Welcome back.' },
    };
  },
});

export const setMemberRole = defineRosterCommand({
  input: z.object({ role: z.enum(['member', 'staff']) }),
  async buildChange({ tx, member, input: { role } }, { org }) {
    assertApproved(member);
    if (member.role === role) return null;
    await assertNotLastStaff(tx, member);

    const notification =
      role === 'staff'
        ? { title: `You're now staff at ${org.name}`, body: 'Find your tools under Me.' }
        : { title: `You're no longer staff at ${org.name}`, body: 'Your membership carries on.' };
    return { action: 'setRole', fields: { role }, details: { role }, notification };
  },
});
