// Owners write their contacts and notes. The server sends reminders and authorizes profile views.
import { personalData } from './personalData.js';
import { sendFollowUpReminders } from './reminders.js';
import { viewProfile } from './viewProfile.js';

export const area = {
  commands: { viewProfile },
  sweeps: { sendFollowUpReminders },
  personalData,
};
