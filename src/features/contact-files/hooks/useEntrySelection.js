import { fold, words } from '@lapel/functions/shared/text';
import { useMemo, useState } from 'react';

const NO_ENTRIES = [];

function matchesSearch({ name, company, emails, phones }, searchWords) {
  const text = fold([name, company, ...emails, ...phones].join(' '));
  return searchWords.every((word) => text.includes(word));
}

/** Search and multiple selection over plan entries. Selection is by record, so it survives a replan. */
export function useEntrySelection(entries = NO_ENTRIES) {
  const [searchText, setSearchText] = useState('');
  const [selectedRecords, setSelectedRecords] = useState(() => new Set());

  const visibleEntries = useMemo(() => {
    const searchWords = words(searchText);
    if (searchWords.length === 0) return entries;
    return entries.filter(({ record }) => matchesSearch(record, searchWords));
  }, [entries, searchText]);

  const isSelected = ({ record }) => selectedRecords.has(record);
  const selectableEntries = visibleEntries.filter(({ status }) => status !== 'unchanged');
  const areAllSelected = selectableEntries.every(isSelected);

  function setSelected(changedEntries, shouldSelect) {
    const nextRecords = new Set(selectedRecords);
    for (const { record } of changedEntries) {
      if (shouldSelect) nextRecords.add(record);
      else nextRecords.delete(record);
    }
    setSelectedRecords(nextRecords);
  }

  return {
    searchText,
    setSearchText,
    visibleEntries,
    selectedEntries: entries.filter(isSelected),
    canSelect: selectableEntries.length > 0,
    areAllSelected,
    isSelected,
    toggleEntry: (entry) => setSelected([entry], !isSelected(entry)),
    toggleAll: () => setSelected(selectableEntries, !areAllSelected),
  };
}
