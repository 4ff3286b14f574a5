import { File, Paths } from 'expo-file-system';

import { deviceTemporaryFiles } from './deviceTemporaryFiles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

function createCacheFile(path: string): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  return file;
}

it('creates a URI in an empty directory, also for a name in use', async () => {
  await deviceTemporaryFiles.writeText('clients.csv', 'Acme');

  const uri = deviceTemporaryFiles.createUri('clients.csv');

  expect(new File(uri).parentDirectory.list()).toEqual([]);
});

it('keeps a file name that has URI syntax in it', () => {
  const uri = deviceTemporaryFiles.createUri('März #1 100%.csv');

  expect(new File(uri).name).toBe('März #1 100%.csv');
});

it('writes text as UTF-8, with its byte order mark', async () => {
  const uri = await deviceTemporaryFiles.writeText('clients.csv', '\uFEFFé');

  expect([...(await deviceTemporaryFiles.readBytes(uri))]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

describe('deleteAll', () => {
  it('deletes the files that the app wrote', async () => {
    const uri = await deviceTemporaryFiles.writeText('clients.csv', 'Acme');

    await deviceTemporaryFiles.deleteAll();

    expect(new File(uri).exists).toBe(false);
  });

  it.each(['Print/a.pdf', 'DocumentPicker/a.csv', 'ImagePicker/a.heic', 'ImageManipulator/a.png'])(
    'deletes the library output %s',
    async (path) => {
      const file = createCacheFile(path);

      await deviceTemporaryFiles.deleteAll();

      expect(file.exists).toBe(false);
    },
  );

  it('keeps the fonts that expo-asset has cached', async () => {
    const file = createCacheFile('ExponentAsset-1.ttf');

    await deviceTemporaryFiles.deleteAll();

    expect(file.exists).toBe(true);
  });
});
