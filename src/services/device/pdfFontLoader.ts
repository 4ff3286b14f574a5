import latinRegular from '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-400-normal.woff2';
import latinSemibold from '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-600-normal.woff2';
import latinExtRegular from '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-ext-400-normal.woff2';
import latinExtSemibold from '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-ext-600-normal.woff2';
import { Asset } from 'expo-asset';

import type { PdfFont, Printer } from '../printer';

interface FontAsset extends Omit<PdfFont, 'base64'> {
  assetId: number;
}

const FONT_ASSETS: FontAsset[] = [
  { weight: 400, subset: 'latin', assetId: latinRegular },
  { weight: 600, subset: 'latin', assetId: latinSemibold },
  { weight: 400, subset: 'latin-ext', assetId: latinExtRegular },
  { weight: 600, subset: 'latin-ext', assetId: latinExtSemibold },
];

/** Returns a function that loads the fonts once. After a failure, its next call tries again. */
export function createPdfFontLoader(
  readBase64: (uri: string) => Promise<string>,
): Printer['loadFonts'] {
  let cachedFonts: Promise<PdfFont[]> | null = null;

  async function loadFont({ weight, subset, assetId }: FontAsset): Promise<PdfFont> {
    // A release build uses no network here: iOS resolves with the file in the app bundle, and
    // Android copies the raw resource to the cache.
    const { name, localUri } = await Asset.fromModule(assetId).downloadAsync();
    if (localUri === null) throw new Error(`Font asset ${name} has no localUri`);
    return { weight, subset, base64: await readBase64(localUri) };
  }

  return () => {
    cachedFonts ??= Promise.all(FONT_ASSETS.map(loadFont)).catch((error: unknown) => {
      cachedFonts = null;
      throw new Error('Failed to load the PDF fonts', { cause: error });
    });
    return cachedFonts;
  };
}
