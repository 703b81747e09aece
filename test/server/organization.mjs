import { randomUUID } from 'node:crypto';
import {
  invitePath,
  membershipPath,
  orgPath,
  tierPath,
  userPath,
} from '../../functions/shared/paths/core.js';
import { openNumbering } from '../../functions/src/organizations/index.js';
import { buildTestMembership } from '../memberships.mjs';

/**
 * An organization that `staff` founded through the real command. Anything beside the name, currency
 * and time zone, such as `requiresApproval`, is then set on its record.
 */
export async function foundOrganization(
  world,
  {
    name = 'Harbor Planners',
    currency = 'USD',
    timezone = 'America/Los_Angeles',
    founder,
    ...settings
  } = {},
) {
  const { store } = world;
  const staff = founder ?? (await world.person({ name: 'Nora Weiss' }));
  const { orgId } = await staff.run('createOrganization', {
    id: randomUUID(),
    name,
    currency,
    timezone,
  });
  await store.update(orgPath(orgId), { name, ...settings });
  const [org, { inviteCode }] = await store.getAll([orgPath(orgId), invitePath(orgId)]);

  let lastSave = Promise.resolve();
  const save = (uid, { status, tierId, ...fields }) =>
    store.transaction(async (tx) => {
      const numbering = await openNumbering(tx, orgId);
      const [user, tier] = await tx.getAll([userPath(uid), tierPath(orgId, tierId)]);
      const details = { org, user, tier, memberNumber: numbering.next(), now: world.now };
      tx.set(membershipPath(orgId, uid), { ...buildTestMembership(status, details), ...fields });
      numbering.save();
    });

  /**
   * Gives `person`, or a new person with the remaining options as their profile, a membership that
   * is active, grace, expired, pending, cancelled or guest.
   */
  async function member({
    status = 'active',
    role = 'member',
    tierId = 'free',
    eventIds = [],
    person,
    ...profile
  } = {}) {
    const joiner = person ?? (await world.person(profile));
    // One at a time, so that members made together don't wait on each other's locks.
    lastSave = lastSave.then(() => save(joiner.uid, { status, role, tierId, eventIds }));
    await lastSave;
    return joiner;
  }

  async function addTier({ id = randomUUID(), ...fields } = {}) {
    const tier = {
      orgId,
      name: 'Professional',
      price: 9500,
      periodMonths: 12,
      benefits: '',
      selectable: true,
      ...fields,
    };
    await store.set(tierPath(orgId, id), tier);
    return { id, ...tier };
  }

  return {
    orgId,
    org,
    inviteCode,
    staff,
    member,
    addTier,
    change: (fields) => store.update(orgPath(orgId), fields),
    membershipOf: ({ uid }) => store.get(membershipPath(orgId, uid)),
    changeMembership: ({ uid }, fields) => store.update(membershipPath(orgId, uid), fields),
  };
}
