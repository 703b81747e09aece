import { DAY, HOUR, MINUTE } from '../../../functions/shared/dates.js';
import {
  buildMessage,
  getDirectChatId,
  getRoomId,
} from '../../../functions/shared/messages/index.js';
import { blockPath } from '../../../functions/shared/paths/core.js';
import { getMessagePath } from '../../../functions/shared/paths/messages.js';
import { getReportPath } from '../../../functions/shared/paths/moderation.js';
import { northshore } from '../organizations.mjs';
import { person } from '../people.mjs';

const orgId = northshore.id;
const ROOM_ID = getRoomId({ orgId, eventId: 'cities-forward' });
const REPORT_DELAY_MS = 10 * MINUTE;

const REPORTED_MESSAGES = [
  {
    conversationId: ROOM_ID,
    senderId: 'ben',
    ageMs: 5 * HOUR,
    text: 'Only 6 waterfront condos left! Reply INVEST and I will call you about our launch prices.',
    reports: [
      { reporterId: 'chloe', reason: 'spam', details: 'He sent me the same pitch last week.' },
      { reporterId: 'mei', reason: 'spam', details: '' },
    ],
  },
  {
    conversationId: getDirectChatId('ben', 'hana'),
    senderId: 'ben',
    ageMs: 9 * HOUR,
    text: "Withdraw your objection, or I'll make sure nobody in this county hires you again.",
    reports: [
      { reporterId: 'hana', reason: 'harassment', details: "I've asked him twice to stop." },
    ],
  },
  {
    conversationId: ROOM_ID,
    senderId: 'dana',
    ageMs: 20 * HOUR,
    text: 'Spare tickets at half price. Send the money first and I will forward the codes.',
    reports: [{ reporterId: 'priya', reason: 'scam', details: '' }],
    resolution: { removeMessage: true, muteSender: true },
  },
];

const getMessageIds = ({ conversationId, senderId }) => ({
  conversationId,
  messageId: `reported-${senderId}`,
});

function writeReportedMessage(writer, sample, now) {
  const { conversationId, messageId } = getMessageIds(sample);
  const sender = { id: sample.senderId, name: person(sample.senderId).name };
  const sentAt = new Date(now - sample.ageMs);
  const message = buildMessage({ conversationId, sender, sentAt, content: { text: sample.text } });
  writer.set(getMessagePath(conversationId, messageId), message);

  for (const [index, fields] of sample.reports.entries()) {
    const createdAt = new Date(Number(sentAt) + (index + 1) * REPORT_DELAY_MS);
    const report = { ...fields, conversationId, messageId, createdAt };
    writer.set(getReportPath(report), report);
  }
}

export default async function addModeration({ store, run, settle, now }) {
  await run('ben', 'openDirectChat', { userId: 'hana' });
  await store.batch((writer) => {
    for (const sample of REPORTED_MESSAGES) writeReportedMessage(writer, sample, now);
    for (const [index, uid] of ['ben', 'dana'].entries()) {
      const createdAt = new Date(now - (index + 1) * 12 * DAY);
      writer.set(blockPath('ada', uid), { name: person(uid).name, createdAt });
    }
  });
  await settle();

  for (const sample of REPORTED_MESSAGES.filter(({ resolution }) => resolution)) {
    const report = await store.get(
      getReportPath({ ...getMessageIds(sample), ...sample.reports[0] }),
    );
    await run('tomas', 'resolveReport', { orgId, reportId: report.id, ...sample.resolution });
  }
}
