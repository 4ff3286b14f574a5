import { Share } from 'react-native';

import { iosFileExporter } from './iosFileExporter';

const PDF_FILE = { uri: 'file:///cache/INV-0001.pdf', mimeType: 'application/pdf' };
const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

describe.each(['shareFile', 'saveFile'] as const)('%s', (method) => {
  it('opens the share sheet with only the file', async () => {
    await iosFileExporter[method](PDF_FILE);

    expect(shareSpy).toHaveBeenLastCalledWith({ url: 'file:///cache/INV-0001.pdf' }, undefined);
  });

  it.each([
    ['sharedAction', 'completed'],
    ['dismissedAction', 'cancelled'],
  ] as const)('reports %s as %s', async (action, expectedOutcome) => {
    shareSpy.mockResolvedValueOnce({ action });

    expect(await iosFileExporter[method](PDF_FILE)).toBe(expectedOutcome);
  });

  it('rejects when the chosen activity fails', async () => {
    shareSpy.mockRejectedValueOnce(new Error('Activity failed'));

    await expect(iosFileExporter[method](PDF_FILE)).rejects.toThrow('Activity failed');
  });
});

it('shares text with its subject as an option', async () => {
  await iosFileExporter.shareText({ subject: 'INV-0001', message: 'Now due' });

  expect(shareSpy).toHaveBeenLastCalledWith({ message: 'Now due' }, { subject: 'INV-0001' });
});
