import { isAffiliated } from '@lapel/functions/shared/membership';

const rank = (membership) => (isAffiliated(membership) ? Number(membership.guest) : 2);

/** Members before guests and older before newer, so joining another never moves the first. */
export const inListOrder = (memberships) =>
  [...memberships].sort((a, b) => rank(a) - rank(b) || a.createdAt - b.createdAt);

/** The chosen organization's membership or, once that is gone, the first live one. */
export function activeMembership(memberships, chosenOrgId) {
  const live = memberships.filter(isAffiliated);
  return live.find(({ orgId }) => orgId === chosenOrgId) ?? inListOrder(live)[0] ?? null;
}
