import { ROSTER_FILTERS } from '@lapel/functions/shared/roster';
import { formatCount, formatPeopleCount } from '@lapel/functions/shared/text';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipBar, Inline, PickerSheet, Text } from '../../../components';
import { buildTierOptions, useActiveOrg, useTiers } from '../../organizations';

const ALL_TIERS = { value: null, label: 'All tiers' };

export default function RosterFilters({
  roster: { counts, filter, setFilter, tierId, setTierId },
}) {
  const { org } = useActiveOrg();
  const tierOptions = [ALL_TIERS, ...buildTierOptions(useTiers().data ?? [], org.currency)];
  const tierLabel = (tierOptions.find(({ value }) => value === tierId) ?? ALL_TIERS).label;
  const [isPickingTier, setPickingTier] = useState(false);
  const statusOptions = Object.entries(ROSTER_FILTERS).map(([value, { label }]) => ({
    value,
    label: counts ? `${label} ${formatCount(counts[value])}` : label,
  }));
  const order = filter === 'expiring' ? 'soonest expiry first' : 'A–Z';

  return (
    <View>
      <ChipBar label="Status" options={statusOptions} value={filter} onChange={setFilter} />
      <Inline wrap justify="space-between">
        <Text variant="label">
          {counts && `${formatPeopleCount(counts[filter])} · `}
          {order}
        </Text>
        <Chip
          label={tierLabel}
          aria-label={`Tier: ${tierLabel}`}
          icon="ribbon-outline"
          trailingIcon="chevron-down"
          onPress={() => setPickingTier(true)}
        />
      </Inline>
      <PickerSheet
        title="Tier"
        visible={isPickingTier}
        options={tierOptions}
        value={tierId}
        onChange={setTierId}
        onClose={() => setPickingTier(false)}
      />
    </View>
  );
}
