import { updateProfile } from '@/storage/repositories/profileRepository';
import {
  fillFields,
  getPreviewHtml,
  getPreviewText,
  openDrawerEntry,
  pickDate,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '@test/app';
import { buildLine, insertInvoice } from '@test/builders';
import { fillSimpleDocument } from '@test/flows';
import { createTestServices } from '@test/services/testServices';

async function setUpBusiness(languageTag, today) {
  const services = await createTestServices({ languageTag, today, isInitialized: false });
  await renderApp(services, '/settings');
  await pressButton(/^Business profile/);
  await fillFields({ 'Business name': 'Reed', 'Tax ID': '284119307' });
  await pressButton('Save');
  return services;
}

async function startInvoice(textsByLabel) {
  await openDrawerEntry('Documents');
  await pressButton('New invoice');
  await fillSimpleDocument(textsByLabel);
}

function expectPreviewToContain(expectedTexts) {
  for (const expectedText of expectedTexts) expect(getPreviewText()).toContain(expectedText);
}

it('prints a UK VAT invoice with bank details, a PO number and a date of supply', async () => {
  await setUpBusiness('en-GB');
  await pressButton(/^Tax, /);
  await fillFields({
    'Default tax rate (%)': '20',
    'Tax name': 'VAT',
    'Tax ID label': 'VAT Reg. No.',
  });
  await pressButton('Save');
  await pressButton(/^Payment details/);
  await fillFields({ 'Payment instructions': 'Sort code 12-34-56, account 98765432' });
  await pressButton('Save');

  await startInvoice();
  await pressButton('More options');
  await fillFields({ 'Reference or PO number': 'PO-7781' });
  await pickDate('Date of supply', '2027-02-26');
  await pressButton('Preview');

  expectPreviewToContain([
    'VAT Reg. No. 284119307',
    'VAT 20% on £100.00 £20.00',
    'Total £120.00',
    'PO-7781',
    'Date of supply 26 Feb 2027',
    'Sort code 12-34-56, account 98765432',
  ]);
});

it('prints a German invoice without tax', async () => {
  await setUpBusiness('de-DE', '2027-01-31');
  await pressButton(/^Tax, /);
  await selectOption('I don’t charge tax');
  await fillFields({ 'Exemption sentence': 'Kleinunternehmer nach § 19 UStG.' });
  await pressButton('Save');
  await pressButton(/^Defaults/);
  await pressButton(/^Document language/);
  await selectOption('German');
  await pressButton('Save');

  await startInvoice({ 'Unit price': '1.234,56' });
  await pressButton('Preview');

  expectPreviewToContain([
    'Rechnung',
    '1.234,56 €',
    '31.01.2027',
    'Kleinunternehmer nach § 19 UStG.',
  ]);
  expect(getPreviewText()).not.toContain('%');
});

it('prints INR 100.00 including 18% as net 84.75 and tax 15.25', async () => {
  await setUpBusiness('en-IN');
  await pressButton(/^Tax, /);
  await fillFields({ 'Default tax rate (%)': '18', 'Tax name': 'GST' });
  await selectOption('Use the title “Tax Invoice”');
  await pressButton('Save');

  await startInvoice({ 'Unit price': '100.00' });
  await pressButton('More options');
  await selectOption('Prices include tax');
  await pressButton('Preview');

  expectPreviewToContain(['Tax Invoice', 'GST 18% on ₹84.75 ₹15.25', 'Total ₹100.00']);
});

it('prints an invoice unchanged after the settings and the phone’s region change', async () => {
  const services = await createTestServices();
  await updateProfile(services, { name: 'Reed', taxName: 'VAT', iban: 'DE89370400440532013000' });
  const invoice = await insertInvoice(services, {
    currency: 'EUR',
    lines: [buildLine({ taxRate: '20' })],
  });
  await renderApp(services, `/preview/${invoice.id}`);
  const initialHtml = getPreviewHtml();

  await updateProfile(services, {
    name: 'Other',
    regionCode: 'FR',
    defaultLanguage: 'fr',
    taxName: 'TVA',
    chargesTax: false,
    iban: '',
  });
  await restartApp(
    { ...services, locale: { ...services.locale, languageTag: 'de-DE' } },
    `/preview/${invoice.id}`,
  );

  expect(getPreviewHtml()).toBe(initialHtml);
});
