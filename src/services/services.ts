import type { Clock } from '@/domain/clock';
import type { IdGenerator } from '@/domain/idGenerator';

import type { DatabaseFiles } from './databaseFiles';
import type { DeviceLocale } from './deviceLocale';
import type { FileExporter } from './fileExporter';
import type { FilePicker } from './filePicker';
import type { ImageStore } from './imageStore';
import type { KeyValueStore } from './keyValueStore';
import type { NativeViews } from './nativeViews';
import type { Printer } from './printer';
import type { RestorePointStore } from './restorePointStore';
import type { SubscriptionService } from './subscriptionService';
import type { SystemLinks } from './systemLinks';
import type { TemporaryFiles } from './temporaryFiles';

/** Everything that the app needs from its environment. Each entry point builds one. */
export interface Services {
  appVersion: string;
  databaseFiles: DatabaseFiles;
  keyValueStore: KeyValueStore;
  clock: Clock;
  generateId: IdGenerator;
  locale: DeviceLocale;
  printer: Printer;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  temporaryFiles: TemporaryFiles;
  imageStore: ImageStore;
  restorePointStore: RestorePointStore;
  systemLinks: SystemLinks;
  subscription: SubscriptionService;
  views: NativeViews;
}
