import { useState, type ReactNode } from 'react';

import type { CalendarDate } from '@/domain/calendarDate';
import { useToday } from '@/hooks/TodayProvider';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/services/ServicesContext';

import { PickerButton } from './PickerButton';

/** Fits a formatted date and the calendar icon on one line. */
export const DATE_INPUT_WIDTH = 150;

interface DateInputProps {
  label: string;
  value: CalendarDate | null;
  minimumDate?: CalendarDate;
  error?: string;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
}

export function DateInput({
  label,
  value,
  minimumDate,
  error,
  onChange,
  onClear,
}: DateInputProps): ReactNode {
  const { DatePicker } = useServices().views;
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date: CalendarDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={value === null ? null : formatDate(value)}
        icon="calendar-outline"
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={onClear}
      />
      {isOpen && (
        <DatePicker
          title={label}
          value={value ?? today}
          minimumDate={minimumDate}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
