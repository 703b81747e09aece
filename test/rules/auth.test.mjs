import { test } from 'node:test';
import { addressPath, emailCodePath } from '../../functions/shared/paths/auth.js';
import { accountPath } from '../../functions/shared/paths/core.js';
import { createRules, list, NOBODY, read } from './support.mjs';

const rules = await createRules();
const email = 'owner@lapel.example';

test('only its owner reads an account, and nobody lists or writes them', async () => {
  await rules.only(['owner'], read(accountPath('owner')));
  await rules.only(NOBODY, list({ path: 'accounts', limit: 1 }));
  await rules.serverWritten(accountPath('owner'), { email, hiddenIds: [] });
});

test("addresses and emailed codes are the server's alone", async () => {
  await rules.serverWritten(addressPath(email), { uid: 'owner' });
  await rules.serverWritten(emailCodePath('signIn', email), { triesLeft: 5 });
  await rules.only(NOBODY, read(addressPath(email)));
  await rules.only(NOBODY, read(emailCodePath('signIn', email)));
});
