import type { RestorePointStore } from '@/services/restorePointStore';

import { browserTemporaryFiles, writeTemporaryFile } from './browserTemporaryFiles';

const CACHE_NAME = 'restore-points';

/** Keeps restore points in the browser's Cache Storage, where they outlast a reload. */
export const browserRestorePointStore: RestorePointStore = {
  storeFile: async (id, uri) => {
    const bytes = new Uint8Array(await browserTemporaryFiles.readBytes(uri));
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${id}`, new Response(bytes));
  },
  copyFile: async (id) => {
    const response = await caches.match(`/${id}`);
    if (!response) throw new Error(`No restore point has id ${id}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { uri: writeTemporaryFile(id, bytes), name: id, byteCount: bytes.length };
  },
  deleteAllExcept: async (keptIds) => {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (!keptIds.some((id) => request.url.endsWith(id))) await cache.delete(request);
    }
  },
};
