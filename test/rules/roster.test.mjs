import { test } from 'node:test';
import { getRosterLogEntryPath, getRosterSearchPath } from '../../functions/shared/paths/roster.js';
import { buildRosterLogQuery, buildRosterQuery } from '../../functions/shared/queries/roster.js';
import { getRosterCriteria } from '../../functions/shared/roster.js';
import { createRules, list, NOBODY, ORG } from './support.mjs';

const rules = await createRules();

test('only staff list the roster', () => {
  const criteria = getRosterCriteria({ orgId: ORG, filter: 'all' });
  return rules.only(['staff'], list(buildRosterQuery(criteria)));
});

test('only staff list the roster log', () =>
  rules.only(['staff'], list(buildRosterLogQuery({ orgId: ORG, userId: 'owner' }))));

test('only the server writes the roster log', () =>
  rules.serverWritten(getRosterLogEntryPath(ORG, 'change'), { action: 'approve' }));

test('no client lists the roster search records', () =>
  rules.only(NOBODY, list({ path: getRosterSearchPath(ORG) })));
