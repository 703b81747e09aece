import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../context';
import { OFFLINE } from '../errors';

/**
 * A command whose answer the person waits for; what can wait goes through `useData().enqueue`.
 * `refreshes` names the reading commands (or 'count') whose answers it outdates.
 */
export function useCommand(name, { refreshes } = {}) {
  const { backend } = useServices();
  const store = useStore();
  const cache = useQueryClient();
  const [running, setRunning] = useState(0);
  const outdated = refreshes?.join() ?? '';

  const run = useCallback(
    async (input) => {
      if (!store.getState().session.isOnline) throw OFFLINE;
      setRunning((count) => count + 1);
      try {
        return await backend.call(name, input);
      } finally {
        // Also after a failure, since a command can run and lose only its response.
        for (const read of outdated.split(',').filter(Boolean)) {
          cache.invalidateQueries({ queryKey: read === 'count' ? [read] : ['command', read] });
        }
        setRunning((count) => count - 1);
      }
    },
    [backend, cache, name, outdated, store],
  );

  return { run, isBusy: running > 0 };
}
