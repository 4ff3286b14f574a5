import type { ClientInput } from '@/domain/client';
import type { DocumentKind } from '@/domain/document';
import type { Item } from '@/domain/item';
import type { Deposit } from '@/domain/totals';
import type { ProfileChanges } from '@/storage/repositories/profileRepository';

export const SAMPLE_PROFILE: ProfileChanges = {
  name: 'Alder & Finch Joinery',
  address: 'Unit 4, Sawmill Yard\nBristol BS5 0QT',
  email: 'hello@alderfinch.example',
  phone: '0117 496 0123',
  taxId: 'GB 284 1193 07',
  regionCode: 'GB',
  paperSize: 'a4',
  taxName: 'VAT',
  taxIdLabel: 'VAT No.',
  defaultCurrency: 'GBP',
  defaultTaxRate: '20',
  defaultNotes: 'Thank you for your business. All work is guaranteed for two years.',
  paymentInstructions:
    'Bank transfer to Alder & Finch Joinery\nSort code 12-34-56, account 98765432',
  iban: 'GB82WEST12345698765432',
};

function createClient(
  id: string,
  name: string,
  address: string,
  details?: Partial<ClientInput>,
): ClientInput {
  const email = `accounts@${id}.example`;
  return {
    id,
    name,
    address,
    email,
    taxId: null,
    defaultTermsDays: null,
    language: null,
    ...details,
  };
}

export const SAMPLE_CLIENTS = {
  harbor: createClient('harbor', 'Harbor Café', '4 Quay Street\nBristol BS1 4DB', {
    taxId: 'GB 731 5520 46',
    defaultTermsDays: 14,
  }),
  okafor: createClient('okafor', 'Maya Okafor', '27 Elmgrove Road\nBath BA2 3LN', {
    email: 'maya@okafor.example',
  }),
  northgate: createClient(
    'northgate',
    'Northgate Lettings Ltd',
    '110 Whiteladies Road\nBristol BS8 2RP',
  ),
  brennan: createClient(
    'brennan',
    'St Brennan’s Primary School',
    'Church Lane\nClevedon BS21 6QE',
    { defaultTermsDays: 45 },
  ),
  lindner: createClient('lindner', 'Lindner Innenausbau GmbH', 'Gärtnerstraße 18\n20253 Hamburg', {
    taxId: 'DE811234567',
    language: 'de',
  }),
  tidewater: createClient(
    'tidewater',
    'Tidewater Yachts',
    '88 Commercial Street\nPortland, ME 04101',
  ),
};

function createItem(id: string, name: string, unitPrice: string, details?: Partial<Item>): Item {
  return {
    id,
    name,
    unitPrice,
    description: null,
    unit: null,
    priceIncludesTax: false,
    taxRate: '20',
    currency: 'GBP',
    ...details,
  };
}

export const SAMPLE_ITEMS = {
  labour: createItem('labour', 'Joinery labour', '48', { unit: 'hour' }),
  shelving: createItem('shelving', 'Oak shelving', '86.5', {
    unit: 'm',
    description: 'Solid oak, 30 mm, oiled',
  }),
  sash: createItem('sash', 'Sash window repair', '320', {
    description: 'New cords, beads and seals',
  }),
  travel: createItem('travel', 'Travel', '0.725', { unit: 'mile' }),
  panel: createItem('panel', 'Carved door panel', '410', { currency: 'EUR', taxRate: '0' }),
  hatch: createItem('hatch', 'Teak hatch', '1150', { currency: 'USD', taxRate: '0' }),
};

export interface SampleDocument {
  kind: DocumentKind;
  ageInDays: number;
  client: keyof typeof SAMPLE_CLIENTS;
  lines: [item: keyof typeof SAMPLE_ITEMS, quantity: string][];
  paidPercent?: string;
  deposit?: Deposit;
  isConverted?: boolean;
}

// prettier-ignore
export const SAMPLE_DOCUMENTS: SampleDocument[] = [
  { kind: 'invoice', ageInDays: 290, client: 'northgate', lines: [['sash', '4']], paidPercent: '100' },
  { kind: 'invoice', ageInDays: 245, client: 'brennan', lines: [['shelving', '22'], ['labour', '16']], paidPercent: '100' },
  { kind: 'invoice', ageInDays: 200, client: 'okafor', lines: [['labour', '21']], paidPercent: '100' },
  { kind: 'invoice', ageInDays: 160, client: 'harbor', lines: [['shelving', '9'], ['labour', '8']], paidPercent: '100' },
  { kind: 'invoice', ageInDays: 128, client: 'northgate', lines: [['sash', '1'], ['travel', '14']] },
  { kind: 'invoice', ageInDays: 96, client: 'tidewater', lines: [['hatch', '2']], paidPercent: '100' },
  { kind: 'invoice', ageInDays: 71, client: 'okafor', lines: [['sash', '3'], ['travel', '26']], paidPercent: '50' },
  { kind: 'estimate', ageInDays: 48, client: 'northgate', lines: [['sash', '12']] },
  { kind: 'invoice', ageInDays: 33, client: 'lindner', lines: [['panel', '4']] },
  { kind: 'invoice', ageInDays: 24, client: 'harbor', lines: [['shelving', '3.5'], ['labour', '6']] },
  { kind: 'invoice', ageInDays: 17, client: 'brennan', lines: [['labour', '38'], ['shelving', '12']], paidPercent: '40' },
  { kind: 'invoice', ageInDays: 6, client: 'tidewater', lines: [['hatch', '1']] },
  { kind: 'invoice', ageInDays: 4, client: 'northgate', lines: [['labour', '3'], ['travel', '9']], paidPercent: '100' },
  { kind: 'estimate', ageInDays: 12, client: 'okafor', lines: [['shelving', '8'], ['labour', '10']], deposit: { type: 'percent', rate: '30' }, isConverted: true },
  { kind: 'estimate', ageInDays: 2, client: 'harbor', lines: [['shelving', '14'], ['labour', '24'], ['travel', '12']], deposit: { type: 'fixed', amount: 50000 } },
];
