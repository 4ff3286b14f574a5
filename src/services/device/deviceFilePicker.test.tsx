import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  type MediaLibraryPermissionResponse,
} from 'expo-image-picker';

import { deviceFilePicker } from './deviceFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const COPY_URI = 'file:///mock/cache/1f2e';

function setPhotoPermission(granted: boolean): void {
  jest
    .mocked(requestMediaLibraryPermissionsAsync)
    .mockResolvedValue({ granted } as MediaLibraryPermissionResponse);
}

beforeEach(() => {
  jest.clearAllMocks();
  new File(COPY_URI).write('12345');
  setPhotoPermission(true);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
});

describe('pickFile', () => {
  it('requests a cached copy of a file of the given types', async () => {
    await deviceFilePicker.pickFile(['text/csv']);

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: ['text/csv'],
      copyToCacheDirectory: true,
    });
  });

  it('reports the size of a file whose provider omits it', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: COPY_URI, name: 'clients.csv', lastModified: 0 }],
    });

    expect(await deviceFilePicker.pickFile(['text/csv'])).toEqual({
      uri: COPY_URI,
      name: 'clients.csv',
      byteCount: 5,
    });
  });

  it('resolves with null when the user cancels', async () => {
    expect(await deviceFilePicker.pickFile(['text/csv'])).toBeNull();
  });

  it('rejects when the file cannot be copied', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Failed to read'));

    await expect(deviceFilePicker.pickFile(['text/csv'])).rejects.toThrow('Failed to read');
  });
});

describe('pickPhoto', () => {
  it.each([
    ['logo.heic', 'logo.heic'],
    [null, '1f2e'],
  ])('reports a photo with fileName %p as %p', async (fileName, expectedName) => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: COPY_URI, fileName, width: 1, height: 1 }],
    });

    expect(await deviceFilePicker.pickPhoto()).toEqual({
      status: 'picked',
      file: { uri: COPY_URI, name: expectedName, byteCount: 5 },
    });
  });

  it('reports a cancelled picker', async () => {
    expect(await deviceFilePicker.pickPhoto()).toEqual({ status: 'cancelled' });
  });

  it('reports a denied permission', async () => {
    setPhotoPermission(false);

    expect(await deviceFilePicker.pickPhoto()).toEqual({ status: 'denied' });
  });

  it('opens no picker without permission', async () => {
    setPhotoPermission(false);

    await deviceFilePicker.pickPhoto();

    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });
});
