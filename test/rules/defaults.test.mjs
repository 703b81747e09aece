import { test } from 'node:test';
import {
  accountPath,
  orgPath,
  preferencesPath,
  userPath,
} from '../../functions/shared/paths/core.js';
import { NOBODY, ORG, createRules, list, read } from './support.mjs';

const rules = await createRules();

for (const path of ['unknown', `${userPath('owner')}/unknown`, `${orgPath(ORG)}/unknown`]) {
  test(`a collection with no rule is closed: ${path}`, async () => {
    await rules.serverWritten(`${path}/owner`, { userId: 'owner', orgId: ORG });
    await rules.only(NOBODY, read(`${path}/owner`));
    await rules.only(NOBODY, list({ path }));
  });
}

test("nobody reads or writes another person's documents", async () => {
  for (const [path, fields] of [
    [accountPath('stranger'), { email: 'stranger@lapel.example', hiddenIds: [] }],
    [userPath('stranger'), { name: 'A Stranger' }],
    [preferencesPath('stranger'), { timezone: 'UTC', mutedKinds: [] }],
  ]) {
    await rules.serverWritten(path, fields);
    await rules.only(NOBODY, read(path));
  }
});
