import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';

import type { PickedFile } from '@/services/filePicker';
import type { RestorePointStore } from '@/services/restorePointStore';
import type { TemporaryFiles } from '@/services/temporaryFiles';

// In Node, a service's "URI" is a plain path.

export function toPickedFile(uri: string): PickedFile {
  return { uri, name: basename(uri), byteCount: statSync(uri).size };
}

export function createNodeTemporaryFiles(rootDirectory: string): TemporaryFiles {
  const cacheDirectory = join(rootDirectory, 'cache');

  function createUri(fileName: string): string {
    mkdirSync(cacheDirectory, { recursive: true });
    return join(mkdtempSync(join(cacheDirectory, 'file-')), fileName);
  }

  return {
    createUri,
    writeText: async (fileName, text) => {
      const uri = createUri(fileName);
      writeFileSync(uri, text);
      return uri;
    },
    readBytes: async (uri) => new Uint8Array(readFileSync(uri)),
    deleteAll: async () => rmSync(cacheDirectory, { recursive: true, force: true }),
  };
}

export function createNodeRestorePointStore(
  rootDirectory: string,
  temporaryFiles: TemporaryFiles,
): RestorePointStore {
  const storeDirectory = join(rootDirectory, 'restore-points');
  mkdirSync(storeDirectory);
  return {
    storeFile: async (id, uri) => renameSync(uri, join(storeDirectory, id)),
    copyFile: async (id) => {
      const uri = temporaryFiles.createUri(id);
      copyFileSync(join(storeDirectory, id), uri);
      return toPickedFile(uri);
    },
    deleteAllExcept: async (keptIds) => {
      for (const id of readdirSync(storeDirectory)) {
        if (!keptIds.includes(id)) rmSync(join(storeDirectory, id));
      }
    },
  };
}
