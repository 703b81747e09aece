import { isRefusal } from './errors';
import { newId } from './newId';
import { parseStoredJson } from './parseStoredJson';
import { createSignal } from './signal';

const FOLDER = 'outbox/';
const FIRST_RETRY = 1000;
const SLOWEST_RETRY = 30_000;

/**
 * Writes and commands on their way to the server. Each is on disk before it is sent, goes in
 * order, and leaves only when the server has answered. A refused one stays, out of the way.
 */
export async function openOutbox({ disk, deliver }) {
  let operations = [...(await disk.read(FOLDER)).values()]
    .map(parseStoredJson)
    .filter(Boolean)
    .sort((a, b) => a.position - b.position);
  const [changed, delivered, refused, removed] = Array.from({ length: 4 }, createSignal);
  const unsaved = new Set();
  const settlers = new Map();
  let isRunning = false;
  let isDraining = false;
  let failures = 0;
  let retryTimer;

  const entryOf = (operation) => [FOLDER + operation.id, JSON.stringify(operation)];
  const find = (id) => operations.find((operation) => operation.id === id);
  const without = (id) => operations.filter((operation) => operation.id !== id);

  function show(next) {
    operations = next;
    changed.emit();
  }

  async function remove(id) {
    const operation = find(id);
    if (!operation) return;
    show(without(id));
    await disk.tryWrite([[FOLDER + id, null]]);
    removed.emit(operation);
  }

  async function append(details) {
    const earlier = find(details.id);
    const operation = { ...details, position: (operations.at(-1)?.position ?? 0) + 1 };
    const settled = new Promise((resolve) => settlers.set(operation.id, resolve));
    unsaved.add(operation.id);
    show([...without(operation.id), operation]);
    try {
      await disk.write([entryOf(operation)]);
    } catch (error) {
      settlers.delete(operation.id);
      show([...(earlier ? [earlier] : []), ...without(operation.id)]);
      throw error;
    } finally {
      unsaved.delete(operation.id);
      drain();
    }
    return { id: operation.id, settled };
  }

  async function setAside(operation, { reason, message, details }) {
    const marked = { ...operation, refusal: { reason, message, details } };
    show(operations.map((other) => (other.id === marked.id ? marked : other)));
    await disk.tryWrite([entryOf(marked)]);
    refused.emit(marked);
  }

  async function send(operation) {
    const outcome = await deliver(operation).catch((error) => {
      if (!isRefusal(error)) throw error;
      return { refusal: error };
    });
    if (!isRunning) return;
    if (!outcome.refusal) {
      delivered.emit(operation, outcome);
      await remove(operation.id);
    } else if (find(operation.id)) {
      await setAside(operation, outcome.refusal);
    }
    settlers.get(operation.id)?.(outcome);
    settlers.delete(operation.id);
  }

  async function drain() {
    const next = operations.find((operation) => !operation.refusal);
    if (!isRunning || isDraining || !next || unsaved.has(next.id)) return;
    clearTimeout(retryTimer);
    isDraining = true;
    const [{ status }] = await Promise.allSettled([send(next)]);
    isDraining = false;
    failures = status === 'rejected' ? failures + 1 : 0;
    if (failures === 0) drain();
    else if (isRunning) {
      retryTimer = setTimeout(drain, Math.min(FIRST_RETRY * 2 ** (failures - 1), SLOWEST_RETRY));
    }
  }

  return {
    list: () => operations,
    subscribe: changed.subscribe,
    onDelivered: delivered.subscribe,
    onRefused: refused.subscribe,
    onRemoved: removed.subscribe,

    /** Resolves once on disk. `settled` then resolves to `{ result }` or `{ refusal }`. */
    add: (details) => append({ ...details, id: newId(), createdAt: Date.now() }),

    /** Does nothing unless the operation `id` is refused, so a second tap sends nothing. */
    async retry(id) {
      const operation = find(id);
      if (operation?.refusal) await append({ ...operation, refusal: undefined });
    },

    async discard(id) {
      await remove(id);
      drain();
    },

    /** Starts sending, or cuts a back-off short. */
    run() {
      isRunning = true;
      failures = 0;
      drain();
    },

    stop() {
      isRunning = false;
      clearTimeout(retryTimer);
    },
  };
}
