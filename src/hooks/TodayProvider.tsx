import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import {
  addCalendarDays,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '@/domain/calendarDate';
import { useRequiredContext, useServices } from '@/services/ServicesContext';

import { useForegroundEffect } from './useForegroundEffect';

const TodayContext = createContext<CalendarDate | null>(null);

/** Provides the local date, and updates it at midnight and on return to the foreground. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [time, setTime] = useState(clock.getCurrentTime);
  const today = toCalendarDate(time);

  useForegroundEffect(() => setTime(clock.getCurrentTime()));

  useEffect(() => {
    const nextMidnight = toLocalDate(addCalendarDays(toCalendarDate(time), 1));
    const delayMs = nextMidnight.getTime() - time.getTime();
    const timer = setTimeout(() => setTime(clock.getCurrentTime()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, time]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
