import { redactIdentity } from '../../shared/messages/anonymize.js';
import {
  buildReportsAboutUserQuery,
  buildReportsByUserQuery,
} from '../../shared/queries/moderation.js';
import { pathOf } from '../platform/index.js';
import { deleteReportImage } from './reportedMessages.js';

const MAX_COLLECTED_REPORTS = 1000;
const ERASE_BATCH_SIZE = 100;

async function collect(uid, { store }) {
  const reports = await store.find(buildReportsByUserQuery({ uid, limit: MAX_COLLECTED_REPORTS }));
  return {
    reports: reports.map(({ reason, details, createdAt }) => ({ reason, details, createdAt })),
  };
}

async function anonymizeSender(ctx, report) {
  const { message, orgId } = report;
  await deleteReportImage(ctx, { imageUrl: message.imageUrl, orgId });
  await ctx.store.update(pathOf(report), {
    message: {
      ...message,
      senderId: null,
      senderName: '',
      text: redactIdentity(message.text, message.senderName),
      imageUrl: null,
      card: null,
      deleted: !message.text,
    },
  });
}

async function erase({ uid }, ctx) {
  const [reportsByUser, reportsAboutUser] = await Promise.all([
    ctx.store.find(buildReportsByUserQuery({ uid, limit: ERASE_BATCH_SIZE })),
    ctx.store.find(buildReportsAboutUserQuery({ uid, limit: ERASE_BATCH_SIZE })),
  ]);
  await ctx.store.batch((writer) => {
    for (const report of reportsByUser) {
      writer.update(pathOf(report), { reporterId: null, reporterName: '', details: '' });
    }
  });
  for (const report of reportsAboutUser) await anonymizeSender(ctx, report);
  return reportsByUser.length < ERASE_BATCH_SIZE && reportsAboutUser.length < ERASE_BATCH_SIZE;
}

export const personalData = { collect, erase };
