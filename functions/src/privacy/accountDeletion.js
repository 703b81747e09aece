import { z } from 'zod';
import { userPath } from '../../shared/paths/core.js';
import { membershipsOf } from '../../shared/queries/organizations.js';
import { emailCode } from '../../shared/signIn.js';
import { issueCode, redeemCode, removeAccountRecords } from '../auth/index.js';
import { assertNotLastStaffAnywhere } from '../organizations/index.js';
import { command, signedIn, startJob } from '../platform/index.js';

const CODE_PURPOSE = 'deleteAccount';

export const requestDeletionCode = command({
  input: z.object({}),
  allow: signedIn,
  async run(_input, ctx) {
    await assertNotLastStaffAnywhere(ctx.store, ctx.uid);
    await issueCode(ctx, { email: ctx.account.email, purpose: CODE_PURPOSE });
  },
});

/**
 * Removes the records that grant access or that triggers copy from, so nothing can write the
 * user's data back while `eraseAccount` runs.
 */
async function closeAccount(tx, ctx) {
  const { uid } = ctx;
  const { email } = ctx.account;
  // Repeated in the transaction, so that two staff deleting at once cannot both pass.
  await assertNotLastStaffAnywhere(tx, uid);
  const membershipPaths = await tx.findPaths(membershipsOf({ uid }));

  await removeAccountRecords(tx, { uid, email });
  for (const path of [userPath(uid), ...membershipPaths]) tx.remove(path);
  startJob(tx, ctx, { id: `erase-account-${uid}`, name: 'eraseAccount', input: { uid, email } });
}

export const deleteAccount = command({
  input: z.object({ code: emailCode }),
  allow: signedIn,
  async run({ code }, ctx) {
    // Checked first, so that a `lastStaff` refusal leaves `code` unused.
    await assertNotLastStaffAnywhere(ctx.store, ctx.uid);
    await redeemCode(ctx, { email: ctx.account.email, purpose: CODE_PURPOSE, code });
    await ctx.store.transaction((tx) => closeAccount(tx, ctx));
  },
});

/** Job step: erases one batch of one area. `cursor` lists the names of the unfinished areas. */
export async function eraseAccount({ input, cursor }, ctx) {
  const areaNames = cursor ?? Object.keys(ctx.personalData);
  if (areaNames.length === 0) {
    await ctx.store.removeTree(userPath(input.uid));
    return null;
  }
  const isAreaErased = await ctx.personalData[areaNames[0]].erase(input, ctx);
  return isAreaErased ? areaNames.slice(1) : areaNames;
}
