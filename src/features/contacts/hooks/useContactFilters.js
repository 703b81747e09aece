import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

/** Returns `[filters, updateFilters]`. Filters are route params, so links can set them too. */
export function useContactFilters() {
  const navigation = useNavigation();
  const { filter, stage, tag, metAt } = useRoute().params ?? {};
  const filters = useMemo(() => ({ filter, stage, tag, metAt }), [filter, stage, tag, metAt]);
  return [filters, navigation.setParams];
}

/** Returns `openContactList(filters)`, which shows My contacts from any screen. */
export function useOpenContactList() {
  const navigation = useNavigation();
  return function openContactList(filters) {
    const params = { pane: 'contacts', ...filters };
    navigation.navigate('Tabs', { screen: 'Community', params }, { pop: true });
  };
}
