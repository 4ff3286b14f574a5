import type { ComponentType } from 'react';
import type { WebViewProps } from 'react-native-webview';

import type { CalendarDate } from '@/domain/calendarDate';

/** The picker is open while it is mounted, and calls exactly one of its two callbacks. */
export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minimumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface NativeViews {
  DatePicker: ComponentType<DatePickerProps>;
  WebView: ComponentType<WebViewProps>;
}
