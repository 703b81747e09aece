import { isAffiliated } from '@lapel/functions/shared/membership';

/** Members before guests and older before newer, so joining another never moves the first. */
export const liveMemberships = (memberships) =>
  memberships.filter(isAffiliated).sort((a, b) => a.guest - b.guest || a.createdAt - b.createdAt);

/** The chosen organization's membership or, once that is gone, the first live one. */
export function activeMembership(memberships, chosenOrgId) {
  const live = liveMemberships(memberships);
  return live.find(({ orgId }) => orgId === chosenOrgId) ?? live[0] ?? null;
}
