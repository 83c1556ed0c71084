import { useRef } from 'react';

/**
 * Returns a function that runs a task unless the previous one is still running. A double tap
 * arrives before React has rendered the button as busy.
 */
export function useSingleFlight(): (task: () => Promise<void>) => void {
  const isRunning = useRef(false);
  return (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void task().finally(() => {
      isRunning.current = false;
    });
  };
}
