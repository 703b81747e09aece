import {
  connectionSchema,
  MAX_ITEM_LENGTH,
  MAX_LIST_ITEMS,
} from '@lapel/functions/shared/contacts/connection';
import { MAX_NOTE_LENGTH, noteSchema } from '@lapel/functions/shared/contacts/note';
import {
  calendarDate,
  email,
  httpsUrl,
  MAX_TAG_LENGTH,
  text,
} from '@lapel/functions/shared/schemas';
import { z } from 'zod';

const phone = text(MAX_ITEM_LENGTH.phones).regex(/(\d.*){3}/, 'Enter a phone number.');

/** Blank rows are dropped, and what an import brought in stays acceptable as it is. */
const rowsOf = (schema, saved) =>
  z
    .array(
      z.string().transform((value, context) => {
        if (!value.trim() || saved.includes(value)) return value.trim();
        const { data, error } = schema.safeParse(value);
        if (error) context.addIssue(error.issues[0].message);
        return data;
      }),
    )
    .max(MAX_LIST_ITEMS)
    .transform((values) => [...new Set(values.filter(Boolean))]);

export const detailsForm = (saved) =>
  connectionSchema
    .pick({ name: true, jobTitle: true, company: true, metAt: true, metOn: true })
    .extend({
      emails: rowsOf(email, saved.emails),
      phones: rowsOf(phone, saved.phones),
      urls: rowsOf(httpsUrl, saved.urls),
    });

export const tagsForm = connectionSchema.pick({ tags: true });

export const tagNameForm = z.object({ name: text(MAX_TAG_LENGTH).min(1, 'Enter a name.') });

export const noteForm = noteSchema.extend({ date: calendarDate });

export const quickNoteSchema = connectionSchema
  .pick({ tags: true, followUpAt: true })
  .extend({ text: text(MAX_NOTE_LENGTH) });
