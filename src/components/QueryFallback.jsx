import { isValidElement } from 'react';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

const NOTHING = { title: 'Nothing to show', hint: 'It may have been moved or removed.' };

/** What stands in for a query's content in each state but 'ready'. */
export default function QueryFallback({ state, query, empty = NOTHING, skeleton, compact }) {
  switch (state) {
    case 'skeleton':
      return skeleton ?? <Skeleton count={compact ? 2 : undefined} />;
    case 'offline':
      return (
        <EmptyState
          compact={compact}
          icon="cloud-offline-outline"
          tone="neutral"
          title="Not saved on this phone yet"
          hint="It will load as soon as you have a connection."
        />
      );
    case 'failed':
      return (
        <EmptyState
          compact={compact}
          icon="alert-circle-outline"
          tone="danger"
          title="This didn't load"
          hint={query.error.message}
          action={{ title: 'Try again', icon: 'refresh', onPress: () => query.refetch() }}
        />
      );
    case 'empty':
      return !empty || isValidElement(empty) ? empty : <EmptyState compact={compact} {...empty} />;
    default:
      return null;
  }
}
