import { dueDate } from '@lapel/functions/shared/contacts/followUps';
import { addDays, addMonths, daysBetween } from '@lapel/functions/shared/dates';
import { formatDate } from '@lapel/functions/shared/format';
import { countOf } from '@lapel/functions/shared/text';

export const INTERVALS = [
  { value: 7, label: 'Every week' },
  { value: 14, label: 'Every 2 weeks' },
  { value: 30, label: 'Every month' },
  { value: 91, label: 'Every 3 months' },
  { value: 182, label: 'Every 6 months' },
  { value: 365, label: 'Every year' },
];

export const intervalLabel = (days) =>
  INTERVALS.find(({ value }) => value === days)?.label ?? `Every ${countOf(days, 'day')}`;

export const followUpPresets = (today) => [
  { label: 'Today', value: today },
  { label: 'Tomorrow', value: addDays(today, 1) },
  { label: 'In 3 days', value: addDays(today, 3) },
  { label: 'Next week', value: addDays(today, 7) },
  { label: 'Next month', value: addMonths(today, 1) },
];

export function isDue(contact, today) {
  const date = dueDate(contact);
  return date !== null && date <= today;
}

/** The longest overdue first. */
export const dueContacts = (contacts, today) =>
  contacts
    .filter((contact) => isDue(contact, today))
    .sort((a, b) => daysBetween(dueDate(b), dueDate(a)));

/** "8 Mar", with the year if it isn't this one. */
export const shortDate = (date, today) =>
  formatDate(date, { style: date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium' });

export function dueStatus(date, today) {
  const days = daysBetween(today, date);
  if (days < 0) return { label: `${countOf(-days, 'day')} late`, tone: 'danger' };
  if (days === 0) return { label: 'Today', tone: 'warning' };
  return { label: days === 1 ? 'Tomorrow' : `In ${countOf(days, 'day')}` };
}
