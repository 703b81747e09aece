import { z } from 'zod';
import { email, text } from '../schemas.js';
import { extractDigits } from '../text.js';

export const MAX_WAITING_REPLIES = 100;
export const MAX_REPLY_LENGTHS = { name: 80, email: 254, phone: 40, company: 80, message: 500 };

export const REPLIES_LINK = '/card/replies';

const singleLine = z
  .string('Enter this as text.')
  .default('')
  .transform((value) => value.replace(/[\s\p{Cc}]+/gu, ' ').trim());

// Browsers submit each line break as CRLF but count it once against `maxlength`.
const multiLine = z
  .string('Enter this as text.')
  .default('')
  .transform((value) => value.replaceAll('\r\n', '\n'));

const isBlankOrEmail = (value) => value === '' || email.safeParse(value).success;

// The sender's country is unknown, so a number is kept as typed.
const isBlankOrPhone = (value) => value === '' || extractDigits(value).length >= 5;

/** The "Send your details back" form on a card's web page. */
export const replySchema = z
  .object({
    name: singleLine.pipe(text(MAX_REPLY_LENGTHS.name).min(1, 'Enter your name.')),
    email: singleLine.refine(isBlankOrEmail, 'Enter a valid email address.'),
    phone: singleLine.pipe(
      text(MAX_REPLY_LENGTHS.phone).refine(isBlankOrPhone, 'Enter a valid phone number.'),
    ),
    company: singleLine.pipe(text(MAX_REPLY_LENGTHS.company)),
    message: multiLine.pipe(text(MAX_REPLY_LENGTHS.message)),
  })
  .refine((reply) => reply.email || reply.phone, {
    path: ['email'],
    error: 'Enter an email address or a phone number.',
  });
