import { z } from 'zod';
import { currency, text, timeZone } from './schemas.js';

/** For one person. Cancelled ones count, as they keep their records. */
export const MAX_MEMBERSHIPS = 100;

export const INVITE_CODE_LENGTH = 6;

/** Leaves out what is misread on a slide or a note: 0 O, 1 I L, 2 Z, 5 S, 8 B, U V. */
export const INVITE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

const CODE = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);
const CODE_IN_LINK = /\/j\/(\w+)/i;

/** Takes a code as people type it, or the invitation link that they pasted instead. */
const tidyCode = (typed) =>
  (typed.match(CODE_IN_LINK)?.[1] ?? typed).normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();

export const inviteCode = text(500)
  .transform(tidyCode)
  .pipe(z.string().regex(CODE, `An invite code has ${INVITE_CODE_LENGTH} letters and numbers.`));

export const joinSchema = z.object({ code: inviteCode });

export const organizationSchema = z.object({
  name: text(80).min(1, "Enter the organization's name."),
  currency,
  timezone: timeZone,
});

/** What a pending membership waits for: 'approval', 'tier' or 'payment'. */
export function awaitedStep({ approved, tierId }) {
  if (!approved) return 'approval';
  return tierId ? 'payment' : 'tier';
}
