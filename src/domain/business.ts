import { isCurrencyCode, type CurrencyCode } from './currency';
import type { DecimalString } from './decimal';
import type { ImagePath } from './imagePath';
import type { DocumentLanguage } from './language';
import { suggestPaperSize, type PaperSize } from './paperSize';

/** The business details that print, copied into each document. Unset text is an empty string. */
export interface BusinessSnapshot {
  name: string;
  address: string;
  email: string;
  phone: string;
  taxId: string;
  logoPath: ImagePath | null;
  signaturePath: ImagePath | null;
  /** ISO 3166-1 alpha-2. With the document's language, it sets the number and date formats. */
  regionCode: string;
  /** When empty, the usual term in the document's language prints. */
  taxName: string;
  /** When empty, the usual term in the document's language prints. */
  taxIdLabel: string;
  usesTaxInvoiceTitle: boolean;
  /** Prints on documents that charge no tax. */
  taxExemptionNote: string;
  paymentInstructions: string;
  /** The payee in a SEPA or UPI QR code. When empty, `name` is the payee. */
  accountHolder: string;
  /** Electronic format: upper case, without spaces. */
  iban: string;
  bic: string;
  upiId: string;
  paymentLink: string;
}

export interface BusinessProfile extends BusinessSnapshot {
  id: string;
  defaultCurrency: CurrencyCode;
  defaultTermsDays: number;
  defaultTaxRate: DecimalString;
  defaultNotes: string;
  defaultLanguage: DocumentLanguage;
  defaultPricesIncludeTax: boolean;
  chargesTax: boolean;
  paperSize: PaperSize;
  invoicePrefix: string;
  estimatePrefix: string;
  nextInvoiceSeq: number;
  nextEstimateSeq: number;
}

export interface DeviceRegion {
  regionCode: string | null;
  currencyCode: string | null;
}

/** Android can report a vendor's own region name, which `Intl` would reject. */
export function isRegionCode(value: unknown): value is string {
  return typeof value === 'string' && /^[A-Z]{2}$/.test(value);
}

export function createInitialProfile(id: string, region: DeviceRegion): BusinessProfile {
  const regionCode = isRegionCode(region.regionCode) ? region.regionCode : 'US';
  const { currencyCode } = region;
  return {
    id,
    name: '',
    address: '',
    email: '',
    phone: '',
    taxId: '',
    logoPath: null,
    signaturePath: null,
    regionCode,
    taxName: '',
    taxIdLabel: '',
    usesTaxInvoiceTitle: false,
    taxExemptionNote: '',
    paymentInstructions: '',
    accountHolder: '',
    iban: '',
    bic: '',
    upiId: '',
    paymentLink: '',
    defaultCurrency: currencyCode !== null && isCurrencyCode(currencyCode) ? currencyCode : 'USD',
    defaultTermsDays: 30,
    defaultTaxRate: '0',
    defaultNotes: '',
    defaultLanguage: 'en',
    defaultPricesIncludeTax: false,
    chargesTax: true,
    paperSize: suggestPaperSize(regionCode),
    invoicePrefix: 'INV-',
    estimatePrefix: 'EST-',
    nextInvoiceSeq: 1,
    nextEstimateSeq: 1,
  };
}

export function createBusinessSnapshot(source: BusinessSnapshot): BusinessSnapshot {
  return {
    name: source.name,
    address: source.address,
    email: source.email,
    phone: source.phone,
    taxId: source.taxId,
    logoPath: source.logoPath,
    signaturePath: source.signaturePath,
    regionCode: source.regionCode,
    taxName: source.taxName,
    taxIdLabel: source.taxIdLabel,
    usesTaxInvoiceTitle: source.usesTaxInvoiceTitle,
    taxExemptionNote: source.taxExemptionNote,
    paymentInstructions: source.paymentInstructions,
    accountHolder: source.accountHolder,
    iban: source.iban,
    bic: source.bic,
    upiId: source.upiId,
    paymentLink: source.paymentLink,
  };
}

export function hasSameBusinessDetails(first: BusinessSnapshot, second: BusinessSnapshot): boolean {
  return (
    JSON.stringify(createBusinessSnapshot(first)) === JSON.stringify(createBusinessSnapshot(second))
  );
}

/** Returns `iban` in groups of four characters. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}
