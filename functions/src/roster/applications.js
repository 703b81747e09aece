import { membershipPath, orgPath } from '../../shared/paths/core.js';
import { buildStaffQuery } from '../../shared/queries/organizations.js';
import { getRosterMemberLink } from '../../shared/roster.js';
import { notify } from '../notifications/index.js';

const awaitsApproval = (membership) =>
  membership?.status === 'pending' && !membership.approved && !membership.guest;

export async function notifyStaffOfApplication({ before, after }, ctx) {
  if (awaitsApproval(before) || !awaitsApproval(after)) return;
  const { orgId, userId } = after;
  const [applicant, org] = await ctx.store.getAll([membershipPath(orgId, userId), orgPath(orgId)]);
  if (!awaitsApproval(applicant)) return;

  const staffMemberships = await ctx.store.find(buildStaffQuery({ orgId }));
  await notify(ctx, {
    userIds: staffMemberships.map((membership) => membership.userId),
    cause: `application/${applicant.id}`,
    kind: 'staff',
    title: `${applicant.name} asked to join`,
    body: org.name,
    link: getRosterMemberLink(userId),
    orgId,
    aboutUserId: userId,
  });
}
