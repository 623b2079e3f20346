import { useEffect, useRef } from 'react';
import { create } from 'zustand';

import type { Progress } from '../ProgressBar';

interface RunningTask extends Progress {
  title: string;
  controller: AbortController;
}

interface TaskContext {
  signal: AbortSignal;
  onProgress: (completedCount: number, totalCount: number) => void;
}

export const useTaskStore = create<{ task: RunningTask | null }>(() => ({ task: null }));

/**
 * Returns a function that runs `operation` behind a progress dialog. Cancel and unmount abort the
 * signal; the function then resolves with undefined once `operation` has settled.
 */
export function useCancellableTask() {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return async function runTask<Result>(
    title: string,
    operation: (context: TaskContext) => Promise<Result>
  ): Promise<Result | undefined> {
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;

    function onProgress(completedCount: number, totalCount: number) {
      useTaskStore.setState({ task: { title, controller, completedCount, totalCount } });
    }

    onProgress(0, 0);
    try {
      const result = await operation({ signal, onProgress });
      return signal.aborted ? undefined : result;
    } catch (error) {
      if (signal.aborted) return undefined;
      throw error;
    } finally {
      useTaskStore.setState({ task: null });
    }
  };
}
