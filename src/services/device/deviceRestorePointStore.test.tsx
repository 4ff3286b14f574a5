import { File } from 'expo-file-system';

import { deviceRestorePointStore } from './deviceRestorePointStore';
import { deviceTemporaryFiles } from './deviceTemporaryFiles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

async function storeText(id, text) {
  await deviceRestorePointStore.storeFile(id, await deviceTemporaryFiles.writeText('backup', text));
}

beforeEach(() => deviceRestorePointStore.deleteAllExcept([]));

it('keeps a stored file when the temporary files are deleted', async () => {
  await storeText('first', 'records');
  await deviceTemporaryFiles.deleteAll();

  const copy = await deviceRestorePointStore.copyFile('first');

  expect(await new File(copy.uri).text()).toBe('records');
});

it('deletes every file but the kept one', async () => {
  await storeText('first', 'old');
  await storeText('second', 'latest');

  await deviceRestorePointStore.deleteAllExcept(['second']);

  await expect(deviceRestorePointStore.copyFile('first')).rejects.toThrow();
  await expect(deviceRestorePointStore.copyFile('second')).resolves.toMatchObject({ byteCount: 6 });
});
