import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { createImagePath, IMAGE_DIRECTORY, isImagePath, type ImagePath } from '@/domain/imagePath';

import type { ImageStore } from '../imageStore';
import { convertToPng } from './convertToPng';
import { createTemporaryUri } from './deviceTemporaryFiles';

/** Returns `path`, or throws when `isImagePath` is false. A path can come from a backup file. */
export function validateImagePath(path: string): ImagePath {
  if (!isImagePath(path)) throw new RangeError(`path must be an image path, received ${path}`);
  return path;
}

function getImageFile(path: ImagePath): File {
  return new File(Paths.document, validateImagePath(path));
}

/** Images enter the store by a move, so that a failed write never leaves part of one at `path`. */
async function moveIntoStore(temporaryFile: File, path: ImagePath): Promise<void> {
  const imageFile = getImageFile(path);
  imageFile.parentDirectory.create({ idempotent: true });
  await temporaryFile.move(imageFile, { overwrite: true });
}

async function importImage(sourceUri: string): Promise<ImagePath> {
  const path = createImagePath(randomUUID());
  await moveIntoStore(new File(await convertToPng(sourceUri)), path);
  return path;
}

async function readDataUri(path: ImagePath): Promise<string | null> {
  const file = getImageFile(path);
  return file.exists ? `data:image/png;base64,${await file.base64()}` : null;
}

async function writeBytes(path: ImagePath, bytes: Uint8Array): Promise<void> {
  const temporaryFile = new File(createTemporaryUri('image.png'));
  temporaryFile.write(bytes);
  await moveIntoStore(temporaryFile, path);
}

async function listPaths(): Promise<ImagePath[]> {
  const directory = new Directory(Paths.document, IMAGE_DIRECTORY);
  if (!directory.exists) return [];
  return directory
    .list()
    .map((entry) => `${IMAGE_DIRECTORY}/${entry.name}`)
    .filter(isImagePath);
}

async function deleteImage(path: ImagePath): Promise<void> {
  const file = getImageFile(path);
  if (file.exists) file.delete();
}

export const deviceImageStore: ImageStore = {
  importImage,
  readDataUri,
  readBytes: async (path) => getImageFile(path).bytes(),
  writeBytes,
  listPaths,
  deleteImage,
};
