export const REPORTS = 'reports';
export const getReportPathById = (reportId) => `${REPORTS}/${reportId}`;

/** One document per message and reporter, so a repeated report creates no duplicate. */
export const getReportPath = ({ conversationId, messageId, reporterId }) =>
  getReportPathById(`${conversationId}_${messageId}_${reporterId}`);
