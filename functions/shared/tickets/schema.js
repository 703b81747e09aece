import { z } from 'zod';
import { email, id, personName } from '../schemas.js';
import { MAX_SEATS_PER_REGISTRATION } from './limits.js';

const QUANTITY_ERROR = `Choose 1 to ${MAX_SEATS_PER_REGISTRATION} tickets.`;

export const registrationSchema = z.object({
  ticketTypeId: z.string('Choose a ticket.').pipe(id),
  quantity: z
    .int(QUANTITY_ERROR)
    .min(1, QUANTITY_ERROR)
    .max(MAX_SEATS_PER_REGISTRATION, QUANTITY_ERROR),
  attendeeName: personName,
  attendeeEmail: email,
});

/** A ticket that staff issue. Someone at the door may give no address. */
export const issuedTicketSchema = registrationSchema.extend({
  attendeeEmail: z
    .string()
    .trim()
    .nullish()
    .transform((address) => address || null)
    .pipe(email.nullable()),
  userId: id.nullable().default(null),
  source: z.enum(['complimentary', 'door']),
});
