import { accountPath } from '../../shared/paths/core.js';
import { removeAccount } from './accounts.js';
import { removeCodesFor } from './codes.js';
import { requestSignInCode, verifySignInCode } from './signIn.js';

export { accountIdFor, createAccount, removeAccountRecords } from './accounts.js';
export { issueCode, redeemCode } from './codes.js';

export const area = {
  commands: { requestSignInCode, verifySignInCode },
  personalData: {
    async collect(uid, { store }) {
      // Not hiddenIds, which would tell a person who has blocked them.
      const { email, createdAt } = await store.get(accountPath(uid));
      return { email, createdAt };
    },
    async erase({ uid, email }, ctx) {
      await removeCodesFor(ctx.store, email);
      await removeAccount(ctx, { uid, email });
      return true;
    },
  },
};
