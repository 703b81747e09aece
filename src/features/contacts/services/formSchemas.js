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

const phone = text(MAX_ITEM_LENGTH.phones).regex(/(\d\D*){3}/, 'Enter a phone number.');

/** Drops blank and repeated rows. `savedValues` skip `rowSchema`, since imports aren't validated. */
function createRowListSchema(rowSchema, savedValues) {
  function parseRow(value, context) {
    if (!value.trim() || savedValues.includes(value)) return value.trim();
    const { data, error } = rowSchema.safeParse(value);
    if (error) context.addIssue(error.issues[0].message);
    return data;
  }

  return z
    .array(z.string().transform(parseRow))
    .max(MAX_LIST_ITEMS)
    .transform((values) => [...new Set(values.filter(Boolean))]);
}

export const createContactFormSchema = (savedFields) =>
  connectionSchema
    .pick({ name: true, jobTitle: true, company: true, metAt: true, metOn: true })
    .extend({
      emails: createRowListSchema(email, savedFields.emails),
      phones: createRowListSchema(phone, savedFields.phones),
      urls: createRowListSchema(httpsUrl, savedFields.urls),
      firstNote: text(MAX_NOTE_LENGTH),
    });

export const tagsSchema = connectionSchema.pick({ tags: true });

export const tagNameSchema = z.object({
  name: text(MAX_TAG_LENGTH)
    .min(1, 'Enter a name.')
    .regex(/^[^,]*$/, "A tag can't contain a comma."),
});

export const noteEditSchema = noteSchema.extend({ date: calendarDate });

export const quickNoteSchema = connectionSchema
  .pick({ tags: true, followUpAt: true })
  .extend({ text: text(MAX_NOTE_LENGTH) });
