import { buildDocument, buildLine, ESTIMATE_FIELDS } from '@test/pdf/documentBuilder';

const UK_PARTIES = {
  currency: 'GBP',
  business: {
    name: 'Alder Plumbing & Heating',
    address: '14 Canal Wharf\nLeeds LS11 5PS',
    email: 'accounts@alder.example',
    phone: '0113 496 0142',
    regionCode: 'GB',
    taxId: 'GB 123 4567 89',
    taxName: 'VAT',
    taxIdLabel: 'VAT no.',
    paymentInstructions:
      'Bank transfer to Alder Plumbing Ltd\nSort code 12-34-56, account 12345678',
  },
  client: {
    name: 'Harrow Lane Bakery',
    address: '82 Harrow Lane\nOtley LS21 3AD',
    email: 'maya@harrowlane.example',
    taxId: 'GB 987 6543 21',
  },
};

const BOILER_LINES = [
  buildLine({
    description: 'Annual boiler service\nIncludes flue gas analysis and a safety certificate',
    unitPrice: '120',
    taxRate: '20',
  }),
  buildLine({
    description: 'Thermostatic radiator valve',
    quantity: '6',
    unitPrice: '24.5',
    taxRate: '5',
  }),
  buildLine({ quantity: '3.5', unit: 'hours', unitPrice: '58', taxRate: '20' }),
];

const MATERIALS = [
  'Copper pipe, 15 mm',
  'Compression elbow',
  'Double panel radiator\n600 × 1000 mm, white, with wall brackets',
  'Isolation valve',
  'Magnetic system filter',
  'Drain, flush and refill the heating circuit, then add inhibitor and balance every radiator',
  'Pipe insulation',
];

export const SHORT_INVOICE = buildDocument({
  ...UK_PARTIES,
  number: 'INV-0042',
  clientReference: 'PO-7731',
  supplyDate: '2027-01-28',
  lines: BOILER_LINES,
  notes: 'Thank you for your business.\nAll work is guaranteed for 12 months.',
});

const UNPAID_LONG_INVOICE = buildDocument({
  ...UK_PARTIES,
  number: 'INV-0043',
  lines: Array.from({ length: 60 }, (_, index) =>
    buildLine({
      description: `Flat ${index + 1}: ${MATERIALS[index % MATERIALS.length]}`,
      quantity: String((index % 5) + 1),
      unitPrice: `${((index * 37) % 180) + 4}.5`,
      taxRate: index % 9 === 0 ? '5' : '20',
      discount: { type: 'percent', rate: index % 8 === 2 ? '10' : '0' },
    }),
  ),
  notes: 'Thank you for your business.',
});

export const LONG_INVOICE = { ...UNPAID_LONG_INVOICE, paid: UNPAID_LONG_INVOICE.total, balance: 0 };

export const ESTIMATE = buildDocument({
  ...ESTIMATE_FIELDS,
  currency: 'CAD',
  business: {
    name: 'North Shore Carpentry',
    address: '310 Lakeview Road\nThunder Bay ON P7B 2K4',
    email: 'sam@northshore.example',
    phone: '(807) 555-0142',
    regionCode: 'CA',
    taxName: 'HST',
    paymentInstructions: 'Send the deposit by e-Transfer to sam@northshore.example.',
  },
  client: { name: 'Priya and Tom Lindqvist', address: '27 Birch Court\nThunder Bay ON P7A 5N9' },
  lines: [
    { description: 'Remove the old deck', unitPrice: '650' },
    {
      description: 'Cedar decking\nWith hidden fasteners',
      quantity: '240',
      unit: 'sq ft',
      unitPrice: '14.75',
    },
    { description: 'Railing and steps', unitPrice: '1480' },
    { description: 'Labour', quantity: '36', unit: 'hours', unitPrice: '72' },
  ].map((line) => buildLine({ ...line, taxRate: '13' })),
  deposit: { type: 'percent', rate: '30' },
  notes: 'Work can start within three weeks of the deposit. Permit fees are not included.',
});

export const SEPA_INVOICE = buildDocument({
  number: 'RE-2027-0007',
  currency: 'EUR',
  language: 'de',
  pricesIncludeTax: true,
  business: {
    name: 'Müller Haustechnik',
    address: 'Gärtnerstraße 12\n50667 Köln',
    email: 'buero@mueller.example',
    phone: '0221 4710 142',
    regionCode: 'DE',
    taxId: 'DE123456789',
    paymentInstructions: 'Zahlbar ohne Abzug.',
    accountHolder: 'Jörg Müller',
    iban: 'DE89370400440532013000',
    bic: 'COBADEFFXXX',
  },
  client: { name: 'Café Morgenröte', address: 'Lindengasse 48\n50823 Köln' },
  supplyDate: '2027-01-28',
  lines: [
    buildLine({ description: 'Wartung der Gastherme', unitPrice: '120', taxRate: '19' }),
    buildLine({ description: 'Anfahrt und Kleinmaterial', unitPrice: '50', taxRate: '19' }),
  ],
  paid: 7000,
  notes: 'Vielen Dank für Ihren Auftrag.',
});
