import { useEffect, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import type { WebViewProps } from 'react-native-webview';
import type { WebViewNavigationEvent } from 'react-native-webview/lib/WebViewTypes';

import type { DatePickerProps } from '@/services/nativeViews';

/** Selects the date that a test enters as its text. */
export function TestDatePicker({ value, onSelect }: DatePickerProps): ReactNode {
  return <TextInput aria-label="Date picker" value={value} onChangeText={onSelect} />;
}

/** Loads at once, and keeps its props on a view where a test can read and call them. */
export function TestWebView({ onLoadEnd, ...props }: WebViewProps): ReactNode {
  useEffect(() => {
    onLoadEnd?.({} as WebViewNavigationEvent);
  }, [onLoadEnd]);
  return <View {...props} />;
}
