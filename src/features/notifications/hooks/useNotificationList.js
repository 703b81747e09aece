import { useMemo } from 'react';
import { listedNotifications } from '@lapel/functions/shared/queries/notifications';
import { toast } from '../../../components';
import { useData, useNow, usePagedCollection } from '../../../data';
import { withDayHeadings } from '../services/days';
import { markReadThrough } from '../services/readMarkers';
import { useWithUnread } from './useUnread';

export function useNotificationList() {
  const data = useData();
  const now = useNow();
  const pages = usePagedCollection(listedNotifications({ uid: data.uid }));
  const notifications = useWithUnread(pages.data);
  const rows = useMemo(() => withDayHeadings(notifications, now), [notifications, now]);

  return {
    query: { ...pages, data: pages.data && rows },
    hasUnread: rows.some(({ isUnread }) => isUnread),
    markAllRead: () => markReadThrough(data, rows[0]).catch(toast.error),
  };
}
