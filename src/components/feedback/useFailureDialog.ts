import { isDiskFullError } from '@/storage/storageErrors';

import { useDialogs } from './dialogContext';

const DISK_FULL_MESSAGE =
  'Your phone is out of storage. Nothing has been lost. Free up some space, then try again.';
const GENERAL_MESSAGE = 'Something went wrong. Nothing has been lost. Please try again.';

/** Returns a function that logs an unexpected `error` and tells the user what failed. */
export function useFailureDialog(): (error: unknown, title?: string) => void {
  const { showMessage } = useDialogs();
  return (error, title = 'That didn’t work') => {
    console.error(error);
    void showMessage({
      title,
      message: isDiskFullError(error) ? DISK_FULL_MESSAGE : GENERAL_MESSAGE,
    });
  };
}
