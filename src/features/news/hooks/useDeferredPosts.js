import { useRef, useState } from 'react';

const TOP_THRESHOLD = 24;

/** Hides the `posts` that arrive while the list is scrolled, so that its rows do not shift. */
export function useDeferredPosts(posts = []) {
  const listRef = useRef(null);
  // The newest `publishedAt` when the user scrolled away from the top, or null at the top.
  const [cutoff, setCutoff] = useState(null);
  const isVisible = (post) => cutoff === null || post.publishedAt <= cutoff;

  function handleScroll({ nativeEvent }) {
    if (nativeEvent.contentOffset.y <= TOP_THRESHOLD) setCutoff(null);
    else if (cutoff === null && posts.length > 0) setCutoff(posts[0].publishedAt);
  }

  function showDeferredPosts() {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    setCutoff(null);
  }

  const deferredCount = posts.filter((post) => !isVisible(post)).length;
  return { listRef, isVisible, deferredCount, handleScroll, showDeferredPosts };
}
