import type { StoreApi } from 'zustand';

import type { CalendarDate } from '@/domain/calendarDate';
import type { TemplateId } from '@/domain/document';
import type { PremiumAccess } from '@/domain/entitlement';
import type { KeyValueStore } from '@/services/keyValueStore';
import type { ThemeSetting } from '@/theme/ThemeProvider';

import { createPersistedStore } from './persistedStore';

/** The settings of this phone, which no backup contains. */
export interface PreferenceState {
  theme: ThemeSetting;
  lastTemplateId: TemplateId;
  lastBackupDate: CalendarDate | null;
  /** The first change since the last backup, or the last dismissal of the backup reminder. */
  backupReminderStartDate: CalendarDate | null;
  /** For the first frame only. The entitlement row in SQLite is the authority. */
  cachedAccess: PremiumAccess | null;
}

export function createPreferenceStore(keyValueStore: KeyValueStore): StoreApi<PreferenceState> {
  return createPersistedStore<PreferenceState>(keyValueStore, 'preferences', () => ({
    theme: 'system',
    lastTemplateId: 1,
    lastBackupDate: null,
    backupReminderStartDate: null,
    cachedAccess: null,
  }));
}
