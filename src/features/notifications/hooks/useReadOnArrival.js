import { useEffect, useRef } from 'react';
import { toast } from '../../../components';
import { useData } from '../../../data';
import { markRead } from '../services/readMarkers';
import { useUnread } from './useUnread';

/** Marks each unread notification that `isSeen` picks, once, so a refused write can't loop. */
export function useReadOnArrival(isSeen) {
  const data = useData();
  const unread = useUnread();
  const markedIds = useRef(new Set());

  useEffect(() => {
    const seen = unread.filter((each) => isSeen(each) && !markedIds.current.has(each.id));
    if (seen.length === 0) return;
    seen.forEach(({ id }) => markedIds.current.add(id));
    markRead(data, seen).catch(toast.error);
  }, [data, unread, isSeen]);
}
