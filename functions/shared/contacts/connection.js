import { z } from 'zod';
import { calendarDate, id, imagePath, personName, tags, text } from '../schemas.js';

export const STAGE_LABELS = {
  new: 'New',
  followUp: 'Follow up',
  engaged: 'Engaged',
  closed: 'Closed',
};
export const STAGES = Object.keys(STAGE_LABELS);

export const MAX_TAGS = 30;
export const MAX_DETAIL_LENGTH = 160;
export const MAX_LIST_ITEMS = 20;
export const MAX_ITEM_LENGTH = { emails: 254, phones: 60, urls: 500 };

// Imported details are kept as they were written, so these check size and not form.
const lines = (max) => z.array(text(max).regex(/^.+$/)).max(MAX_LIST_ITEMS);

/** What a person keeps about a contact. rules/contacts.rules holds the same limits. */
export const connectionSchema = z.object({
  contactUserId: id.nullable(),
  name: personName,
  jobTitle: text(MAX_DETAIL_LENGTH),
  company: text(MAX_DETAIL_LENGTH),
  photoUrl: imagePath.nullable(),
  emails: lines(MAX_ITEM_LENGTH.emails),
  phones: lines(MAX_ITEM_LENGTH.phones),
  urls: lines(MAX_ITEM_LENGTH.urls),
  tags: tags(MAX_TAGS),
  stage: z.enum(STAGES),
  favorite: z.boolean(),
  followUpAt: calendarDate.nullable(),
  followedUpOn: calendarDate.nullable(),
  keepInTouchDays: z.int().min(1).max(366).nullable(),
  metAt: text(MAX_DETAIL_LENGTH),
  metAtEventId: id.nullable(),
  metOn: calendarDate.nullable(),
});

/** Phones write only the fields that changed, so a stored record may lack any of these. */
export const BLANK_CONNECTION = {
  contactUserId: null,
  name: '',
  jobTitle: '',
  company: '',
  photoUrl: null,
  emails: [],
  phones: [],
  urls: [],
  tags: [],
  stage: 'new',
  favorite: false,
  followUpAt: null,
  followedUpOn: null,
  keepInTouchDays: null,
  metAt: '',
  metAtEventId: null,
  metOn: null,
};

/** A whole Connection, but for `updatedAt`, which its writer sets to the server's time. */
export function newConnection({ ownerId, now, ...given }) {
  const fields = Object.entries(BLANK_CONNECTION).map(([key, blank]) => [key, given[key] ?? blank]);
  const createdAt = new Date(now);
  const remindAt = given.followUpAt || given.keepInTouchDays ? createdAt : null;
  return { ...Object.fromEntries(fields), ownerId, createdAt, remindAt };
}

export const contactLink = (contactId) => `/people/${contactId}`;
