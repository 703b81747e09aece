import { beforeEach, test } from 'node:test';
import { blockPath } from '../../functions/shared/paths/core.js';
import { getReportPath, REPORTS } from '../../functions/shared/paths/moderation.js';
import { buildChatSeed, DIRECT_ID, GROUP_ID, MESSAGE_ID, ROOM_ID } from './conversations.mjs';
import {
  createRules,
  list,
  NOBODY,
  ORG,
  own,
  read,
  remove,
  SERVER_TIME,
  update,
  write,
} from './support.mjs';

const rules = await createRules();
beforeEach(() => rules.seed(buildChatSeed()));

const REPORT_IDS = { conversationId: DIRECT_ID, messageId: MESSAGE_ID, reporterId: 'member' };
const REPORT_PATH = getReportPath(REPORT_IDS);

const seedReport = (senderId = 'owner') =>
  rules.seed({
    [REPORT_PATH]: { ...REPORT_IDS, orgId: ORG, status: 'open', message: { senderId } },
  });

function reportMessage(conversationId, { messageId = MESSAGE_ID, ...overrides } = {}) {
  return own((reporterId) => {
    const ids = { conversationId, messageId, reporterId };
    const report = { ...ids, reason: 'spam', details: '', createdAt: SERVER_TIME, ...overrides };
    return write(getReportPath(ids), report);
  });
}

test('only its readers can report a message, and not its sender', async () => {
  await rules.only(['member'], reportMessage(DIRECT_ID));
  await rules.only(['member', 'grace'], reportMessage(GROUP_ID));
  await rules.only(['expired', 'guest', 'staff'], reportMessage(ROOM_ID));
});

test('a sender cannot prevent a report by blocking the recipient', async () => {
  await rules.seed({ [blockPath('owner', 'member')]: { name: 'member' } });
  await rules.allows('member', reportMessage(DIRECT_ID));
});

test("a reporter cannot write the server's fields", async () => {
  for (const overrides of [{ message: { text: 'Forged' } }, { orgId: ORG }, { status: 'open' }]) {
    await rules.denies('member', reportMessage(DIRECT_ID, overrides));
  }
});

test('a malformed report is denied', async () => {
  for (const overrides of [
    { messageId: 'missing' },
    { reporterId: 'grace' },
    { reason: 'dull' },
    { details: 'x'.repeat(501) },
    { createdAt: new Date(0) },
  ]) {
    await rules.denies('member', reportMessage(DIRECT_ID, overrides));
  }
});

test("only the reporter and the organization's staff read a report", async () => {
  await seedReport();
  await rules.only(['member', 'staff'], read(REPORT_PATH));
});

test('a staff member cannot read a report about their own message', async () => {
  await seedReport('staff');
  await rules.only(['member'], read(REPORT_PATH));
});

test('nobody lists reports without excluding their own messages', () =>
  rules.only(NOBODY, list({ path: REPORTS, where: [['orgId', '==', ORG]] })));

test('no client changes or deletes a report', async () => {
  await seedReport();
  await rules.only(NOBODY, update(REPORT_PATH, { status: 'dismissed' }));
  await rules.only(NOBODY, remove(REPORT_PATH));
});
