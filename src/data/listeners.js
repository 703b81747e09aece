import { isRefusal, unreachable } from './errors';

// Going back to a screen within this time costs no reads.
const LINGER = 20_000;
const PATIENCE = 15_000;
// Access often arrives a moment after the screen that needs it.
const RETRY_DELAYS = [1000, 4000, 15_000];

/**
 * Shares one server listener among everyone who reads the same thing, and revives failed ones.
 * A feed is `{ open(onAnswer, onError) → close, onFailure(error) }`.
 */
export function createListeners() {
  const listeners = new Map();
  let isLive = false;

  function close(listener) {
    clearTimeout(listener.timer);
    listener.close?.();
    listener.close = null;
  }

  function open(listener) {
    if (listener.close) return;
    clearTimeout(listener.timer);
    listener.timer = setTimeout(() => listener.feed.onFailure(unreachable()), PATIENCE);
    if (!isLive) return;
    const onAnswer = () => {
      clearTimeout(listener.timer);
      listener.failures = 0;
    };
    listener.close = listener.feed.open(onAnswer, (error) => {
      close(listener);
      listener.feed.onFailure(isRefusal(error) ? error : unreachable(error));
      const delay = RETRY_DELAYS[listener.failures++];
      if (delay) listener.timer = setTimeout(() => open(listener), delay);
    });
  }

  function drop(key) {
    clearTimeout(listeners.get(key).dropTimer);
    close(listeners.get(key));
    listeners.delete(key);
  }

  return {
    /** Returns the function that lets go again. A feed of another `version` replaces the last. */
    hold(key, feed) {
      if (!listeners.has(key)) listeners.set(key, { feed, holders: 0, failures: 0 });
      const listener = listeners.get(key);
      if (listener.feed.version !== feed.version) {
        close(listener);
        listener.feed = feed;
      }
      clearTimeout(listener.dropTimer);
      listener.holders += 1;
      open(listener);
      return () => {
        listener.holders -= 1;
        if (listener.holders > 0 || !listeners.has(key)) return;
        listener.dropTimer = setTimeout(() => drop(key), LINGER);
      };
    },

    drop,

    reopen(key) {
      if (!listeners.has(key)) return;
      close(listeners.get(key));
      open(listeners.get(key));
    },

    /** Opens every listener that is waiting or has failed. */
    run() {
      isLive = true;
      listeners.forEach(open);
    },

    stop() {
      isLive = false;
      [...listeners.keys()].forEach(drop);
    },
  };
}
