import { useMutation, useQueryClient } from '@tanstack/react-query';

import { toCalendarDate } from '@/domain/calendarDate';
import { useStorage } from '@/services/ServicesContext';
import type { StorageContext } from '@/storage/storageContext';
import { useStores } from '@/stores/StoresProvider';

/**
 * Binds `writeData` to the open database. After each write, every mounted query reads again: reads
 * take milliseconds, and no screen can then show an outdated figure.
 */
export function useStorageMutation<Input, Result>(
  writeData: (storage: StorageContext, input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  const { preferenceStore } = useStores();

  const { mutateAsync } = useMutation({
    mutationFn: (input: Input) => writeData(storage, input),
    onSuccess: () => {
      void queryClient.invalidateQueries();
      if (preferenceStore.getState().backupReminderStartDate !== null) return;
      const backupReminderStartDate = toCalendarDate(storage.clock.getCurrentTime());
      preferenceStore.setState({ backupReminderStartDate });
    },
  });
  return mutateAsync;
}
