import { randomUUID } from 'expo-crypto';

import { createImagePath, isImagePath, type ImagePath } from '@/domain/imagePath';
import { convertToPng } from '@/services/device/convertToPng';
import { validateImagePath } from '@/services/device/deviceImageStore';
import type { ImageStore } from '@/services/imageStore';

import { createObjectUrl } from './browserTemporaryFiles';
import { encodeBase64, fetchBytes } from './bytes';

async function readDataUri(path: ImagePath): Promise<string | null> {
  return localStorage.getItem(validateImagePath(path));
}

async function writeBytes(path: ImagePath, bytes: Uint8Array): Promise<void> {
  localStorage.setItem(validateImagePath(path), `data:image/png;base64,${encodeBase64(bytes)}`);
}

export const browserImageStore: ImageStore = {
  importImage: async (sourceUri) => {
    const pngUri = await convertToPng(await createObjectUrl(sourceUri));
    const path = createImagePath(randomUUID());
    await writeBytes(path, await fetchBytes(pngUri));
    return path;
  },
  readDataUri,
  readBytes: async (path) => {
    const dataUri = await readDataUri(path);
    if (dataUri === null) throw new Error(`No image has path ${path}`);
    return fetchBytes(dataUri);
  },
  writeBytes,
  listPaths: async () => Object.keys(localStorage).filter(isImagePath),
  deleteImage: async (path) => localStorage.removeItem(validateImagePath(path)),
};
