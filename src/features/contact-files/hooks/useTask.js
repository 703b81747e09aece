import { runTaskInSlices } from '@lapel/functions/shared/tasks';
import { useEffect, useState } from 'react';

const INITIAL_OUTCOME = { createTask: null, data: undefined, error: null };

/**
 * Runs `createTask()` in time slices whenever that function changes, and not while it is null.
 * `data` keeps the previous result during a rerun.
 */
export function useTask(createTask) {
  const [outcome, setOutcome] = useState(INITIAL_OUTCOME);
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!createTask) return undefined;
    const controller = new AbortController();
    const { signal } = controller;

    function handleSettled(data, error) {
      if (signal.aborted) return;
      setOutcome({ createTask, data, error });
      setProgress(0);
    }
    runTaskInSlices(createTask(), { signal, onProgress: setProgress }).then(
      (data) => handleSettled(data, null),
      (error) => handleSettled(undefined, error),
    );
    return () => controller.abort();
  }, [createTask]);

  const isCurrent = outcome.createTask === createTask;
  return {
    data: outcome.data,
    error: isCurrent ? outcome.error : null,
    isLoading: createTask !== null && !isCurrent,
    progress,
  };
}
