import { getDueDate } from '@lapel/functions/shared/contacts/followUps';
import { addDays, addMonths, daysBetween } from '@lapel/functions/shared/dates';
import { formatDate } from '@lapel/functions/shared/format';
import { countOf } from '@lapel/functions/shared/text';

export const PUSH_REASON = 'Get a reminder on the morning of each follow-up.';

export const INTERVAL_OPTIONS = [
  { value: 7, label: 'Every week' },
  { value: 14, label: 'Every 2 weeks' },
  { value: 30, label: 'Every month' },
  { value: 91, label: 'Every 3 months' },
  { value: 182, label: 'Every 6 months' },
  { value: 365, label: 'Every year' },
];

export function formatInterval(dayCount) {
  const option = INTERVAL_OPTIONS.find(({ value }) => value === dayCount);
  return option?.label ?? `Every ${countOf(dayCount, 'day')}`;
}

export const getFollowUpPresets = (today) => [
  { label: 'Today', value: today },
  { label: 'Tomorrow', value: addDays(today, 1) },
  { label: 'In 3 days', value: addDays(today, 3) },
  { label: 'Next week', value: addDays(today, 7) },
  { label: 'Next month', value: addMonths(today, 1) },
];

export function isFollowUpDue(contact, today) {
  const dueDate = getDueDate(contact);
  return dueDate !== null && dueDate <= today;
}

const compareByDueDate = (a, b) => daysBetween(getDueDate(b), getDueDate(a));

/** Returns the contacts due on or before `today`, earliest due date first. */
export const getDueContacts = (contacts, today) =>
  contacts.filter((contact) => isFollowUpDue(contact, today)).sort(compareByDueDate);

/** Returns "8 Mar", with the year when it differs from that of `today`. */
export function formatShortDate(date, today) {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, { style: isCurrentYear ? 'short' : 'medium' });
}

export function getDueStatus(dueDate, today) {
  const daysLeft = daysBetween(today, dueDate);
  if (daysLeft < 0) return { label: `${countOf(-daysLeft, 'day')} late`, tone: 'danger' };
  if (daysLeft === 0) return { label: 'Today', tone: 'warning' };
  return { label: daysLeft === 1 ? 'Tomorrow' : `In ${countOf(daysLeft, 'day')}` };
}
