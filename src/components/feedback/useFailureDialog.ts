import { isCorruptionError, isDiskFullError } from '@/storage/storageErrors';

import { useDialogs } from './dialogContext';

export const DISK_FULL_MESSAGE =
  'Your phone is out of storage. Nothing has been lost. Free up some space, then try again.';

function describeFailure(error: unknown): string {
  if (isDiskFullError(error)) return DISK_FULL_MESSAGE;
  if (isCorruptionError(error))
    return 'Some of the data on this phone is damaged. Make a backup in Settings to see what to do.';
  return 'Something went wrong. Nothing has been lost. Please try again.';
}

/** Returns a function that logs an unexpected `error` and tells the user what failed. */
export function useFailureDialog(): (error: unknown, title?: string) => void {
  const { showMessage } = useDialogs();
  return (error, title = 'That didn’t work') => {
    console.error(error);
    void showMessage({
      title,
      message: describeFailure(error),
    });
  };
}
