import { z } from 'zod';
import { MAX_EXPIRY_DATE, MIN_EXPIRY_DATE } from '../roster.js';
import { calendarDate, email, id, personName, text } from '../schemas.js';

export const MAX_IMPORTED_MEMBERS = 20_000;
export const MAX_MEMBER_NUMBER_LENGTH = 30;

/** The rows of one `importMembers` call, which are written in one transaction. */
export const MEMBER_BATCH_SIZE = 400;

export const memberBatchSchema = z.object({
  orgId: id,
  members: z
    .array(
      z.object({
        name: personName,
        email,
        memberNumber: text(MAX_MEMBER_NUMBER_LENGTH),
        tierId: id,
        expiryDate: calendarDate
          .refine((date) => date >= MIN_EXPIRY_DATE && date <= MAX_EXPIRY_DATE)
          .nullable(),
      }),
    )
    .min(1)
    .max(MEMBER_BATCH_SIZE),
});
