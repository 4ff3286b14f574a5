import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { toCalendarDate, toLocalDate } from '@/domain/calendarDate';
import { useTheme } from '@/theme/ThemeProvider';

import type { DatePickerProps } from '../nativeViews';
import { DatePickerSheet } from './DatePickerSheet';

export function IosDatePicker({
  title,
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { colorScheme, colors } = useTheme();
  // The calendar shows `minimumDate` for an earlier `value`, without reporting a change.
  const [selectedDate, setSelectedDate] = useState(
    minimumDate !== undefined && value < minimumDate ? minimumDate : value,
  );

  // The native calendar ignores a `width` style, so it is scaled down to fit a narrow screen.
  const windowWidth = useWindowDimensions().width;
  const [calendarWidth, setCalendarWidth] = useState(windowWidth);
  const scale = Math.min(1, windowWidth / calendarWidth);

  return (
    <DatePickerSheet title={title} onCancel={onDismiss} onDone={() => onSelect(selectedDate)}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalDate(selectedDate)}
        minimumDate={minimumDate === undefined ? undefined : toLocalDate(minimumDate)}
        themeVariant={colorScheme}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        onLayout={(event) => setCalendarWidth(event.nativeEvent.layout.width)}
        style={{ alignSelf: 'center', transform: [{ scale }] }}
      />
    </DatePickerSheet>
  );
}
