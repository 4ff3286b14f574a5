import type { FilePicker, PickedFile } from '@/services/filePicker';

import { writeTemporaryFile } from './browserTemporaryFiles';

function openFileDialog(mimeTypes: string[]): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const file = await openFileDialog(mimeTypes);
  if (!file) return null;
  const uri = writeTemporaryFile(file.name, new Uint8Array(await file.arrayBuffer()));
  return { uri, name: file.name, byteCount: file.size };
}

export const browserFilePicker: FilePicker = {
  pickFile,
  pickPhoto: async () => {
    const file = await pickFile(['image/*']);
    return file ? { status: 'picked', file } : { status: 'cancelled' };
  },
};
