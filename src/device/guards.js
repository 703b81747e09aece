import { refuse } from '@lapel/functions/shared/refusal';

export const MEGABYTE = 1024 * 1024;

/** `need` finishes the sentence "Lapel needs …". */
export function requirePermission({ granted }, need) {
  if (!granted) refuse('permission', `Lapel needs ${need}. You can allow it in Settings.`);
}

export function requireSize({ noun, size, maxBytes }) {
  if (size > maxBytes) {
    const limit = `${Number((maxBytes / MEGABYTE).toPrecision(3))} MB`;
    refuse('tooLarge', `That ${noun} is larger than ${limit}. Choose a smaller one.`);
  }
}
