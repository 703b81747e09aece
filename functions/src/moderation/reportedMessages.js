import { userPath } from '../../shared/paths/core.js';
import { getConversationPath, getMessagePath } from '../../shared/paths/messages.js';
import { getReportPath } from '../../shared/paths/moderation.js';
import {
  buildMessageReportsQuery,
  buildReportsAboutUserQuery,
} from '../../shared/queries/moderation.js';
import { DELETED_SENDER_ID } from '../../shared/reports.js';
import { copyImage, deleteImage } from '../images/index.js';
import { pathOf } from '../platform/index.js';

const MIGRATION_BATCH_SIZE = 200;

/** A copy of a message that was already deleted gives way to one that has its content. */
const needsCopy = (report, message) =>
  !report.message || (report.message.deleted && !message.deleted);

export async function deleteReportImage(ctx, { imageUrl, orgId }) {
  if (imageUrl) await deleteImage(ctx, { path: imageUrl, use: 'chat', orgId });
}

/** Returns false when a concurrent trigger has written the copy first. */
async function writeMessageCopy(tx, { reportPath, conversation, message }) {
  const report = await tx.get(reportPath);
  if (!needsCopy(report, message)) return false;
  const reporter = report.reporterId && (await tx.get(userPath(report.reporterId)));
  const { senderName, text, imageUrl, card, sentAt, editedAt, deleted } = message;
  const senderId = message.senderId ?? DELETED_SENDER_ID;
  tx.update(reportPath, {
    orgId: conversation.orgId,
    status: report.status ?? 'open',
    conversationKind: conversation.kind,
    conversationName: conversation.name,
    reporterName: reporter?.name ?? '',
    message: { senderId, senderName, text, imageUrl, card, sentAt, editedAt, deleted },
  });
  return true;
}

/** The image's copy belongs to the organization, so the sender cannot delete it. */
async function saveMessageCopy(ctx, { report, message }) {
  if (!needsCopy(report, message)) return;
  const conversation = await ctx.store.get(getConversationPath(report.conversationId));
  const { orgId } = conversation;
  const imageUrl =
    message.imageUrl && (await copyImage(ctx, { path: message.imageUrl, use: 'chat', orgId }));

  const copy = { reportPath: pathOf(report), conversation, message: { ...message, imageUrl } };
  const isSaved = await ctx.store.transaction((tx) => writeMessageCopy(tx, copy));
  if (!isSaved) await deleteReportImage(ctx, { imageUrl, orgId });
}

/** Adds `orgId`, which makes a new report readable by staff, and the copy of the message. */
export async function completeReport({ before, after }, ctx) {
  if (before) return;
  const [report, message] = await ctx.store.getAll([
    getReportPath(after),
    getMessagePath(after.conversationId, after.messageId),
  ]);
  if (report && message) await saveMessageCopy(ctx, { report, message });
}

/** Keeps the text of a message that is deleted after its report and before `completeReport`. */
export async function preserveDeletedMessage({ params, before, after }, ctx) {
  if (!before || before.deleted || !after?.deleted) return;
  // A redelivered change must not restore the name of a sender whose account is gone.
  const message = await ctx.store.get(getMessagePath(params.conversationId, params.messageId));
  if (!message?.senderId) return;

  const reports = await ctx.store.find(buildMessageReportsQuery(params));
  for (const report of reports) await saveMessageCopy(ctx, { report, message: before });
}

/** Older reports hold a null `message.senderId`, which would hide them from the staff's lists. */
export async function migrateDeletedSenders({ store }) {
  const query = buildReportsAboutUserQuery({ uid: null, limit: MIGRATION_BATCH_SIZE });
  const reportPaths = await store.findPaths(query);
  await store.batch((writer) => {
    for (const path of reportPaths) writer.update(path, { 'message.senderId': DELETED_SENDER_ID });
  });
}
