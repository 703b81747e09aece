import { renderMembershipPage, sendRenewalReminders } from './reminders.js';
import { fulfillRenewal, renewFreeTier, revokeRenewal, startRenewal } from './renewal.js';
import { leaveOrganization, setEmailSharing, setRenewalReminders } from './selfService.js';
import { verifyMembershipCard } from './verifyCard.js';

export { buildRenewalFields, describeRenewal } from './renewal.js';

export const area = {
  commands: {
    startRenewal,
    renewFreeTier,
    setRenewalReminders,
    setEmailSharing,
    leaveOrganization,
    verifyMembershipCard,
  },
  paymentPurposes: { renewal: { fulfill: fulfillRenewal, revoke: revokeRenewal } },
  sweeps: { sendRenewalReminders },
  pages: { 'GET /membership': renderMembershipPage },
};
