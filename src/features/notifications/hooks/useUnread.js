import { useMemo } from 'react';
import { newestOfEachTopic, withUnread } from '@lapel/functions/shared/notifications';
import {
  latestNotificationReads,
  listedNotifications,
} from '@lapel/functions/shared/queries/notifications';
import { useCollection, useUid } from '../../../data';

/** Adds `isUnread` once the read markers are known, so that nothing read flashes as new. */
export function useWithUnread(notifications) {
  const { data: markers } = useCollection(latestNotificationReads({ uid: useUid() }));
  return useMemo(() => {
    const listed = newestOfEachTopic(notifications ?? []);
    return markers ? withUnread(listed, markers) : listed;
  }, [notifications, markers]);
}

/** The unread among the latest page of notifications, newest first. */
export function useUnread() {
  const { data } = useCollection(listedNotifications({ uid: useUid() }));
  const latest = useWithUnread(data);
  return useMemo(() => latest.filter(({ isUnread }) => isUnread), [latest]);
}
