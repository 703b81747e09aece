/**
 * The modals on screen, bottom first. iOS presents a modal only from the topmost one, and not
 * while another is being dismissed, so whatever opens next asks here first.
 */
export function createLayers() {
  let layers = [];
  const listeners = new Set();

  function replace(next) {
    layers = next;
    [...listeners].forEach((listener) => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Adds the layer as soon as none is leaving. Returns a function that stops the wait. */
  function enter(layer) {
    const stopWaiting = subscribe(attempt);
    function attempt() {
      if (layers.some(({ isLeaving }) => isLeaving)) return;
      if (stopWaiting()) replace([...layers, layer]);
    }
    attempt();
    return stopWaiting;
  }

  return {
    subscribe,
    enter,
    find: (id) => layers.find((layer) => layer.id === id),
    topId: (accepts = () => true) =>
      layers.findLast((layer) => !layer.isLeaving && accepts(layer))?.id,
    leave: (id) =>
      replace(layers.map((layer) => (layer.id === id ? { ...layer, isLeaving: true } : layer))),
    remove: (id) => replace(layers.filter((layer) => layer.id !== id)),
  };
}
