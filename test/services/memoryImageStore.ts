import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createImagePath, type ImagePath } from '@/domain/imagePath';
import type { ImageStore } from '@/services/imageStore';

/** Stores an imported file's bytes unchanged, so any bytes can stand for an image. */
export function createMemoryImageStore(): ImageStore {
  const bytesByPath = new Map<ImagePath, Buffer>();
  return {
    importImage: async (sourceUri) => {
      const path = createImagePath(randomUUID());
      bytesByPath.set(path, readFileSync(sourceUri));
      return path;
    },
    readDataUri: async (path) => {
      const bytes = bytesByPath.get(path);
      return bytes ? `data:image/png;base64,${bytes.toString('base64')}` : null;
    },
    readBytes: async (path) => {
      const bytes = bytesByPath.get(path);
      if (!bytes) throw new Error(`No image exists at path ${path}`);
      return bytes;
    },
    writeBytes: async (path, bytes) => void bytesByPath.set(path, Buffer.from(bytes)),
    listPaths: async () => [...bytesByPath.keys()],
    deleteImage: async (path) => void bytesByPath.delete(path),
  };
}
