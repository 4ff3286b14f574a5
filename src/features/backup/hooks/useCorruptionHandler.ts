import { useDialogs } from '@/components/feedback/dialogContext';
import { isCorruptionError } from '@/storage/storageErrors';

import { useDataCopy } from './useDataCopy';

/** Returns a rejection handler that offers the way out of a corrupt database, and rethrows other errors. */
export function useCorruptionHandler(): (error: unknown) => Promise<void> {
  const { requestConfirmation } = useDialogs();
  const saveDataCopy = useDataCopy();
  return async (error) => {
    if (!isCorruptionError(error)) throw error;
    const isConfirmed = await requestConfirmation({
      title: 'The data on this phone is damaged',
      message: 'Save a copy of it first. Then reinstall Billwren and restore your latest backup.',
      confirmLabel: 'Save a copy of my data',
    });
    if (isConfirmed) await saveDataCopy();
  };
}
