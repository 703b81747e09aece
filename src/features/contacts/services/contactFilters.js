import { sameText } from '@lapel/functions/shared/text';
import { isFollowUpDue } from './followUps';
import { STAGE_OPTIONS } from './stages';
import { countLabels, countTags, includesTag } from './tags';

/** `filter` is 'due' or 'favorites'. An undefined value matches every contact. */
export const NO_FILTERS = { filter: undefined, stage: undefined, tag: undefined, metAt: undefined };

export const hasActiveFilters = (filters) => Object.values(filters).some(Boolean);

function matchesFilters(contact, { filter, stage, tag, metAt }, today) {
  if (filter === 'due' && !isFollowUpDue(contact, today)) return false;
  if (filter === 'favorites' && !contact.favorite) return false;
  if (stage && contact.stage !== stage) return false;
  if (tag && !includesTag(contact.tags, tag)) return false;
  return !metAt || sameText(contact.metAt, metAt);
}

export const filterContacts = (contacts, filters, today) =>
  contacts.filter((contact) => matchesFilters(contact, filters, today));

export const countMetAtLabels = (contacts) =>
  countLabels(contacts.map(({ metAt }) => metAt).filter(Boolean));

/** Counts what each option would show if it were selected along with the other active `filters`. */
export function countFilterOptions(contacts, filters, today) {
  const filterWith = (overrides) => filterContacts(contacts, { ...filters, ...overrides }, today);
  const createOption = ({ label, count }) => ({ value: label, label, count });
  return {
    dueCount: filterWith({ filter: 'due' }).length,
    favoriteCount: filterWith({ filter: 'favorites' }).length,
    stageOptions: STAGE_OPTIONS.map((option) => ({
      ...option,
      count: filterWith({ stage: option.value }).length,
    })),
    tagOptions: countTags(filterWith({ tag: undefined })).map(createOption),
    metAtOptions: countMetAtLabels(filterWith({ metAt: undefined })).map(createOption),
  };
}
