import { z } from 'zod';
import { isTimeZone } from './dates.js';
import { isCurrency, MAX_AMOUNT } from './money.js';
import { formatCount, uniqueTexts } from './text.js';

const HAS_SCHEME = /^[a-z][a-z\d+-]*:(?!\d)/i;
const HTTPS_URL = /^https:\/\/[\p{L}\p{M}\d_-]+(\.[\p{L}\p{M}\d_-]+)+(:\d+)?([/?#]\S*)?$/u;
// No quoted or invisible parts: they would give one mailbox many spellings.
const EMAIL =
  /^[^<>()[\]\\.,;:@"\s\p{C}]+(\.[^<>()[\]\\.,;:@"\s\p{C}]+)*@([a-z\d-]+\.)+[a-z][a-z\d-]+$/u;

/** No slash, so it stays one path segment, and no underscore, which joins two ids. */
export const id = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

export const text = (max) =>
  z
    .string()
    .trim()
    .max(max, `Use at most ${formatCount(max)} characters.`);

export const personName = text(80).min(1, 'Enter a name.');

export const email = text(254)
  .toLowerCase()
  .pipe(z.email({ pattern: EMAIL, error: 'Enter a valid email address.' }));

/** People leave the scheme out when they type a link. */
const completeUrl = (url) =>
  HAS_SCHEME.test(url) ? url.replace(/^https:/i, 'https:') : `https://${url}`;

export const httpsUrl = z
  .string()
  .trim()
  .transform(completeUrl)
  .pipe(text(500).regex(HTTPS_URL, 'Enter a link that starts with https://'));

export const imagePath = z.string().regex(/^\/i\/[A-Za-z0-9-]{20,64}$/);

export const calendarDate = z.iso.date('Pick a date.');

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';

/** For a date from which the server derives an instant: Firestore rejects one past the year 9999. */
export const boundedDate = calendarDate.refine(
  (date) => date >= MIN_DATE && date <= MAX_DATE,
  'Pick a date between 1900 and 2199.',
);

export const clockTime = z.iso.time({ precision: -1, error: 'Pick a time.' });

export const timeZone = z.string('Pick a time zone.').refine(isTimeZone, 'Pick a time zone.');

export const currency = z.string('Pick a currency.').refine(isCurrency, 'Pick a currency.');

/** Money, in the currency's minor unit. */
export const amount = z
  .int('Enter an amount.')
  .min(0, 'Enter an amount.')
  .max(MAX_AMOUNT, 'That amount is too large.');

/** Epoch milliseconds on the wire, a Date once parsed. */
export const instant = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0))
  .transform((ms) => new Date(ms));

export const MAX_TAG_LENGTH = 40;

export const tags = (max) =>
  z.array(text(MAX_TAG_LENGTH).min(1)).max(max, `Choose at most ${max}.`).transform(uniqueTexts);
