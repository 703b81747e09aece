import { z } from 'zod';
import { amount, currency, id, imagePath, text, timeZone } from './schemas.js';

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

/** `tierPrices` reprices each paid tier, by id. It is required when `currency` changes. */
export const organizationDetailsSchema = organizationSchema.extend({
  logoUrl: imagePath.nullable(),
  tierPrices: z.record(id, amount).default({}),
});

/** With a null `joinTierId`, joiners choose a tier themselves. */
export const joinSettingsSchema = z.object({
  requiresApproval: z.boolean(),
  joinTierId: id.nullable(),
});

export const closureSchema = z.object({
  name: text(200).min(1, "Type the organization's name to confirm."),
});

export const MAX_TIERS = 50;
export const MAX_TIER_NAME_LENGTH = 60;
export const MAX_BENEFITS_LENGTH = 2000;
export const MAX_PERIOD_MONTHS = 24;

const PERIOD_MESSAGE = `Choose from 1 to ${MAX_PERIOD_MONTHS} months.`;

/** `benefits` holds one benefit on each line. Only staff assign a tier that isn't `selectable`. */
export const tierSchema = z.object({
  name: text(MAX_TIER_NAME_LENGTH).min(1, "Enter the tier's name."),
  price: amount,
  periodMonths: z.int(PERIOD_MESSAGE).min(1, PERIOD_MESSAGE).max(MAX_PERIOD_MONTHS, PERIOD_MESSAGE),
  benefits: text(MAX_BENEFITS_LENGTH),
  selectable: z.boolean(),
});

/** What a pending membership waits for: 'approval', 'tier' or 'payment'. */
export function awaitedStep({ approved, tierId }) {
  if (!approved) return 'approval';
  return tierId ? 'payment' : 'tier';
}

/** The fields of an organization that people outside it may read. */
export const pickPublicOrgFields = (org) => ({ id: org.id, name: org.name, logoUrl: org.logoUrl });
