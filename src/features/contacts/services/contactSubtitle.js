import { buildSnippet, findMatchedLine } from '@lapel/functions/shared/contacts/searchSnippet';
import { formatDate } from '@lapel/functions/shared/format';
import { roleLine } from '@lapel/functions/shared/profile';
import { getAddedAt } from './contactSections';
import { isFollowUpDue } from './followUps';

const MAX_PREVIEW_LENGTH = 120;
const MATCH_PREFIXES = { tags: 'Tags: ', metAt: 'Met at ', note: 'Note: ' };

/** Returns the second line of a contact's row. */
export function getContactSubtitle(contact, { sortOrder, today }) {
  const notePreview = contact.notes[0]?.text.slice(0, MAX_PREVIEW_LENGTH).replace(/\n+/g, ' ');
  const prefersNote = sortOrder === 'lastNote' || isFollowUpDue(contact, today);
  if (prefersNote && notePreview) return notePreview;
  return roleLine(contact) || contact.emails[0] || contact.phones[0] || notePreview;
}

function getAddedSubtitle(contact) {
  const addedLabel = `Added ${formatDate(getAddedAt(contact))}`;
  return contact.company ? `${addedLabel} · ${contact.company}` : addedLabel;
}

/** Returns the snippet segments of a search result's second line, or null when it has none. */
export function buildResultSubtitle(contact, { terms, sortOrder, today }) {
  if (terms.length === 0) return [getAddedSubtitle(contact)];

  const line = findMatchedLine(contact, terms);
  if (line) {
    const [firstSegment, ...otherSegments] = buildSnippet(line.text, terms);
    return [(MATCH_PREFIXES[line.field] ?? '') + firstSegment, ...otherSegments];
  }

  const subtitle = getContactSubtitle(contact, { sortOrder, today });
  return subtitle ? [subtitle] : null;
}
