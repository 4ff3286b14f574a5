import { Directory, File, Paths } from 'expo-file-system';

import type { PickedFile } from '../filePicker';
import type { RestorePointStore } from '../restorePointStore';
import { createTemporaryUri } from './deviceTemporaryFiles';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'restore-points');
}

async function storeFile(id: string, uri: string): Promise<void> {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  await new File(uri).move(new File(directory, id));
}

async function copyFile(id: string): Promise<PickedFile> {
  const copy = new File(createTemporaryUri(id));
  await new File(getDirectory(), id).copy(copy);
  return { uri: copy.uri, name: id, byteCount: copy.size };
}

async function deleteAllExcept(keptIds: string[]): Promise<void> {
  const directory = getDirectory();
  if (!directory.exists) return;
  for (const file of directory.list()) {
    if (!keptIds.includes(file.name)) file.delete();
  }
}

export const deviceRestorePointStore: RestorePointStore = { storeFile, copyFile, deleteAllExcept };
