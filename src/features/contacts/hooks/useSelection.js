import { useCallback, useState } from 'react';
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

  return {
    selectedIds,
    isSelecting,
    toggleId,
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    endSelection: () => setSelectedIds(null),
  };
}
