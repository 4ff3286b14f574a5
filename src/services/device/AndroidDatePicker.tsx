import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { toCalendarDate, toLocalDate } from '@/domain/calendarDate';

import type { DatePickerProps } from '../nativeViews';

/**
 * Opens the system dialog once per mount. The library's component opens it again whenever a
 * callback prop changes, which resets the day that the user has tapped.
 */
export function AndroidDatePicker({
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const reportSelection = useEffectEvent((date: Date) => onSelect(toCalendarDate(date)));
  const reportDismissal = useEffectEvent(() => onDismiss());

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      minimumDate: minimumDate === undefined ? undefined : toLocalDate(minimumDate),
      onValueChange: (_event, date) => reportSelection(date),
      onDismiss: () => reportDismissal(),
      onError: (error) => {
        console.warn(error);
        reportDismissal();
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date').catch(console.warn);
    };
  }, []);

  return null;
}
