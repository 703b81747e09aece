import { groupBy } from '@lapel/functions/shared/collections';
import { dateIn } from '@lapel/functions/shared/dates';
import { formatDate } from '@lapel/functions/shared/format';
import { fold } from '@lapel/functions/shared/text';
import { getDueContacts, isFollowUpDue } from './followUps';

// A section is `{ title, contacts }`, plus `initial` when the jump index can reach it. Every builder
// takes `contacts` sorted by name.

function buildNameSections(contacts, { collation, today }) {
  const otherContacts = contacts.filter((contact) => !isFollowUpDue(contact, today));
  const groups = groupBy(otherContacts, ({ name }) => collation.getInitial(name));
  return [
    { title: 'Follow up', contacts: getDueContacts(contacts, today) },
    ...[...groups].map(([initial, group]) => ({ title: initial, initial, contacts: group })),
  ];
}

function buildCompanySections(contacts, { collation }) {
  const withCompany = contacts.filter(({ company }) => company);
  const sortedContacts = collation.sortBy(withCompany, ({ company }) => company.toLowerCase());
  const groups = groupBy(sortedContacts, ({ company }) => fold(company));
  const sections = [...groups.values()].map((group) => ({
    title: group[0].company,
    initial: collation.getInitial(group[0].company),
    contacts: group,
  }));
  return [
    ...sections,
    { title: 'No company', contacts: contacts.filter(({ company }) => !company) },
  ];
}

export const sortNewestFirst = (contacts, getInstant) =>
  [...contacts].sort((a, b) => getInstant(b) - getInstant(a));

function buildMonthSections(contacts, getInstant) {
  const sortedContacts = sortNewestFirst(contacts, getInstant);
  const getMonth = (contact) => dateIn(undefined, getInstant(contact)).slice(0, 7);
  return [...groupBy(sortedContacts, getMonth)].map(([month, group]) => ({
    title: formatDate(`${month}-01`, { style: 'monthYear' }),
    contacts: group,
  }));
}

/** A contact restored by a concurrent edit or note has no `createdAt`. */
export const getAddedAt = (contact) => contact.createdAt ?? contact.updatedAt ?? contact.lastNoteAt;

const buildRecentSections = (contacts) => buildMonthSections(contacts, getAddedAt);

function buildLastNoteSections(contacts) {
  const withNotes = contacts.filter(({ notes }) => notes.length > 0);
  return [
    ...buildMonthSections(withNotes, ({ lastNoteAt }) => lastNoteAt),
    { title: 'No notes yet', contacts: contacts.filter(({ notes }) => notes.length === 0) },
  ];
}

const SECTION_BUILDERS = {
  name: buildNameSections,
  recent: buildRecentSections,
  lastNote: buildLastNoteSections,
  company: buildCompanySections,
};

export const SORT_OPTIONS = [
  { value: 'name', label: 'Name', icon: 'text-outline' },
  { value: 'recent', label: 'Recently added', icon: 'time-outline' },
  { value: 'lastNote', label: 'Last note', icon: 'document-text-outline' },
  { value: 'company', label: 'Company', icon: 'business-outline' },
];

export function buildSections(contacts, { sortOrder, collation, today }) {
  const sections = SECTION_BUILDERS[sortOrder](contacts, { collation, today });
  return sections.filter((section) => section.contacts.length > 0);
}

/** Returns the list's `items`, headers and contacts, and the item index of each section initial. */
export function flattenSections(sections) {
  const items = [];
  const jumpTargets = [];
  sections.forEach(({ title, initial, contacts }, sectionIndex) => {
    if (initial && !jumpTargets.some((target) => target.initial === initial)) {
      jumpTargets.push({ initial, itemIndex: items.length });
    }
    items.push({ id: `section_${sectionIndex}`, isHeader: true, title });
    for (const contact of contacts) items.push(contact);
  });
  return { items, jumpTargets };
}
