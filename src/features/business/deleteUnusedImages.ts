import type { ImageStore } from '@/services/imageStore';
import type { SqlExecutor } from '@/storage/database';
import { listReferencedImagePaths } from '@/storage/repositories/profileRepository';

/** Call it only at launch: later, an unsaved form may hold an image that no row refers to yet. */
export async function deleteUnusedImages(
  database: SqlExecutor,
  imageStore: ImageStore,
): Promise<void> {
  const storedPaths = await imageStore.listPaths();
  const referencedPaths = new Set(await listReferencedImagePaths(database));
  for (const path of storedPaths) {
    if (!referencedPaths.has(path)) await imageStore.deleteImage(path);
  }
}
