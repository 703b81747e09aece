import { test } from 'node:test';
import { MUTED_SENDERS } from '../../functions/shared/paths/messages.js';
import {
  buildOpenReportsQuery,
  buildOrgMutesQuery,
  buildResolvedReportsQuery,
} from '../../functions/shared/queries/moderation.js';
import { createRules, list, NOBODY, ORG } from './support.mjs';

const rules = await createRules();

test("only the organization's staff list its open reports", () =>
  rules.only(['staff'], list(buildOpenReportsQuery({ orgId: ORG, viewerId: 'staff' }))));

test("only the organization's staff list its resolved reports", () =>
  rules.only(['staff'], list(buildResolvedReportsQuery({ orgId: ORG, viewerId: 'staff' }))));

test("staff cannot list reports with another user's viewerId", () =>
  rules.denies('staff', list(buildOpenReportsQuery({ orgId: ORG, viewerId: 'member' }))));

test("only the organization's staff list its muted senders", () =>
  rules.only(['staff'], list(buildOrgMutesQuery({ orgId: ORG }))));

test('nobody lists muted senders without an orgId filter', () =>
  rules.only(NOBODY, list({ group: MUTED_SENDERS })));
