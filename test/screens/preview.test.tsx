import { fireEvent, screen } from 'expo-router/testing-library';

import { getEntitlement } from '@/storage/repositories/entitlementRepository';
import { updateProfile } from '@/storage/repositories/profileRepository';
import {
  advanceTime,
  doublePressButton,
  fillFields,
  getButton,
  getPreviewHtml,
  getPreviewText,
  goBack,
  pressButton,
  renderApp,
  silenceErrorLog,
} from '@test/app';
import { insertInvoice } from '@test/builders';
import { fillSimpleDocument } from '@test/flows';
import { createTestServices } from '@test/services/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function openPreview(invoiceValues) {
  await updateProfile(services, { name: 'Reed Plumbing' });
  const invoice = await insertInvoice(services, invoiceValues);
  await renderApp(services, `/preview/${invoice.id}`);
}

it('asks for the business profile first, then prints it', async () => {
  await renderApp(services, '/documents/new');
  await fillSimpleDocument();
  await pressButton('Preview');

  await fillFields({ 'Business name': 'Reed Plumbing', 'Tax ID': 'GB999' });
  await pressButton('Save');

  expect(getPreviewText()).toMatch(/Reed Plumbing.*GB999/);
});

it('shows the branding footer to a free user', async () => {
  await openPreview();

  expect(getPreviewText()).toContain('Made with Billwren');
});

it('says so when a premium template prints as Standard', async () => {
  await openPreview({ templateId: 5 });

  expect(
    screen.getByText('Letterhead is a Premium template, so this invoice uses Standard for now.'),
  ).toBeOnTheScreen();
});

it('runs no script and follows no link', async () => {
  await openPreview();

  const { javaScriptEnabled, onShouldStartLoadWithRequest } =
    screen.getByLabelText('PDF preview').props;

  expect([javaScriptEnabled, onShouldStartLoadWithRequest({ url: 'https://pay.example' })]).toEqual(
    [false, false],
  );
});

describe('exporting', () => {
  it('prints the previewed HTML to a file named after the number', async () => {
    await openPreview({ number: 'INV/2027/0007' });

    await pressButton('Share');

    expect(services.printer.printToFile).toHaveBeenCalledWith({
      html: getPreviewHtml(),
      paperSize: 'letter',
      fileName: 'INV-2027-0007.pdf',
    });
  });

  it.each([
    ['Share', 'shareFile', 'completed', '2 of 3 free exports left'],
    ['Share', 'shareFile', 'unknown', '2 of 3 free exports left'],
    ['Share', 'shareFile', 'cancelled', '3 of 3 free exports left'],
    ['Save to Files', 'saveFile', 'completed', '2 of 3 free exports left'],
    ['Save to Files', 'saveFile', 'cancelled', '3 of 3 free exports left'],
  ])('counts %s (%s) with the outcome %s', async (buttonName, method, outcome, expectedText) => {
    services.fileExporter[method].mockResolvedValue(outcome);
    await openPreview();

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows an error and counts nothing when printing fails', async () => {
    silenceErrorLog();
    services.printer.printToFile.mockRejectedValue(new Error('Print failed'));
    await openPreview();

    await pressButton('Share');

    expect(screen.getByText('Couldn’t make the PDF')).toBeOnTheScreen();
    expect((await getEntitlement(services.database)).exportsUsed).toBe(0);
  });

  it('exports once when both buttons are tapped together', async () => {
    await openPreview();

    fireEvent.press(getButton('Share'));
    await pressButton('Save to Files');

    expect(services.printer.printToFile).toHaveBeenCalledTimes(1);
  });

  it('shares three times, then opens the Paywall', async () => {
    await openPreview();

    for (let count = 0; count < 4; count += 1) await doublePressButton('Share');

    expect(services.fileExporter.shareFile).toHaveBeenCalledTimes(3);
    expect(screen).toHavePathname('/premium');
  });

  it('shares nothing when the user leaves during a slow print', async () => {
    services.printer.printToFile.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 4000, 'slow.pdf')),
    );
    await openPreview();
    await pressButton('Share');

    await goBack();
    await advanceTime(4000);

    expect(services.fileExporter.shareFile).not.toHaveBeenCalled();
  });

  it('can share again when an earlier share never reports back', async () => {
    services.fileExporter.shareFile.mockReturnValueOnce(new Promise(() => {}));
    await openPreview();
    await pressButton('Share');
    await advanceTime(2000);

    await pressButton('Share');

    expect(screen.getByText('2 of 3 free exports left')).toBeOnTheScreen();
  });
});
