import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { toast } from '../../../components';
import { useOnline } from '../../../data';

const HIGHLIGHT_DURATION_MS = 2000;
const SCROLL_RETRY_DELAY_MS = 50;
const MAX_JUMP_MESSAGE_COUNT = 1280;
const LATEST_BUTTON_OFFSET = 400;

/** Scrolls the inverted list: to the unread line on opening, to a quote's source, and to the end. */
export function useThreadScroll({ listRef, rows, query }) {
  const isOnline = useOnline();
  const timerRef = useRef(null);
  const [targetId, setTargetId] = useState(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);

  const { hasMore, loadAtLeast } = query;
  const loadedCount = query.data?.length ?? 0;
  const isTargetMissing = Boolean(targetId) && !rows.some((row) => row.id === targetId);
  const isLoadingTarget =
    isTargetMissing && isOnline && hasMore && loadedCount < MAX_JUMP_MESSAGE_COUNT;
  const firstUnreadId = rows.find((row) => row.unreadCount > 0)?.id;

  function restartTimer(callback, delayMs) {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(callback, delayMs);
  }

  function scrollToIndex(index) {
    restartTimer(() => setTargetId(null), HIGHLIGHT_DURATION_MS);
    listRef.current?.scrollToIndex({ index, viewPosition: 0.7, animated: false });
  }

  const revealMessage = useEffectEvent((messageId) => {
    const index = rows.findIndex((row) => row.id === messageId);
    if (index >= 0) {
      scrollToIndex(index);
      return;
    }
    toast.show(isOnline ? 'That message is too far back.' : 'Connect to see older messages.');
    restartTimer(() => setTargetId(null), HIGHLIGHT_DURATION_MS);
  });

  useEffect(() => {
    if (firstUnreadId) revealMessage(firstUnreadId);
  }, [firstUnreadId]);

  // Doubling keeps the reads proportional to the distance of the target.
  useEffect(() => {
    if (isLoadingTarget) loadAtLeast(2 * loadedCount);
  }, [isLoadingTarget, loadAtLeast, loadedCount]);

  useEffect(() => {
    if (targetId && !isLoadingTarget) revealMessage(targetId);
  }, [targetId, isLoadingTarget]);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  /** FlatList scrolls only to a measured row, so this moves to an estimate and retries. */
  function handleScrollToIndexFailed({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    restartTimer(() => scrollToIndex(index), SCROLL_RETRY_DELAY_MS);
  }

  function handleScroll({ nativeEvent }) {
    setIsScrolledUp(nativeEvent.contentOffset.y > LATEST_BUTTON_OFFSET);
  }

  function scrollToLatest() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return {
    highlightedId: targetId,
    isScrolledUp,
    jumpToMessage: setTargetId,
    scrollToLatest,
    handleScroll,
    handleScrollToIndexFailed,
  };
}
