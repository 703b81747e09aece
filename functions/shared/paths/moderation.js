export const REPORTS = 'reports';

/** One document per message and reporter, so a repeated report creates no duplicate. */
export const getReportPath = ({ conversationId, messageId, reporterId }) =>
  `${REPORTS}/${conversationId}_${messageId}_${reporterId}`;
