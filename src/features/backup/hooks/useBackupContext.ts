import { useServices, useStorage } from '@/services/ServicesContext';

import type { BackupContext } from '../backupContext';

export function useBackupContext(): BackupContext {
  return { ...useServices(), ...useStorage() };
}
