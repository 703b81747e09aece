import { STAGE_LABELS } from '@lapel/functions/shared/contacts/connection';
import { countOf, formatCount, sameText } from '@lapel/functions/shared/text';
import { memo, useMemo, useState } from 'react';
import { Carousel, Chip, PickerSheet } from '../../../../components';
import { space } from '../../../../theme';
import { countFilterOptions, hasActiveFilters, NO_FILTERS } from '../../services/contactFilters';

const ANY_VALUE = '';

const formatChipLabel = (label, count) => `${label} ${formatCount(count)}`;

/** `onChange` receives only the filters that changed. */
function FilterBar({ contacts, filters, today, onChange }) {
  const { dueCount, favoriteCount, stageOptions, tagOptions, metAtOptions } = useMemo(
    () => countFilterOptions(contacts, filters, today),
    [contacts, filters, today],
  );

  function renderToggleChip(filter, label, count) {
    const isSelected = filters.filter === filter;
    if (count === 0 && !isSelected) return null;
    return (
      <Chip
        label={formatChipLabel(label, count)}
        selected={isSelected}
        onPress={() => onChange({ filter: isSelected ? undefined : filter })}
      />
    );
  }

  return (
    <Carousel role="group" aria-label="Filters" gap={space.sm}>
      <Chip
        label={formatChipLabel('All', contacts.length)}
        selected={!hasActiveFilters(filters)}
        onPress={() => onChange(NO_FILTERS)}
      />
      {renderToggleChip('due', 'Due', dueCount)}
      <PickerChip
        title="Stage"
        anyLabel="Any stage"
        options={stageOptions}
        value={filters.stage}
        valueLabel={STAGE_LABELS[filters.stage]}
        onChange={(stage) => onChange({ stage })}
      />
      <PickerChip
        title="Tag"
        anyLabel="Any tag"
        options={tagOptions}
        value={filters.tag}
        onChange={(tag) => onChange({ tag })}
      />
      <PickerChip
        title="Met at"
        anyLabel="Anywhere"
        options={metAtOptions}
        value={filters.metAt}
        onChange={(metAt) => onChange({ metAt })}
      />
      {renderToggleChip('favorites', 'Favorites', favoriteCount)}
    </Carousel>
  );
}

export default memo(FilterBar);

function PickerChip({ title, anyLabel, options, value, valueLabel = value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  if (options.length === 0 && !value) return null;

  const selectedCount =
    options.find((option) => sameText(option.value, value ?? ANY_VALUE))?.count ?? 0;
  const sheetOptions = [
    { value: ANY_VALUE, label: anyLabel },
    ...options.map((option) => ({ ...option, hint: countOf(option.count, 'contact') })),
  ];
  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        aria-label={`${title}: ${value ? valueLabel : anyLabel}`}
        label={value ? formatChipLabel(valueLabel, selectedCount) : title}
        trailingIcon="chevron-down"
        selected={Boolean(value)}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        title={title}
        options={sheetOptions}
        value={value ?? ANY_VALUE}
        onChange={(nextValue) => onChange(nextValue || undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
