import { roleLine } from '../profile.js';
import { shortUrl } from '../socialLinks.js';

// In characters: about what fits beside the art on a narrow phone.
const MAX_LARGE_NAME_LENGTH = 32;
const MAX_ROLE_LINE_LENGTH = 32;

/** Whether the face must set the name in smaller type. */
export const hasLongName = ({ name }) => name.length > MAX_LARGE_NAME_LENGTH;

/** The job title and company share a line if they fit on one. */
export function listRoleLines(card) {
  const role = roleLine(card);
  const lines = role.length > MAX_ROLE_LINE_LENGTH ? [card.jobTitle, card.company] : [role];
  return [...new Set(lines.filter(Boolean))];
}

/** The two contact details that fit on the face. */
export function listContactLines({ emails = [], phones = [], website = '' }) {
  return [emails[0], phones[0], shortUrl(website)].filter(Boolean).slice(0, 2);
}
