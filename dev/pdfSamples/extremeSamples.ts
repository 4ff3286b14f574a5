import { LIMITS } from '@/domain/limits';
import { buildDocument, buildLine } from '@test/pdf/documentBuilder';

const SENTENCE = 'Supply and install the equipment, then test and commission the whole system. ';

/** Repeats `text` up to `length` characters, the last of which are `ending`. */
function repeatText(text: string, length: number, ending = ''): string {
  return ending.padStart(length, text);
}

export const SCRIPTS_INVOICE = buildDocument({
  currency: 'INR',
  pricesIncludeTax: true,
  business: {
    name: 'शर्मा हस्तशिल्प',
    address: '२४ जौहरी बाज़ार\nजयपुर, राजस्थान 302003',
    email: 'orders@sharma.example',
    regionCode: 'IN',
    taxId: '08ABCDE1234F1Z5',
    taxName: 'GST',
    taxIdLabel: 'GSTIN',
    usesTaxInvoiceTitle: true,
    upiId: 'sharma.crafts@examplebank',
  },
  client: {
    name: 'متجر النور',
    address: 'شارع الشيخ زايد، مبنى 12\nدبي، الإمارات العربية المتحدة',
  },
  lines: [
    'हाथ से बुना हुआ ऊनी कालीन\nप्राकृतिक रंगों से रंगा हुआ, पारंपरिक डिज़ाइन',
    'مصباح نحاسي مزخرف\nمصنوع يدويًا من النحاس الأصفر مع زجاج ملون، ويشمل السعر التغليف والشحن إلى المتجر',
    '手工蓝陶花瓶\n每件均由工匠手工绘制，图案与颜色略有不同，价格包含礼盒包装以及运输保险费用。',
    '木版染めのテーブルクロス',
    '수공예 가죽 가방',
  ].map((description, index) =>
    buildLine({ description, quantity: String(index + 1), unitPrice: '11800', taxRate: '18' }),
  ),
  notes: 'شكرًا لتعاملكم معنا.\n感谢您的惠顾。\nआपके व्यापार के लिए धन्यवाद।',
});

const LONGEST_PARTY = {
  name: repeatText('Wolverhampton Mechanical Works ', LIMITS.nameLength, ' EndName'),
  address: repeatText('Warehouse 12, Commonwealth Way\n', LIMITS.addressLength, ' EndAddress'),
  email: repeatText('accounts.payable.', LIMITS.emailLength, '@works.example'),
  taxId: repeatText('GB1234567890', LIMITS.identifierLength),
};

export const LIMITS_INVOICE = buildDocument({
  number: repeatText('INV/WM/2027/', LIMITS.documentNumberLength),
  currency: 'CAD',
  business: {
    ...LONGEST_PARTY,
    regionCode: 'CA',
    phone: repeatText('+1 807 555 0142 ', LIMITS.identifierLength),
    taxName: repeatText('Harmonized Sales Tax ', LIMITS.labelLength),
    taxIdLabel: repeatText('Registration number ', LIMITS.labelLength),
    paymentInstructions: repeatText(SENTENCE, LIMITS.instructionsLength, ' EndInstructions'),
    paymentLink: 'https://pay.example/'.padEnd(LIMITS.sentenceLength, 'Wm4-checkout/'),
  },
  client: LONGEST_PARTY,
  clientReference: repeatText('PO-2027-WM', LIMITS.identifierLength),
  supplyDate: '2027-01-28',
  lines: [
    buildLine({
      description: repeatText(SENTENCE, LIMITS.descriptionLength, ' EndParagraph'),
      unitPrice: '899999999999.999',
      taxRate: '9.975001',
      discount: { type: 'fixed', amount: 9_999_999_999_999 },
    }),
    buildLine({
      description: repeatText('Inspect one valve\n', LIMITS.descriptionLength, ' EndList'),
      quantity: '999999999.999999',
      unit: repeatText('square metres ', LIMITS.labelLength),
      unitPrice: '99.999999',
      taxRate: '20',
    }),
    buildLine({ description: repeatText('W', LIMITS.descriptionLength, ' EndWord') }),
  ],
  paid: 12_345_678_901_234,
  notes: repeatText(`${SENTENCE.repeat(6)}\n`, LIMITS.notesLength, ' EndNotes'),
});
