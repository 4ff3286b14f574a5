import { addDays } from 'date-fns/addDays';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { Appearance, TextInput } from 'react-native';

import { countDaysBetween, toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import type { Clock } from '@/domain/clock';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { Services } from '@/services/services';

import { createDevSubscriptionService } from '../createDevSubscriptionService';
import { SUBSCRIPTION_MODES } from '../fakeSubscriptionService';
import { loadSampleData } from '../loadSampleData';
import { browserDatabaseFiles } from './browserDatabaseFiles';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileExporter } from './browserFileExporter';
import { browserFilePicker } from './browserFilePicker';
import { browserImageStore } from './browserImageStore';
import { browserPrinter } from './browserPrinter';
import { browserRestorePointStore } from './browserRestorePointStore';
import { browserTemporaryFiles } from './browserTemporaryFiles';
import { BrowserWebView } from './BrowserWebView';
import { NEW_FILE_NAME } from './sqliteFiles';

/** Returns a running clock that starts on `today`, at the real time of day. */
function createOffsetClock(today: CalendarDate): Clock {
  const offsetDayCount = countDaysBetween(toCalendarDate(new Date()), today);
  return { getCurrentTime: () => addDays(new Date(), offsetDayCount) };
}

/** Resolves with the preview's services, set up by the URL's `today`, `subscription` and `seed`. */
export async function setUpBrowserServices(): Promise<Services> {
  // BottomSheetTextInput calls this on blur, and react-native-web has it only under its old name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // react-native-web lacks this method, which only themes a phone's native dialogs.
  Object.assign(Appearance, { setColorScheme: () => {} });

  // As on a phone, a multiline field grows with its text, and an input has no focus ring.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea{field-sizing:content}[role=searchbox]{outline:0}</style>',
  );

  // `VACUUM INTO` refuses a file that an interrupted backup has left behind.
  await deleteDatabaseAsync(NEW_FILE_NAME);

  const query = new URLSearchParams(location.search);
  const deviceServices = createDeviceServices();

  const today = query.get('today');
  const clock = today === null ? deviceServices.clock : createOffsetClock(today);

  const subscription = createDevSubscriptionService(clock, location.origin);
  const requestedMode = SUBSCRIPTION_MODES.find((mode) => mode === query.get('subscription'));
  if (requestedMode) subscription.setMode(requestedMode);

  const services: Services = {
    ...deviceServices,
    clock,
    subscription,
    databaseFiles: browserDatabaseFiles,
    printer: browserPrinter,
    fileExporter: browserFileExporter,
    filePicker: browserFilePicker,
    temporaryFiles: browserTemporaryFiles,
    imageStore: browserImageStore,
    restorePointStore: browserRestorePointStore,
    views: { DatePicker: BrowserDatePicker, WebView: BrowserWebView },
  };
  if (query.get('seed') === 'demo') await loadSampleData(services);
  return services;
}
