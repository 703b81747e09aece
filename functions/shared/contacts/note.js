import { z } from 'zod';
import { text } from '../schemas.js';

export const MAX_NOTE_LENGTH = 2000;
export const NOTE_KINDS = ['note', 'call', 'meeting'];

export const noteSchema = z.object({
  kind: z.enum(NOTE_KINDS),
  text: text(MAX_NOTE_LENGTH).min(1, 'Write something first.'),
});

/**
 * Returns a note without `updatedAt`, which the writer sets to the server time. `contactName` keeps
 * the note displayable if another device deleted its contact concurrently.
 */
export const createNote = ({ contact, kind = 'note', text: noteText, now }) => ({
  contactId: contact.id,
  contactName: contact.name,
  kind,
  text: noteText,
  notedAt: new Date(now),
});
