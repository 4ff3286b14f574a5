import type { DeviceLocale } from '@/services/deviceLocale';
import type { FileExporter } from '@/services/fileExporter';
import type { FilePicker } from '@/services/filePicker';
import type { KeyValueStore } from '@/services/keyValueStore';
import type { Printer } from '@/services/printer';
import type { Services } from '@/services/services';
import type { SystemLinks } from '@/services/systemLinks';
import {
  createFakeSubscriptionService,
  type FakeSubscriptionService,
} from '@dev/fakeSubscriptionService';

import { createTestStorage, type TestStorage, type TestStorageOptions } from './testStorage';
import { TestDatePicker, TestWebView } from './testViews';

export interface TestServices extends Services, TestStorage {
  printer: jest.Mocked<Printer>;
  fileExporter: jest.Mocked<FileExporter>;
  filePicker: jest.Mocked<FilePicker>;
  systemLinks: jest.Mocked<SystemLinks>;
  subscription: FakeSubscriptionService;
}

const LOCALES = {
  'en-US': { regionCode: 'US', currencyCode: 'USD', decimalSeparator: '.' },
  'en-GB': { regionCode: 'GB', currencyCode: 'GBP', decimalSeparator: '.' },
  'en-IN': { regionCode: 'IN', currencyCode: 'INR', decimalSeparator: '.' },
  'de-DE': { regionCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',' },
  'es-ES': { regionCode: 'ES', currencyCode: 'EUR', decimalSeparator: ',' },
} satisfies Record<string, Omit<DeviceLocale, 'languageTag'>>;

export interface TestServiceOptions extends TestStorageOptions {
  languageTag?: keyof typeof LOCALES;
}

function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

/** Returns the services of one phone: real SQLite and files, and mocks for the system's screens. */
export async function createTestServices({
  languageTag = 'en-US',
  ...storageOptions
}: TestServiceOptions = {}): Promise<TestServices> {
  const storage = await createTestStorage(storageOptions);
  return {
    ...storage,
    appVersion: '1.2.3',
    locale: { languageTag, ...LOCALES[languageTag] },
    keyValueStore: createMemoryKeyValueStore(),
    printer: {
      loadFonts: jest.fn(async () => []),
      printToFile: jest.fn(({ fileName, html }) =>
        storage.temporaryFiles.writeText(fileName, html),
      ),
    },
    fileExporter: {
      shareFile: jest.fn().mockResolvedValue('completed'),
      saveFile: jest.fn().mockResolvedValue('completed'),
      shareText: jest.fn().mockResolvedValue('completed'),
    },
    filePicker: {
      pickFile: jest.fn().mockResolvedValue(null),
      pickPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    },
    systemLinks: { openSettings: jest.fn(), openUrl: jest.fn() },
    subscription: createFakeSubscriptionService({
      clock: storage.clock,
      purchaseStore: createMemoryKeyValueStore(),
      origin: 'https://store.example',
      delayMs: 0,
    }),
    views: { DatePicker: TestDatePicker, WebView: TestWebView },
  };
}
