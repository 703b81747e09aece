import { BLANK_PROFILE } from '@lapel/functions/shared/profile';

const FIELDS = Object.keys(BLANK_PROFILE);

// Firestore gives a map's keys back in any order, and a link's kind follows from its url.
const comparable = (value) => JSON.stringify(value, ['url']);

export const formValuesOf = (profile) =>
  Object.fromEntries(FIELDS.map((field) => [field, profile[field] ?? BLANK_PROFILE[field]]));

/** Only these are written, so that an edit made on another phone isn't undone. */
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => comparable(value) !== comparable(before[field]),
    ),
  );
