// Registrations: seats, holds, tickets, and what follows when an event moves or is cancelled.
import { cancelTicket, revokeTicket } from './cancellation.js';
import { cancelEventRegistrations, followEventChange, updateEventCopies } from './eventChanges.js';
import { expireHolds, releaseHold } from './holds.js';
import { personalData } from './personalData.js';
import { registerForEvent } from './register.js';
import { sendEventReminder } from './reminders.js';
import { issueTicket, viewRegistration } from './staffCommands.js';
import { startTicketPayment, ticketPurpose } from './ticketPayments.js';

export { clearCheckIn, recordCheckIn } from './registrationStore.js';

export const area = {
  commands: {
    registerForEvent,
    startTicketPayment,
    releaseHold,
    cancelTicket,
    issueTicket,
    viewRegistration,
    revokeTicket,
  },
  paymentPurposes: { ticket: ticketPurpose },
  triggers: { 'organizations/{orgId}/events/{eventId}': followEventChange },
  jobs: { updateEventCopies, cancelEventRegistrations, sendEventReminder },
  sweeps: { expireHolds },
  personalData,
};
