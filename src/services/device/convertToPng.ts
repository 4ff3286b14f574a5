import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { LIMITS } from '@/domain/limits';

/** Resolves with the URI of a temporary, upright PNG copy within `LIMITS.imageSidePixels`. */
export async function convertToPng(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const sourceImage = await context.renderAsync();
  const longerSide = sourceImage.width >= sourceImage.height ? 'width' : 'height';
  if (sourceImage[longerSide] > LIMITS.imageSidePixels) {
    context.resize({ [longerSide]: LIMITS.imageSidePixels });
  }
  const outputImage = await context.renderAsync();
  const { uri } = await outputImage.saveAsync({ format: SaveFormat.PNG });

  // A decoded photo would otherwise hold tens of megabytes until the next garbage collection.
  for (const nativeObject of [context, sourceImage, outputImage]) nativeObject.release();
  return uri;
}
