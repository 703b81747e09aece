import { email, httpsUrl } from '@lapel/functions/shared/schemas';

const PHONE_NUMBER = /^\+?[\d\s().-]{5,25}$/;

/** Converts a typed web address, email address or phone number to a URL. Returns null otherwise. */
export function parseLinkTarget(input) {
  const target = input.trim().replace(/^(mailto|tel):/i, '');
  if (PHONE_NUMBER.test(target) && /\d/.test(target)) return `tel:${target.replace(/[^+\d]/g, '')}`;
  const address = email.safeParse(target);
  if (address.success && !target.includes('/')) return `mailto:${address.data}`;
  return httpsUrl.safeParse(target).data ?? null;
}
