import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme';
import { toast } from './toast';

/** A scroll view's `refreshControl`, which spins until `onRefresh` settles. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh();
    } catch (error) {
      toast.error(error);
    }
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
