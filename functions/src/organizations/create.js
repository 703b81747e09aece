import { DAY } from '../../shared/dates.js';
import { isStaff } from '../../shared/membership.js';
import { organizationSchema } from '../../shared/organization.js';
import { membershipPath, orgPath, tierPath, userPath } from '../../shared/paths/core.js';
import { refuse } from '../../shared/refusal.js';
import { id } from '../../shared/schemas.js';
import { command, limit, signedIn } from '../platform/index.js';
import { membershipOnJoining, refuseIfAtMembershipLimit } from './admission.js';
import { saveInviteCode, unusedCode } from './invites.js';
import { openNumbering } from './memberNumbers.js';

const FREE_TIER = { name: 'Member', price: 0, periodMonths: 12, benefits: '', selectable: true };
export const FIRST_SETTINGS = {
  logoUrl: null,
  requiresApproval: false,
  joinTierId: 'free',
  closed: false,
};

export const createOrganization = command({
  input: organizationSchema.extend({ id }),
  allow: signedIn,
  async run({ id: orgId, ...details }, ctx) {
    const { store, uid, now } = ctx;
    await limit(ctx, { key: `createOrganization:${uid}`, max: 10, per: DAY });
    await refuseIfAtMembershipLimit(ctx);

    await store.transaction(async (tx) => {
      const paths = [orgPath(orgId), membershipPath(orgId, uid), userPath(uid)];
      const [taken, membership, user] = await tx.getAll(paths);
      const isRetry = isStaff(membership);
      if (isRetry) return;
      if (taken) refuse('taken', "That organization couldn't be created. Start again.");

      const code = await unusedCode(tx);
      const numbering = await openNumbering(tx, orgId);
      const org = { ...details, ...FIRST_SETTINGS, createdAt: now };
      const tier = { id: org.joinTierId, ...FREE_TIER };

      tx.create(orgPath(orgId), org);
      tx.create(tierPath(orgId, tier.id), { orgId, ...FREE_TIER });
      tx.create(membershipPath(orgId, uid), {
        ...membershipOnJoining({ org: { id: orgId, ...org }, tier, user, now }),
        role: 'staff',
        memberNumber: numbering.next(),
      });
      numbering.save();
      saveInviteCode(tx, orgId, code);
    });
    return { orgId };
  },
});
