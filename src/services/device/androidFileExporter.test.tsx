import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { androidFileExporter } from './androidFileExporter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_FILE = { uri: 'file:///mock/cache/INV-0001.pdf', mimeType: 'application/pdf' };

afterEach(() => jest.restoreAllMocks());

describe('shareFile', () => {
  it('shares the file with its MIME type', async () => {
    await androidFileExporter.shareFile(PDF_FILE);

    expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/INV-0001.pdf', {
      mimeType: 'application/pdf',
    });
  });

  it('reports an unknown outcome', async () => {
    expect(await androidFileExporter.shareFile(PDF_FILE)).toBe('unknown');
  });

  it('rejects when the chooser cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing in progress'));

    await expect(androidFileExporter.shareFile(PDF_FILE)).rejects.toThrow('Sharing in progress');
  });
});

describe('shareText', () => {
  beforeEach(() => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  });

  it('passes the subject as the title', async () => {
    await androidFileExporter.shareText({ subject: 'INV-0001', message: 'Now due' });

    expect(Share.share).toHaveBeenCalledWith({ title: 'INV-0001', message: 'Now due' });
  });

  it('reports an unknown outcome, since Android always answers sharedAction', async () => {
    expect(await androidFileExporter.shareText({ subject: '', message: 'Now due' })).toBe(
      'unknown',
    );
  });
});

describe('saveFile', () => {
  const pickedDirectory = new Directory(Paths.document, 'Picked');

  function rejectDirectoryPicker(code: string): void {
    jest
      .mocked(Directory.pickDirectoryAsync)
      .mockRejectedValue(Object.assign(new Error(), { code }));
  }

  function failFileWrites(): void {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
  }

  beforeEach(() => {
    new File(PDF_FILE.uri).write('%PDF');
    pickedDirectory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
  });
  afterEach(() => pickedDirectory.delete());

  it('writes a copy into the picked directory', async () => {
    await androidFileExporter.saveFile(PDF_FILE);

    expect(new File(pickedDirectory, 'INV-0001.pdf').textSync()).toBe('%PDF');
  });

  it('reports a written file as completed', async () => {
    expect(await androidFileExporter.saveFile(PDF_FILE)).toBe('completed');
  });

  it('reports a cancelled picker', async () => {
    rejectDirectoryPicker('ERR_PICKER_CANCELLED');

    expect(await androidFileExporter.saveFile(PDF_FILE)).toBe('cancelled');
  });

  it('rejects when the picker fails', async () => {
    rejectDirectoryPicker('ERR_MISSING_ACTIVITY');

    await expect(androidFileExporter.saveFile(PDF_FILE)).rejects.toHaveProperty(
      'cause.code',
      'ERR_MISSING_ACTIVITY',
    );
  });

  it('rejects when the write fails', async () => {
    failFileWrites();

    await expect(androidFileExporter.saveFile(PDF_FILE)).rejects.toHaveProperty(
      'cause.message',
      'ENOSPC',
    );
  });

  it('leaves no file after a failed write', async () => {
    failFileWrites();

    await Promise.allSettled([androidFileExporter.saveFile(PDF_FILE)]);

    expect(pickedDirectory.list()).toEqual([]);
  });
});
