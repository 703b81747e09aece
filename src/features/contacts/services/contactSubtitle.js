import { roleLine } from '@lapel/functions/shared/profile';
import { isFollowUpDue } from './followUps';

const MAX_PREVIEW_LENGTH = 120;

/** Returns the second line of a contact's row. */
export function getContactSubtitle(contact, { sortOrder, today }) {
  const notePreview = contact.notes[0]?.text.slice(0, MAX_PREVIEW_LENGTH).replace(/\n+/g, ' ');
  const prefersNote = sortOrder === 'lastNote' || isFollowUpDue(contact, today);
  if (prefersNote && notePreview) return notePreview;
  return roleLine(contact) || contact.emails[0] || contact.phones[0] || notePreview;
}
