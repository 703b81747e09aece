import { z } from 'zod';
import { groupBy } from './collections.js';
import { text } from './schemas.js';

export const MAX_REPORT_DETAILS_LENGTH = 500;
export const REPORTS_LINK = '/manage/reports';

/** `message.senderId` of a deleted account. Not null, which a `!=` filter never matches. */
export const DELETED_SENDER_ID = '';

export const REPORT_REASON_LABELS = {
  spam: 'Spam or advertising',
  harassment: 'Harassment or abuse',
  scam: 'Scam or fraud',
  inappropriate: 'Inappropriate content',
  other: 'Something else',
};

export const reportSchema = z.object({
  reason: z.enum(Object.keys(REPORT_REASON_LABELS), 'Choose a reason.'),
  details: text(MAX_REPORT_DETAILS_LENGTH),
});

/** Returns one `{ id, reports }` for each reported message, keeping the order of `reports`. */
export function groupReportsByMessage(reports) {
  const groups = groupBy(reports, (report) => `${report.conversationId}/${report.messageId}`);
  return [...groups].map(([id, messageReports]) => ({ id, reports: messageReports }));
}
