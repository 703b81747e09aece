import { z } from 'zod';
import { text } from '../schemas.js';

export const MAX_NOTE_LENGTH = 2000;
export const NOTE_KINDS = ['note', 'call', 'meeting'];

export const noteSchema = z.object({
  kind: z.enum(NOTE_KINDS),
  text: text(MAX_NOTE_LENGTH).min(1, 'Write something first.'),
});

/**
 * A note, but for `updatedAt`, which its writer sets to the server's time. It carries its contact's
 * name so that it can still be shown if another phone deleted the contact meanwhile.
 */
export const newNote = ({ contact, kind = 'note', text: words, now }) => ({
  contactId: contact.id,
  contactName: contact.name,
  kind,
  text: words,
  notedAt: new Date(now),
});
