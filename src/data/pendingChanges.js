import { hasSameItems } from '@lapel/functions/shared/collections';
import { expectedChanges } from './overlay';
import { createSignal } from './signal';

const NONE = [];
const LISTENER_LAG = 10_000;

/** What the outbox is about to do to each collection, for hooks to lay over the server's data. */
export function trackPendingChanges(outbox) {
  const changed = createSignal();
  const expected = new WeakMap();
  let byCollection = new Map();
  let bridges = [];

  function changesOf(operation, marks) {
    if (!expected.has(operation)) expected.set(operation, expectedChanges(operation, marks));
    return [...expected.get(operation)];
  }

  function update() {
    const waiting = outbox.list().filter((operation) => !operation.refusal);
    const next = new Map();
    for (const [collection, changes] of [
      ...bridges.flatMap((bridge) => changesOf(bridge)),
      ...waiting.flatMap((operation) => changesOf(operation, { isPending: true })),
    ]) {
      next.set(collection, (next.get(collection) ?? NONE).concat(changes));
    }
    // An untouched collection keeps its list, so that its screens don't render again.
    for (const [collection, changes] of byCollection) {
      if (hasSameItems(changes, next.get(collection) ?? NONE)) next.set(collection, changes);
    }
    byCollection = next;
    changed.emit();
  }

  function endBridges(hasEnded) {
    bridges.filter(hasEnded).forEach((bridge) => clearTimeout(bridge.timer));
    bridges = bridges.filter((bridge) => !hasEnded(bridge));
    update();
  }

  // A command's answer can outrun the listener, so what it created stays shown meanwhile.
  // `retainPreview` extends that to the other changes of its preview.
  outbox.onDelivered((operation) => {
    const deleted = operation.changes
      .filter((change) => change.kind === 'remove' || change.fields.deleted)
      .map((change) => change.path);
    endBridges((bridge) => bridge.changes.some((change) => deleted.includes(change.path)));

    const changes = operation.changes.filter(
      (change) => operation.retainPreview || change.kind === 'create',
    );
    if (!operation.command || changes.length === 0) return;
    const bridge = { ...operation, changes };
    bridge.timer = setTimeout(() => endBridges((other) => other === bridge), LISTENER_LAG);
    bridges.push(bridge);
  });
  outbox.subscribe(update);
  update();

  return {
    subscribe: changed.subscribe,
    in: (collection) => byCollection.get(collection) ?? NONE,
    stop: () => endBridges(() => true),
  };
}
