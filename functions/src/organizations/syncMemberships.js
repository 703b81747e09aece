import { isAffiliated } from '../../shared/membership.js';
import { orgPath } from '../../shared/paths/core.js';
import { buildMembershipPageQuery, buildTiersQuery } from '../../shared/queries/organizations.js';
import { queueNotification } from '../notifications/index.js';
import { getNextCursor, hasFieldValues, pathOf, randomToken, startJob } from '../platform/index.js';
import { cancellationFields, buildMembershipFields } from './membershipFields.js';

export function startMembershipSync(writer, ctx, orgId) {
  const id = `sync-memberships-${randomToken()}`;
  startJob(writer, ctx, { id, name: 'syncMemberships', input: { orgId } });
}

export function queueClosureNotification(writer, ctx, { org, userIds }) {
  if (userIds.length === 0) return;
  queueNotification(writer, ctx, {
    userIds,
    cause: `organization-closed/${org.id}`,
    kind: 'membership',
    title: `${org.name} has closed`,
    body: 'Your membership has ended. Your contacts, tickets and receipts stay with you.',
    link: '/organizations',
  });
}

function getDerivedFields({ membership, org, tiers, now }) {
  if (org.closed) return isAffiliated(membership) ? cancellationFields('staff') : {};

  const { tierId, startDate, expiryDate, standingUntil } = membership;
  const tier = tiers.find(({ id }) => id === tierId) ?? { id: tierId, name: membership.tier };
  if (!standingUntil) return { tier: tier.name };

  const fields = buildMembershipFields({
    tier,
    startDate,
    expiryDate,
    timezone: org.timezone,
    now,
  });
  const hasZoneChanged = Number(fields.standingUntil) !== Number(standingUntil);
  return hasZoneChanged ? fields : { tier: tier.name };
}

/** A job that updates one page of memberships after a tier rename, a zone change or a closure. */
export function syncMemberships({ input: { orgId }, cursor }, ctx) {
  return ctx.store.transaction(async (tx) => {
    const query = buildMembershipPageQuery({ orgId, afterId: cursor });
    const org = await tx.get(orgPath(orgId));
    const tiers = await tx.find(buildTiersQuery({ orgId }));
    const memberships = await tx.find(query);

    for (const membership of memberships) {
      const fields = getDerivedFields({ membership, org, tiers, now: ctx.now });
      if (!hasFieldValues(membership, fields)) tx.update(pathOf(membership), fields);
    }
    if (org.closed) {
      const userIds = memberships.filter(isAffiliated).map(({ userId }) => userId);
      queueClosureNotification(tx, ctx, { org, userIds });
    }
    return getNextCursor(memberships, query.limit);
  });
}
