import type { ImagePath } from '@/domain/imagePath';

/** Logos and signatures. Every method rejects a `path` for which `isImagePath` is false. */
export interface ImageStore {
  /** Stores the image as an upright PNG within `LIMITS.imageSidePixels`, under a new path. */
  importImage: (sourceUri: string) => Promise<ImagePath>;
  /** Resolves with a `data:image/png;base64,` URI, or null when the file does not exist. */
  readDataUri: (path: ImagePath) => Promise<string | null>;
  readBytes: (path: ImagePath) => Promise<Uint8Array>;
  writeBytes: (path: ImagePath, bytes: Uint8Array) => Promise<void>;
  listPaths: () => Promise<ImagePath[]>;
  deleteImage: (path: ImagePath) => Promise<void>;
}
