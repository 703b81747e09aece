import { inGoodStanding, isAffiliated, isStaff } from '../../shared/membership.js';
import { accountPath, membershipPath, orgPath } from '../../shared/paths/core.js';
import { refuse } from '../../shared/refusal.js';
import { Unauthenticated } from './failures.js';

// A check is `(input, ctx) => what it adds to ctx`, and refuses whoever it doesn't allow.

async function readWithAccount({ store, uid }, paths = []) {
  if (!uid) throw new Unauthenticated();
  const records = await store.getAll([accountPath(uid), ...paths]);
  if (!records[0]) refuse('noAccount', 'This account no longer exists.');
  return records;
}

const membershipCheck = (passes, message) => async (input, ctx) => {
  const paths = [membershipPath(input.orgId, ctx.uid), orgPath(input.orgId)];
  const [account, membership, org] = await readWithAccount(ctx, paths);
  if (!org || !passes(membership, ctx.now)) refuse('forbidden', message);
  return { account, membership, org };
};

export const anyone = async () => ({});

export async function signedIn(input, ctx) {
  const [account] = await readWithAccount(ctx);
  return { account };
}

export const affiliated = membershipCheck(isAffiliated, "You don't belong to this organization.");
export const inStanding = membershipCheck(inGoodStanding, 'This needs an active membership.');
export const staff = membershipCheck(isStaff, "Only this organization's staff can do that.");
