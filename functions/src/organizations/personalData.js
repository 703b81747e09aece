import { orgPath } from '../../shared/paths/core.js';
import { membershipsOf } from '../../shared/queries/organizations.js';

async function collectMemberships(uid, { store }) {
  const memberships = await store.find(membershipsOf({ uid }));
  const orgs = await store.getAll(memberships.map(({ orgId }) => orgPath(orgId)));
  return {
    memberships: memberships.map((membership, index) => ({
      organization: orgs[index].name,
      role: membership.role,
      status: membership.status,
      guest: membership.guest,
      tier: membership.tier,
      memberNumber: membership.memberNumber,
      startDate: membership.startDate,
      expiryDate: membership.expiryDate,
      autoReminder: membership.autoReminder,
      email: membership.email,
      createdAt: membership.createdAt,
    })),
  };
}

async function eraseMemberships({ uid }, { store }) {
  const paths = await store.findPaths(membershipsOf({ uid }));
  await store.batch((writer) => paths.forEach((path) => writer.remove(path)));
  return true;
}

export const personalData = { collect: collectMemberships, erase: eraseMemberships };
