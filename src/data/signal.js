/** The smallest event source: `subscribe` returns its own undoing. */
export function createSignal() {
  const listeners = new Set();
  return {
    emit: (...values) => listeners.forEach((listener) => listener(...values)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export const neverChanges = () => () => undefined;
