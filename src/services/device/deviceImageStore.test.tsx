import { Directory, File, Paths } from 'expo-file-system';

import { deviceImageStore } from './deviceImageStore';

const mockImage = {
  width: 100,
  height: 100,
  release: jest.fn(),
  saveAsync: jest.fn(async () => {
    const file = new File(Paths.cache, 'converted.png');
    file.write('PNG');
    return { uri: file.uri };
  }),
};
const mockContext = {
  renderAsync: jest.fn(async () => mockImage),
  resize: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { PNG: 'png' },
}));

const PHOTO_URI = 'file:///mock/cache/photo.heic';
const BYTES = new Uint8Array([1, 2, 3]);

beforeEach(() => {
  jest.clearAllMocks();
  const imageDirectory = new Directory(Paths.document, 'images');
  if (imageDirectory.exists) imageDirectory.delete();
});

describe('importImage', () => {
  it('stores the converted image', async () => {
    const path = await deviceImageStore.importImage(PHOTO_URI);

    expect(await deviceImageStore.readDataUri(path)).toBe('data:image/png;base64,UE5H');
  });

  it('gives each import its own path', async () => {
    await deviceImageStore.importImage(PHOTO_URI);
    await deviceImageStore.importImage(PHOTO_URI);

    expect(await deviceImageStore.listPaths()).toHaveLength(2);
  });

  it('encodes the image as PNG', async () => {
    await deviceImageStore.importImage(PHOTO_URI);

    expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'png' });
  });

  it.each([
    [4000, 3000, { width: 600 }],
    [3000, 4000, { height: 600 }],
    [601, 601, { width: 600 }],
  ])('shrinks a %i × %i image to %j', async (width, height, expectedSize) => {
    mockContext.renderAsync.mockResolvedValueOnce({ ...mockImage, width, height });

    await deviceImageStore.importImage(PHOTO_URI);

    expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not resize an image within the limit', async () => {
    mockContext.renderAsync.mockResolvedValueOnce({ ...mockImage, width: 600, height: 40 });

    await deviceImageStore.importImage(PHOTO_URI);

    expect(mockContext.resize).not.toHaveBeenCalled();
  });

  it('rejects a file that cannot be decoded', async () => {
    mockContext.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));

    await expect(deviceImageStore.importImage(PHOTO_URI)).rejects.toThrow('Could not load');
  });
});

it('reads the bytes last written to a path', async () => {
  await deviceImageStore.writeBytes('images/a.png', BYTES);
  await deviceImageStore.writeBytes('images/a.png', new Uint8Array([4]));

  expect([...(await deviceImageStore.readBytes('images/a.png'))]).toEqual([4]);
});

it('has no data URI for a missing image', async () => {
  expect(await deviceImageStore.readDataUri('images/a.png')).toBeNull();
});

it('lists no paths before the first image', async () => {
  expect(await deviceImageStore.listPaths()).toEqual([]);
});

it('lists only image paths', async () => {
  await deviceImageStore.writeBytes('images/a.png', BYTES);
  new File(Paths.document, 'images/.DS_Store').create();

  expect(await deviceImageStore.listPaths()).toEqual(['images/a.png']);
});

it('deletes only the given image', async () => {
  await deviceImageStore.writeBytes('images/a.png', BYTES);
  await deviceImageStore.writeBytes('images/b.png', BYTES);

  await deviceImageStore.deleteImage('images/a.png');

  expect(await deviceImageStore.listPaths()).toEqual(['images/b.png']);
});

it('accepts the deletion of a missing image', async () => {
  await expect(deviceImageStore.deleteImage('images/a.png')).resolves.toBeUndefined();
});

it.each(['readDataUri', 'readBytes', 'writeBytes', 'deleteImage'] as const)(
  '%s rejects a path outside the image directory',
  async (method) => {
    await expect(deviceImageStore[method]('images/../SQLite/billwren.db', BYTES)).rejects.toThrow(
      'path must be an image path',
    );
  },
);
