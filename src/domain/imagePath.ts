/** The path of an immutable PNG file, relative to the app's documents directory. */
export type ImagePath = string;

export const IMAGE_DIRECTORY = 'images';

const IMAGE_PATH_PATTERN = new RegExp(`^${IMAGE_DIRECTORY}/[A-Za-z0-9-]{1,64}\\.png$`);

export function createImagePath(imageId: string): ImagePath {
  return `${IMAGE_DIRECTORY}/${imageId}.png`;
}

/** Returns whether `path` names a file directly inside the image directory. */
export function isImagePath(path: string): boolean {
  return IMAGE_PATH_PATTERN.test(path);
}
