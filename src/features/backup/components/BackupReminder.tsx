import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/feedback/Notice';
import { ListItemSpacing } from '@/components/layout/PagedList';
import { countDaysBetween } from '@/domain/calendarDate';
import { useToday } from '@/hooks/TodayProvider';
import { useStores } from '@/stores/StoresProvider';

const REMINDER_INTERVAL_DAYS = 30;

export function BackupReminder(): ReactNode {
  const { preferenceStore } = useStores();
  const startDate = useStore(preferenceStore, (state) => state.backupReminderStartDate);
  const today = useToday();
  if (startDate === null || countDaysBetween(startDate, today) < REMINDER_INTERVAL_DAYS)
    return null;

  function postponeReminder(): void {
    preferenceStore.setState({ backupReminderStartDate: today });
  }

  return (
    <ListItemSpacing>
      <Notice
        icon="shield-outline"
        tone="warning"
        message="Your latest records are only on this phone. Back them up in case it’s lost."
        actions={[
          { label: 'Not now', onPress: postponeReminder },
          { label: 'Back up', onPress: () => router.navigate('/settings/backup') },
        ]}
      />
    </ListItemSpacing>
  );
}
