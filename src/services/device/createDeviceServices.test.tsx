import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { androidFileExporter } from './androidFileExporter';
import { createDeviceServices } from './createDeviceServices';
import { IosDatePicker } from './IosDatePicker';
import { iosFileExporter } from './iosFileExporter';

jest.mock('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-400-normal.woff2', () => 1);
jest.mock('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-600-normal.woff2', () => 1);
jest.mock('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-ext-400-normal.woff2', () => 1);
jest.mock('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-ext-600-normal.woff2', () => 1);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

it("uses the platform's file exporter", () => {
  const expectedExporter = Platform.select({ ios: iosFileExporter, android: androidFileExporter });

  expect(createDeviceServices().fileExporter).toBe(expectedExporter);
});

it("uses the platform's date picker", () => {
  const expectedPicker = Platform.select({ ios: IosDatePicker, android: AndroidDatePicker });

  expect(createDeviceServices().views.DatePicker).toBe(expectedPicker);
});
