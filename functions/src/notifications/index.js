// Tells people what happened: one record per cause and person, and a push for each.
import { notifyInPages } from './notify.js';
import { personalData } from './personalData.js';
import { retryPushes } from './pushes.js';
import { applyRevision } from './revise.js';

export { removeBlockedNotifications } from './blocks.js';
export { notify, queueNotification } from './notify.js';
export { reviseNotifications } from './revise.js';

export const area = {
  jobs: { notifyInPages, applyRevision },
  sweeps: { retryPushes },
  personalData,
};
