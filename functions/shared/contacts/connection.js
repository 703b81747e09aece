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

// Imported values are stored verbatim, so this validates length and not format.
const createLineListSchema = (maxLength) =>
  z.array(text(maxLength).regex(/^.+$/)).max(MAX_LIST_ITEMS);

/** The owner-editable fields of a Connection. rules/contacts.rules enforces the same limits. */
export const connectionSchema = z.object({
  contactUserId: id.nullable(),
  name: personName,
  jobTitle: text(MAX_DETAIL_LENGTH),
  company: text(MAX_DETAIL_LENGTH),
  photoUrl: imagePath.nullable(),
  emails: createLineListSchema(MAX_ITEM_LENGTH.emails),
  phones: createLineListSchema(MAX_ITEM_LENGTH.phones),
  urls: createLineListSchema(MAX_ITEM_LENGTH.urls),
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

/** Clients write only the fields that changed, so a stored record may lack any of these. */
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
  cardSeenAt: null,
};

/** Returns a complete Connection without `updatedAt`, which the writer sets to the server time. */
export function createConnection({ ownerId, now, ...fields }) {
  const connection = { ownerId, createdAt: new Date(now) };
  for (const [field, defaultValue] of Object.entries(BLANK_CONNECTION)) {
    connection[field] = fields[field] ?? defaultValue;
  }
  const hasFollowUp = Boolean(connection.followUpAt || connection.keepInTouchDays);
  return { ...connection, remindAt: hasFollowUp ? connection.createdAt : null };
}

export const DUE_CONTACTS_LINK = '/community?pane=contacts&filter=due';

export const getContactLink = (contactId) => `/people/${contactId}`;
