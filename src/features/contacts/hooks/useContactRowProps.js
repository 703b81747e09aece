import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStableCallback } from '../../../components';

/** Returns the props that all contact rows share. In selection mode a press toggles the row. */
export function useContactRowProps({ sortOrder, today }, { isSelecting, selectedIds, toggleId }) {
  const navigation = useNavigation();
  const handlePress = useStableCallback((contactId) => {
    if (isSelecting) toggleId(contactId);
    else navigation.navigate('Contact', { contactId });
  });
  return useMemo(
    () => ({ selectedIds, sortOrder, today, onPress: handlePress, onLongPress: toggleId }),
    [selectedIds, sortOrder, today, handlePress, toggleId],
  );
}
