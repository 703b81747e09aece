import { createHash, randomInt } from 'node:crypto';

const LETTERS_AND_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export const randomToken = (length = 32, alphabet = LETTERS_AND_DIGITS) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** SHA-256, in hex. */
export const hashOf = (text) => createHash('sha256').update(text).digest('hex');
