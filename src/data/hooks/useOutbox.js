import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useData } from '../context';

/** Each operation is `{ id, label, text, createdAt, changes, command?, input?, refusal?, isStalled? }`. */
export function useOutbox() {
  const { outbox } = useData().parts;
  const operations = useSyncExternalStore(outbox.subscribe, outbox.list);
  return useMemo(
    () => ({
      operations,
      waiting: operations.filter((operation) => !operation.refusal),
      refused: operations.filter((operation) => operation.refusal),
      retry: outbox.retry,
      discard: outbox.discard,
    }),
    [operations, outbox],
  );
}

export function useHasStalledOperation() {
  const { outbox } = useData().parts;
  const getSnapshot = () => outbox.list().some(({ isStalled }) => isStalled);
  return useSyncExternalStore(outbox.subscribe, getSnapshot);
}

export function useOnRefusal(handler) {
  const { outbox } = useData().parts;
  useEffect(() => outbox.onRefused(handler), [outbox, handler]);
}
