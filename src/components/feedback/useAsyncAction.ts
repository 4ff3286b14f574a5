import { useRef, useState } from 'react';

import { useFailureDialog } from './useFailureDialog';

export type Action = () => void | Promise<unknown>;

interface AsyncAction {
  /** Starts the action unless it is already running, so a double tap runs it once. */
  runAction: () => void;
  isRunning: boolean;
}

/** Tracks the promise of `action`, and shows a dialog titled `failureTitle` when it rejects. */
export function useAsyncAction(action: Action, failureTitle?: string): AsyncAction {
  const showFailure = useFailureDialog();
  const [isRunning, setIsRunning] = useState(false);
  // State changes only at the next render, which a second tap can precede.
  const isRunningRef = useRef(false);

  function updateRunningState(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(): void {
    if (isRunningRef.current) return;
    const promise = action();
    if (!promise) return;
    updateRunningState(true);
    promise
      .catch((error: unknown) => showFailure(error, failureTitle))
      .finally(() => updateRunningState(false));
  }

  return { runAction, isRunning };
}
