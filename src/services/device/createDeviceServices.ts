import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import type { Services } from '../services';
import { AndroidDatePicker } from './AndroidDatePicker';
import { deviceDatabaseFiles } from './deviceDatabaseFiles';
import { deviceFileExporter } from './deviceFileExporter';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceImageStore } from './deviceImageStore';
import { createDeviceKeyValueStore } from './deviceKeyValueStore';
import { createDevicePrinter } from './devicePrinter';
import { deviceSystemLinks } from './deviceSystemLinks';
import { deviceTemporaryFiles } from './deviceTemporaryFiles';
import { getDeviceLocale } from './getDeviceLocale';
import { IosDatePicker } from './IosDatePicker';

export function createDeviceServices(): Omit<Services, 'subscription'> {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    databaseFiles: deviceDatabaseFiles,
    keyValueStore: createDeviceKeyValueStore('settings'),
    clock: { getCurrentTime: () => new Date() },
    generateId: randomUUID,
    locale: getDeviceLocale(),
    printer: createDevicePrinter(),
    fileExporter: deviceFileExporter,
    filePicker: deviceFilePicker,
    temporaryFiles: deviceTemporaryFiles,
    imageStore: deviceImageStore,
    systemLinks: deviceSystemLinks,
    views: { DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker, WebView },
  };
}
