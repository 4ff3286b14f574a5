import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync } from 'expo-sqlite';

import type { TemporaryFiles } from '@/services/temporaryFiles';

import { NEW_FILE_NAME, readSqliteFile } from './sqliteFiles';

/** The preview's temporary files, which last until the page reloads. */
export const bytesByUri = new Map<string, Uint8Array>();

function createUri(fileName: string): string {
  return `memory://${randomUUID()}/${fileName}`;
}

/** Stores `bytes` as a new temporary file, and returns its URI. */
export function writeTemporaryFile(fileName: string, bytes: Uint8Array): string {
  const uri = createUri(fileName);
  bytesByUri.set(uri, bytes);
  return uri;
}

/** Only SQLite writes to a URI from `createUri`, and it does so in its own file system. */
async function moveNewDatabaseToMemory(uri: string): Promise<Uint8Array> {
  const bytes = await readSqliteFile(NEW_FILE_NAME);
  await deleteDatabaseAsync(NEW_FILE_NAME);
  bytesByUri.set(uri, bytes);
  return bytes;
}

async function readBytes(uri: string): Promise<Uint8Array> {
  return bytesByUri.get(uri) ?? moveNewDatabaseToMemory(uri);
}

/** Resolves with a `blob:` URL from which the browser can load the temporary file at `uri`. */
export async function createObjectUrl(uri: string): Promise<string> {
  return URL.createObjectURL(new Blob([new Uint8Array(await readBytes(uri))]));
}

export const browserTemporaryFiles: TemporaryFiles = {
  createUri,
  writeText: async (fileName, text) => writeTemporaryFile(fileName, new TextEncoder().encode(text)),
  readBytes,
  deleteAll: async () => bytesByUri.clear(),
};
