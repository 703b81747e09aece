import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useDevice } from '../../../data';

/** Multi-select state. `selectedIds` is a Set in selection mode and null otherwise. */
export function useSelection() {
  const { haptics } = useDevice();
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = selectedIds !== null;

  const toggleId = useCallback(
    (id) => {
      haptics.select();
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (nextIds.has(id)) nextIds.delete(id);
        else nextIds.add(id);
        return nextIds;
      });
    },
    [haptics],
  );

  // Android's back button ends the selection before it navigates.
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    isSelecting,
    toggleId,
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    endSelection: () => setSelectedIds(null),
  };
}
