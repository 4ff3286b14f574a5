import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import type { FilePicker, PhotoPickResult, PickedFile } from '../filePicker';

function toPickedFile(uri: string, originalName?: string | null): PickedFile {
  // Android's storage providers may omit a file's name or size. The copy in the cache has both.
  const file = new File(uri);
  return { uri, name: originalName ?? file.name, byteCount: file.size };
}

async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  const asset = assets?.[0];
  return asset ? toPickedFile(asset.uri, asset.name) : null;
}

async function pickPhoto(): Promise<PhotoPickResult> {
  const permission = await requestMediaLibraryPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  return { status: 'picked', file: toPickedFile(asset.uri, asset.fileName) };
}

export const deviceFilePicker: FilePicker = { pickFile, pickPhoto };
