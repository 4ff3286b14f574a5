import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import type { Services } from '../services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { androidFileExporter } from './androidFileExporter';
import { deviceDatabaseFiles } from './deviceDatabaseFiles';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceImageStore } from './deviceImageStore';
import { createDeviceKeyValueStore } from './deviceKeyValueStore';
import { createDevicePrinter } from './devicePrinter';
import { deviceRestorePointStore } from './deviceRestorePointStore';
import { deviceSystemLinks } from './deviceSystemLinks';
import { deviceTemporaryFiles } from './deviceTemporaryFiles';
import { getDeviceLocale } from './getDeviceLocale';
import { IosDatePicker } from './IosDatePicker';
import { iosFileExporter } from './iosFileExporter';

export function createDeviceServices(): Omit<Services, 'subscription'> {
  const isIos = Platform.OS === 'ios';
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    databaseFiles: deviceDatabaseFiles,
    keyValueStore: createDeviceKeyValueStore('settings'),
    clock: { getCurrentTime: () => new Date() },
    generateId: randomUUID,
    locale: getDeviceLocale(),
    printer: createDevicePrinter(),
    fileExporter: isIos ? iosFileExporter : androidFileExporter,
    filePicker: deviceFilePicker,
    temporaryFiles: deviceTemporaryFiles,
    imageStore: deviceImageStore,
    restorePointStore: deviceRestorePointStore,
    systemLinks: deviceSystemLinks,
    views: { DatePicker: isIos ? IosDatePicker : AndroidDatePicker, WebView },
  };
}
