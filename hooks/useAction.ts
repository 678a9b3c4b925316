import { useRef, useState } from 'react';

import { showToast } from '@/components/ui/toasts';

import { useDescribeError } from './useDescribeError';

interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

/** Returns a function that runs `action` and shows a failure as a toast. */
export function useRunAction(): (action: () => Promise<unknown>) => Promise<void> {
  const describeError = useDescribeError();
  return async (action) => {
    try {
      await action();
    } catch (error) {
      showToast({ message: describeError(error), isError: true });
    }
  };
}

/** Like `useRunAction` for one button: it also ignores presses while the action runs. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const runAction = useRunAction();
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    await runAction(() => action(...args));
    isLocked.current = false;
    setIsRunning(false);
  }
  return { run, isRunning };
}
