import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { deviceDatabaseFiles } from './deviceDatabaseFiles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: jest.fn(),
}));

it('opens the app database in the default directory', async () => {
  await deviceDatabaseFiles.openAppDatabase();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('billwren.db', expect.anything(), undefined);
});

it('opens a file by its percent-encoded name and directory', async () => {
  await deviceDatabaseFiles.openFile('file:///my%20cache/copy%231.db');

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'copy%231.db',
    expect.anything(),
    'file:///my%20cache',
  );
});

it('decodes a URI into a path for SQLite', () => {
  expect(deviceDatabaseFiles.getSqlitePath('file:///my%20cache/M%C3%A4rz%231.db')).toBe(
    '/my cache/März#1.db',
  );
});

describe('copyAppDatabase', () => {
  const databaseDirectory = new Directory(Paths.document, 'SQLite');

  function readFiles(uris: string[]): string[][] {
    return uris.map((uri) => new File(uri)).map((file) => [file.name, file.textSync()]);
  }

  beforeEach(() => databaseDirectory.create());
  afterEach(() => databaseDirectory.delete());

  it('copies the database under the given name', async () => {
    new File(databaseDirectory, 'billwren.db').write('pages');

    const uris = await deviceDatabaseFiles.copyAppDatabase('copy.db');

    expect(readFiles(uris)).toEqual([['copy.db', 'pages']]);
  });

  it('also copies a write-ahead log that has content', async () => {
    new File(databaseDirectory, 'billwren.db').write('pages');
    new File(databaseDirectory, 'billwren.db-wal').write('frames');

    const uris = await deviceDatabaseFiles.copyAppDatabase('copy.db');

    expect(readFiles(uris)).toEqual([
      ['copy.db', 'pages'],
      ['copy.db-wal', 'frames'],
    ]);
  });

  it('omits an empty write-ahead log', async () => {
    new File(databaseDirectory, 'billwren.db').write('pages');
    new File(databaseDirectory, 'billwren.db-wal').create();

    expect(await deviceDatabaseFiles.copyAppDatabase('copy.db')).toHaveLength(1);
  });

  it('rejects when there is no database', async () => {
    await expect(deviceDatabaseFiles.copyAppDatabase('copy.db')).rejects.toThrow('does not exist');
  });
});
