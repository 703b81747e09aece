// Reports of messages. The reporter writes one, the server adds its copy, and staff resolve it.
import { personalData } from './personalData.js';
import {
  completeReport,
  migrateDeletedSenders,
  preserveDeletedMessage,
} from './reportedMessages.js';
import { resolveReport, unmuteSender } from './staffCommands.js';
import { notifyStaffOfReport } from './staffNotifications.js';

async function handleReportChange(change, ctx) {
  await completeReport(change, ctx);
  await notifyStaffOfReport(change, ctx);
}

export const area = {
  commands: { resolveReport, unmuteSender },
  triggers: {
    'reports/{reportId}': handleReportChange,
    'conversations/{conversationId}/messages/{messageId}': preserveDeletedMessage,
  },
  sweeps: { migrateDeletedSenders },
  personalData,
};
