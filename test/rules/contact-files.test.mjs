import { test } from 'node:test';
import { getDuplicateSettingsPath } from '../../functions/shared/paths/contact-files.js';
import { getMemberOfferPath } from '../../functions/shared/paths/member-import.js';
import { createRules, NOBODY, ORG, read, write } from './support.mjs';

const rules = await createRules();

const SETTINGS_PATH = getDuplicateSettingsPath('owner');

test('only their owner reads and writes dismissed duplicates', async () => {
  await rules.only(['owner'], write(SETTINGS_PATH, { dismissedIds: ['a'.repeat(24)] }));
  await rules.only(['owner'], read(SETTINGS_PATH));
});

test('dismissed duplicates are a list of short ids and nothing else', async () => {
  await rules.denies('owner', write(SETTINGS_PATH, { dismissedIds: ['a'.repeat(25)] }));
  await rules.denies('owner', write(SETTINGS_PATH, { dismissedIds: [], role: 'staff' }));
});

test('member offers are accessible only to the server', async () => {
  const offerPath = getMemberOfferPath(ORG, 'offer');
  await rules.seed({ [offerPath]: { orgId: ORG, status: 'waiting' } });
  await rules.only(NOBODY, read(offerPath));
  await rules.only(NOBODY, write(offerPath, { orgId: ORG, status: 'waiting' }));
});
