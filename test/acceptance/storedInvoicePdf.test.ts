import { loadPreview } from '@/features/pdf/loadPreview';
import { updateProfile } from '@/storage/repositories/profileRepository';
import { buildLine, insertClient, insertInvoice } from '@test/builders';
import { launchChromiumPrinter } from '@test/pdf/chromiumPrinter';
import { readPdfFonts } from '@test/pdf/pdfFonts';
import { readPageTexts } from '@test/pdf/pdfText';
import { createTestStorage } from '@test/services/testStorage';

let pdfText;

beforeAll(async () => {
  const storage = await createTestStorage();
  await updateProfile(storage, { name: 'Reed Plumbing', taxId: 'GB284119307' });
  const invoice = await insertInvoice(storage, {
    client: await insertClient(storage, { taxId: 'GB731552046' }),
    lines: [buildLine({ unitPrice: '100', taxRate: '20' }), buildLine({ unitPrice: '50' })],
  });
  const services = {
    imageStore: storage.imageStore,
    printer: { loadFonts: async () => readPdfFonts() },
  };
  const { html, paperSize } = await loadPreview(storage, services, invoice.id);

  const printer = await launchChromiumPrinter();
  pdfText = readPageTexts(await printer.printToPdf(html, paperSize).finally(printer.close)).join(
    '\n',
  );
});

it.each([
  ['the number', 'INV-0001'],
  ['the tax ID of the business', 'GB284119307'],
  ['the tax ID of the client', 'GB731552046'],
  ['the tax at 20%', 'Tax 20% on $100.00 $20.00'],
  ['the tax at 0%', 'Tax 0% on $50.00 $0.00'],
  ['the total', 'Total $170.00'],
])('the PDF of a stored invoice has %s', (_description, expectedText) => {
  expect(pdfText).toContain(expectedText);
});
