import { z } from 'zod';
import { boundedDate, email, id, personName, text } from '../schemas.js';

export const MAX_IMPORTED_MEMBERS = 20_000;
export const MAX_MEMBER_NUMBER_LENGTH = 30;

/** The rows of one `importMembers` call. With their index entries, they fit a 10 MiB commit. */
export const MEMBER_BATCH_SIZE = 150;

export const memberBatchSchema = z.object({
  orgId: id,
  members: z
    .array(
      z.object({
        name: personName,
        email,
        memberNumber: text(MAX_MEMBER_NUMBER_LENGTH),
        tierId: id,
        expiryDate: boundedDate.nullable(),
      }),
    )
    .min(1)
    .max(MEMBER_BATCH_SIZE),
});
