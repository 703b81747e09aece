import { DEFAULT_ACCENT, DEFAULT_DESIGN } from './designs.js';

// rules/cards.rules holds the same limits and names.
export const MAX_CARD_ENTRIES = 3;
export const MAX_PRONOUNS_LENGTH = 30;
export const HIDEABLE_FIELDS = [
  'photoUrl',
  'pronouns',
  'jobTitle',
  'company',
  'headline',
  'website',
];

/** `emails` and `phones` hold `{ value, isShown }`; `hiddenLinks` holds profile link URLs. */
export const DEFAULT_CARD_SETTINGS = {
  design: DEFAULT_DESIGN,
  accent: DEFAULT_ACCENT,
  pronouns: '',
  emails: [],
  phones: [],
  website: '',
  badgeOrgId: null,
  hiddenFields: [],
  hiddenLinks: [],
  acceptsReplies: true,
};

/** Clients write only changed fields, so `storedSettings` may be partial or null. */
export const resolveCardSettings = (storedSettings) => ({
  ...DEFAULT_CARD_SETTINGS,
  ...storedSettings,
});
