import { redactIdentity } from '../../shared/messages/anonymize.js';
import {
  buildReportsAboutUserQuery,
  buildReportsByUserQuery,
  buildReportsResolvedByUserQuery,
  buildUserMutesQuery,
} from '../../shared/queries/moderation.js';
import { DELETED_SENDER_ID } from '../../shared/reports.js';
import { pathOf } from '../platform/index.js';
import { deleteReportImage } from './reportedMessages.js';

const MAX_COLLECTED_RECORDS = 1000;
const ERASE_BATCH_SIZE = 100;
const ANONYMOUS_REPORTER = { reporterId: null, reporterName: '', details: '' };
const ANONYMOUS_RESOLVER = { resolverId: null, resolverName: '' };

async function collect(uid, { store }) {
  const [reports, mutes] = await Promise.all([
    store.find(buildReportsByUserQuery({ uid, limit: MAX_COLLECTED_RECORDS })),
    store.find(buildUserMutesQuery({ uid, limit: MAX_COLLECTED_RECORDS })),
  ]);
  return {
    reports: reports.map(({ reason, details, createdAt }) => ({ reason, details, createdAt })),
    roomMutes: mutes.map(({ conversationName, mutedAt }) => ({ room: conversationName, mutedAt })),
  };
}

async function anonymizeSender(ctx, report) {
  const { message, orgId } = report;
  await deleteReportImage(ctx, { imageUrl: message.imageUrl, orgId });
  await ctx.store.update(pathOf(report), {
    message: {
      ...message,
      senderId: DELETED_SENDER_ID,
      senderName: '',
      text: redactIdentity(message.text, message.senderName),
      imageUrl: null,
      card: null,
      deleted: !message.text,
    },
  });
}

async function erase({ uid }, ctx) {
  const { store } = ctx;
  const pageOptions = { uid, limit: ERASE_BATCH_SIZE };
  const pages = await Promise.all([
    store.find(buildReportsAboutUserQuery(pageOptions)),
    store.findPaths(buildReportsByUserQuery(pageOptions)),
    store.findPaths(buildReportsResolvedByUserQuery(pageOptions)),
    store.findPaths(buildUserMutesQuery(pageOptions)),
  ]);
  const [reportsAboutUser, filedPaths, resolvedPaths, mutePaths] = pages;

  await store.batch((writer) => {
    for (const path of filedPaths) writer.update(path, ANONYMOUS_REPORTER);
    for (const path of resolvedPaths) writer.update(path, ANONYMOUS_RESOLVER);
    for (const path of mutePaths) writer.remove(path);
  });
  for (const report of reportsAboutUser) await anonymizeSender(ctx, report);
  return pages.every((page) => page.length < ERASE_BATCH_SIZE);
}

export const personalData = { collect, erase };
