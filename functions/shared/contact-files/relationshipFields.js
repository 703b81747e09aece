import { MAX_DETAIL_LENGTH, STAGE_LABELS, STAGES } from '../contacts/connection.js';
import { calendarDate, id } from '../schemas.js';
import { words } from '../text.js';

const BOOLEANS = new Map([
  ...['yes', 'y', 'true', '1', 'x'].map((text) => [text, true]),
  ...['no', 'n', 'false', '0'].map((text) => [text, false]),
]);

const normalizeKeyword = (text) => words(text).join('');
const parseDate = (text) => calendarDate.safeParse(text).data;

function parseDayCount(text) {
  const dayCount = Number(text);
  return Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= 366 ? dayCount : undefined;
}

/**
 * The Connection fields that no standard format has, each with its CSV header (`label`) and vCard
 * extension `property`. `parse` returns undefined for invalid text.
 */
export const RELATIONSHIP_FIELDS = [
  {
    key: 'stage',
    label: 'Stage',
    property: 'X-LAPEL-STAGE',
    format: (stage) => STAGE_LABELS[stage],
    parse: (text) => STAGES.find((stage) => stage.toLowerCase() === normalizeKeyword(text)),
  },
  {
    key: 'favorite',
    label: 'Favorite',
    property: 'X-LAPEL-FAVORITE',
    format: () => 'Yes',
    parse: (text) => BOOLEANS.get(normalizeKeyword(text)),
  },
  {
    key: 'followUpAt',
    label: 'Follow-up date',
    property: 'X-LAPEL-FOLLOW-UP',
    isDate: true,
    parse: parseDate,
  },
  {
    key: 'followedUpOn',
    label: 'Last followed up',
    property: 'X-LAPEL-FOLLOWED-UP',
    isDate: true,
    parse: parseDate,
  },
  {
    key: 'keepInTouchDays',
    label: 'Keep in touch (days)',
    property: 'X-LAPEL-KEEP-IN-TOUCH',
    parse: parseDayCount,
  },
  {
    key: 'metAt',
    label: 'Met at',
    property: 'X-LAPEL-MET-AT',
    parse: (text) => (text.length <= MAX_DETAIL_LENGTH ? text : undefined),
  },
  { key: 'metOn', label: 'Met on', property: 'X-LAPEL-MET-ON', isDate: true, parse: parseDate },
  {
    key: 'metAtEventId',
    label: 'Lapel event',
    property: 'X-LAPEL-EVENT',
    parse: (text) => id.safeParse(text).data,
  },
];

/** Returns an empty string when `contact` has no value for the field. */
export function formatRelationshipField({ key, format = String }, contact) {
  return contact[key] ? format(contact[key]) : '';
}
