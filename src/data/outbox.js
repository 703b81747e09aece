import { isRefusal, ServerError } from './errors';
import { newId } from './newId';
import { selectNextOperation } from './outboxOrder';
import { parseStoredJson } from './parseStoredJson';
import { createSignal } from './signal';

const FOLDER = 'outbox/';
const FIRST_RETRY = 1000;
const SLOWEST_RETRY = 30_000;
const MAX_DEFERRAL_MS = 300_000;
const STALLED_ERROR_COUNT = 5;

const getRetryDelay = (failureCount, maxDelayMs) =>
  Math.min(FIRST_RETRY * 2 ** (failureCount - 1), maxDelayMs);

/** A `quiet` write is bookkeeping, such as a read marker, so no screen shows its refusal. */
const isDiscardedOnRefusal = ({ discardOnRefusal, quiet, command }) =>
  discardOnRefusal || (quiet && !command);

/**
 * Writes and commands on their way to the server. Each is on disk before it is sent, goes in
 * order, and leaves only when the server has answered. A refused one stays, out of the way.
 * After a ServerError a command is deferred, and operations that don't depend on it go first.
 */
export async function openOutbox({ disk, deliver }) {
  let operations = [...(await disk.read(FOLDER)).values()]
    .map(parseStoredJson)
    .filter(Boolean)
    .sort((a, b) => a.position - b.position);
  const [changed, delivered, refused, removed] = Array.from({ length: 4 }, createSignal);
  const unsaved = new Set();
  const settlers = new Map();
  const deferralTimers = new Map();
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

  function replaceOperation(operation) {
    show(operations.map((other) => (other.id === operation.id ? operation : other)));
    return disk.tryWrite([entryOf(operation)]);
  }

  async function setAside(operation, { reason, message, details }) {
    const marked = { ...operation, isStalled: false, refusal: { reason, message, details } };
    await (isDiscardedOnRefusal(marked) ? remove(marked.id) : replaceOperation(marked));
    refused.emit(marked);
  }

  function cancelDeferral(id) {
    clearTimeout(deferralTimers.get(id));
    deferralTimers.delete(id);
  }

  function resumeOperation(id) {
    cancelDeferral(id);
    drain();
  }

  async function deferOperation(operation) {
    if (!find(operation.id)) return;
    const errorCount = (operation.errorCount ?? 0) + 1;
    const delayMs = getRetryDelay(errorCount, MAX_DEFERRAL_MS);
    const timer = setTimeout(() => resumeOperation(operation.id), delayMs);
    deferralTimers.set(operation.id, timer);
    const isStalled = errorCount >= STALLED_ERROR_COUNT;
    await replaceOperation({ ...operation, errorCount, isStalled });
  }

  async function send(operation) {
    const outcome = await deliver(operation).catch((error) => {
      if (error instanceof ServerError) return { isServerError: true };
      if (!isRefusal(error)) throw error;
      return { refusal: error };
    });
    if (!isRunning) return;
    if (outcome.isServerError) {
      await deferOperation(operation);
      return;
    }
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
    const next = selectNextOperation(operations, ({ id }) => deferralTimers.has(id));
    if (!isRunning || isDraining || !next || unsaved.has(next.id)) return;
    clearTimeout(retryTimer);
    isDraining = true;
    const [{ status }] = await Promise.allSettled([send(next)]);
    isDraining = false;
    failures = status === 'rejected' ? failures + 1 : 0;
    if (failures === 0) drain();
    else if (isRunning) {
      retryTimer = setTimeout(drain, getRetryDelay(failures, SLOWEST_RETRY));
    }
  }

  // Storage written by an earlier version can hold refused read markers.
  for (const operation of operations) {
    if (operation.refusal && isDiscardedOnRefusal(operation)) remove(operation.id);
  }

  return {
    list: () => operations,
    subscribe: changed.subscribe,
    onDelivered: delivered.subscribe,
    onRefused: refused.subscribe,
    onRemoved: removed.subscribe,

    /** Resolves once on disk. `settled` then resolves to `{ result }` or `{ refusal }`. */
    add: (details) => append({ ...details, id: newId(), createdAt: Date.now() }),

    /** Does nothing unless the operation `id` is refused or deferred, so a second tap is ignored. */
    async retry(id) {
      const operation = find(id);
      if (operation?.refusal) await append({ ...operation, refusal: undefined });
      else if (deferralTimers.has(id)) resumeOperation(id);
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
      [...deferralTimers.keys()].forEach(cancelDeferral);
    },
  };
}
