import { test } from 'node:test';
import {
  getDirectoryEntryPath,
  getDirectorySearchPath,
} from '../../functions/shared/paths/directory.js';
import { buildDirectoryQuery } from '../../functions/shared/queries/directory.js';
import { createRules, IN_STANDING, list, membershipOf, NOBODY, ORG } from './support.mjs';

const rules = await createRules();
const listDirectory = list(buildDirectoryQuery({ orgId: ORG, interestKeys: ['housing'] }));

test('only active and grace members list the directory', () =>
  rules.only(IN_STANDING, listDirectory));

test('a lapsed member is denied while the stored status is still grace', async () => {
  await rules.seed(membershipOf('grace', { standingUntil: new Date(0) }));
  await rules.denies('grace', listDirectory);
});

test('only the server writes directory entries', () =>
  rules.serverWritten(getDirectoryEntryPath(ORG, 'owner'), { name: 'Ada' }));

test('no client lists the directory search records', () =>
  rules.only(NOBODY, list({ path: getDirectorySearchPath(ORG) })));
