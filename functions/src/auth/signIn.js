import { randomUUID } from 'node:crypto';
import { codeAnswerSchema, codeRequestSchema } from '../../shared/signIn.js';
import { anyone, command } from '../platform/index.js';
import { createAccount } from './accounts.js';
import { issueCode, redeemCode } from './codes.js';

/** Never looks the address up, so neither the answer nor its timing shows whether it is known. */
export const requestSignInCode = command({
  input: codeRequestSchema,
  allow: anyone,
  run: ({ email }, ctx) => issueCode(ctx, { email, purpose: 'signIn' }),
});

export const verifySignInCode = command({
  input: codeAnswerSchema,
  allow: anyone,
  async run({ email, code }, ctx) {
    await redeemCode(ctx, { email, code, purpose: 'signIn' });
    const uid = await createAccount(ctx, { uid: randomUUID(), email });
    return { token: await ctx.auth.createCustomToken(uid) };
  },
});
