import { useRef, useState } from 'react';

/** Wraps `action` so that calls are ignored while the promise that it returned is pending. */
export function usePendingAction(action: () => unknown): [run: () => void, isPending: boolean] {
  const [isPending, setIsPending] = useState(false);
  // State updates late, so two taps in one frame would both pass a check of `isPending`.
  const isRunning = useRef(false);

  function runAction(): void {
    if (isRunning.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsPending(true);
    void result.finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  }

  return [runAction, isPending];
}
