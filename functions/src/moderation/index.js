// Reports of messages. The reporter writes the report, and the server adds its copy of the message.
import { personalData } from './personalData.js';
import { completeReport, preserveDeletedMessage } from './reportedMessages.js';

export const area = {
  triggers: {
    'reports/{reportId}': completeReport,
    'conversations/{conversationId}/messages/{messageId}': preserveDeletedMessage,
  },
  personalData,
};
