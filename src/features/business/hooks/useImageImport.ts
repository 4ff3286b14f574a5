import { useDialogs } from '@/components/feedback/dialogContext';
import { DISK_FULL_MESSAGE } from '@/components/feedback/useFailureDialog';
import type { ImagePath } from '@/domain/imagePath';
import { LIMITS } from '@/domain/limits';
import type { PickedFile } from '@/services/filePicker';
import { useServices } from '@/services/ServicesContext';
import { isDiskFullError } from '@/storage/storageErrors';

const FILES_ACTION = {
  value: 'files',
  label: 'Choose from Files',
  icon: 'folder-outline',
} as const;

/** Returns a function that lets the user pick an image and stores it. Null means no change. */
export function useImageImport(): (title: string) => Promise<ImagePath | null> {
  const { filePicker, imageStore, systemLinks } = useServices();
  const { showDialog, showMessage } = useDialogs();

  function pickFromFiles(): Promise<PickedFile | null> {
    return filePicker.pickFile(['image/*']);
  }

  async function pickFromPhotos(): Promise<PickedFile | null> {
    const result = await filePicker.pickPhoto();
    if (result.status === 'picked') return result.file;
    if (result.status === 'cancelled') return null;

    const choice = await showDialog({
      title: 'Billwren can’t see your photos',
      message: 'Allow access to photos in your phone’s settings, or choose the image from Files.',
      actions: [
        { value: 'settings', label: 'Open Settings', icon: 'settings-outline' },
        FILES_ACTION,
      ],
    });
    if (choice === 'settings') await systemLinks.openSettings();
    return choice === 'files' ? pickFromFiles() : null;
  }

  async function storeImage(file: PickedFile): Promise<ImagePath | null> {
    if (file.byteCount > LIMITS.imageByteCount) {
      const message = `Choose an image of ${LIMITS.imageByteCount / 1e6} MB or less.`;
      await showMessage({ title: 'This image is too large', message });
      return null;
    }
    return imageStore.importImage(file.uri).catch(async (error: unknown) => {
      console.error(error);
      const message = isDiskFullError(error)
        ? DISK_FULL_MESSAGE
        : 'It couldn’t be read or copied. Try a PNG or JPEG image.';
      await showMessage({ title: 'Couldn’t use this image', message });
      return null;
    });
  }

  return async (title) => {
    const source = await showDialog({
      title,
      actions: [
        { value: 'photos', label: 'Choose from Photos', icon: 'images-outline' },
        FILES_ACTION,
      ],
    });
    if (source === null) return null;
    const file = await (source === 'photos' ? pickFromPhotos() : pickFromFiles());
    return file && storeImage(file);
  };
}
