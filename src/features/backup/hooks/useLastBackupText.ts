import { useStore } from 'zustand';

import { useFormatters } from '@/hooks/useFormatters';
import { useStores } from '@/stores/StoresProvider';

export function useLastBackupText(): string {
  const lastBackupDate = useStore(useStores().preferenceStore, (state) => state.lastBackupDate);
  const { formatDate } = useFormatters();
  return lastBackupDate ? `Last backup: ${formatDate(lastBackupDate)}` : 'No backup yet';
}
