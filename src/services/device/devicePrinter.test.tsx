import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PrintRequest } from '../printer';
import { TimeoutError } from '../timeout';
import { createDevicePrinter } from './devicePrinter';

jest.mock('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-400-normal.woff2', () => 1);
jest.mock('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-600-normal.woff2', () => 2);
jest.mock('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-ext-400-normal.woff2', () => 3);
jest.mock('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-ext-600-normal.woff2', () => 4);
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

function writeCacheFile(fileName: string, content: string): string {
  const file = new File(Paths.cache, fileName);
  file.write(content);
  return file.uri;
}

describe('printToFile', () => {
  const request: PrintRequest = { html: '<p>Hi</p>', paperSize: 'a4', fileName: 'INV-0001.pdf' };
  const printMock = jest.mocked(printToFileAsync);

  function leaveNextPrintPending(): void {
    printMock.mockReturnValueOnce(new Promise(() => {}));
  }

  beforeEach(() => {
    jest.useFakeTimers();
    printMock.mockReset();
    printMock.mockImplementation(async () => ({
      uri: writeCacheFile('1f2e.pdf', '%PDF'),
      numberOfPages: 1,
    }));
  });
  afterEach(() => jest.useRealTimers());

  it.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ] as const)(
    'prints %s at %i × %i points, with unscaled text',
    async (paperSize, width, height) => {
      await createDevicePrinter().printToFile({ ...request, paperSize });

      expect(printMock).toHaveBeenCalledWith({ html: '<p>Hi</p>', width, height, textZoom: 100 });
    },
  );

  it('moves the PDF to the requested name', async () => {
    const file = new File(await createDevicePrinter().printToFile(request));

    expect([file.name, file.textSync()]).toEqual(['INV-0001.pdf', '%PDF']);
  });

  it('starts no print while another is pending', async () => {
    leaveNextPrintPending();
    const printer = createDevicePrinter();

    printer.printToFile(request);
    printer.printToFile(request);
    await jest.advanceTimersByTimeAsync(59_999);

    expect(printMock).toHaveBeenCalledTimes(1);
  });

  it('rejects a print after 60 seconds, and continues with the next', async () => {
    leaveNextPrintPending();
    const printer = createDevicePrinter();

    const results = Promise.allSettled([
      printer.printToFile(request),
      printer.printToFile(request),
    ]);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await results).toMatchObject([
      { reason: expect.any(TimeoutError) },
      { status: 'fulfilled' },
    ]);
  });

  it('rejects with the error of a failed print', async () => {
    printMock.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(createDevicePrinter().printToFile(request)).rejects.toThrow('ENOSPC');
  });
});

describe('loadFonts', () => {
  function createAsset(localUri: string | null): Asset {
    return { downloadAsync: async () => ({ name: 'plex', localUri }) } as Asset;
  }

  beforeEach(() => {
    jest
      .mocked(Asset.fromModule)
      .mockImplementation((assetId) =>
        createAsset(writeCacheFile(`${assetId}.woff2`, `${assetId}`)),
      );
  });

  it('reads both weights of both subsets as base64', async () => {
    expect(await createDevicePrinter().loadFonts()).toEqual([
      { weight: 400, subset: 'latin', base64: 'MQ==' },
      { weight: 600, subset: 'latin', base64: 'Mg==' },
      { weight: 400, subset: 'latin-ext', base64: 'Mw==' },
      { weight: 600, subset: 'latin-ext', base64: 'NA==' },
    ]);
  });

  it('resolves every call with the same array', async () => {
    const printer = createDevicePrinter();

    const [firstFonts, secondFonts] = await Promise.all([printer.loadFonts(), printer.loadFonts()]);

    expect(secondFonts).toBe(firstFonts);
  });

  it('rejects when a font has no local file', async () => {
    jest.mocked(Asset.fromModule).mockReturnValueOnce(createAsset(null));

    await expect(createDevicePrinter().loadFonts()).rejects.toHaveProperty(
      'cause.message',
      'Font asset plex has no localUri',
    );
  });

  it('tries again after a failure', async () => {
    jest.mocked(Asset.fromModule).mockReturnValueOnce(createAsset(null));
    const printer = createDevicePrinter();
    await Promise.allSettled([printer.loadFonts()]);

    expect(await printer.loadFonts()).toHaveLength(4);
  });
});
