import { parseItemCsv } from './parseItemCsv';

type Options = Partial<Parameters<typeof parseItemCsv>[1]>;

function parseFile(text: string, options: Options = {}): ReturnType<typeof parseItemCsv> {
  return parseItemCsv(text, { currency: 'USD', taxRate: '5', ...options });
}

function createPriceList(prices: string[]): string {
  return ['Name;Price', ...prices.map((price) => `Shelf;${price}`)].join('\n');
}

function parsePrices(prices: string[], options?: Options): string[] {
  return parseFile(createPriceList(prices), options).items.map(({ unitPrice }) => unitPrice);
}

function parseMessages(text: string): string[] {
  return parseFile(text).errors.map(({ message }) => message);
}

describe('columns', () => {
  it("prefers the file's values to the options", () => {
    const text =
      'Item,Description,Rate,Unit,Tax rate (%),Currency,Price includes tax\nShelf,"Oak, oiled",85.50,each,20,gbp,TRUE';

    expect(parseFile(text)).toEqual({
      items: [
        {
          name: 'Shelf',
          description: 'Oak, oiled',
          unitPrice: '85.5',
          priceIncludesTax: true,
          unit: 'each',
          taxRate: '20',
          currency: 'GBP',
        },
      ],
      errors: [],
    });
  });

  it.each([
    ['columns', 'Name,Price\nShelf,85'],
    ['values', 'Name,Price,Tax rate,Currency,Price includes tax\nShelf,85,,,'],
  ])('takes missing %s from the options', (_missingPart, text) => {
    expect(parseFile(text, { priceIncludesTax: true }).items).toMatchObject([
      { currency: 'USD', taxRate: '5', priceIncludesTax: true },
    ]);
  });

  it.each([
    ['Invoice Ninja', 'Product,Notes,Cost'],
    ['QuickBooks', 'Product/Service Name,Sales Description,Sales Price / Rate'],
    ['a spreadsheet', 'ITEM,description,Unit Price ($)'],
  ])('reads the headers of %s', (_product, header) => {
    expect(parseFile(`${header}\nShelf,Oak,85`).items).toMatchObject([
      { name: 'Shelf', description: 'Oak', unitPrice: '85' },
    ]);
  });

  it('ignores a cost column beside a price column', () => {
    expect(parseFile('Name,Cost,Price\nShelf,40,85').items[0].unitPrice).toBe('85');
  });

  it.each([
    ['Price', undefined, false],
    ['Price (incl. VAT)', false, true],
    ['Net price', true, false],
  ])(
    'reads "%s" with a priceIncludesTax option of %s as %s',
    (header, priceIncludesTax, expected) => {
      const { items } = parseFile(`Name,${header}\nShelf,85`, { priceIncludesTax });

      expect(items[0].priceIncludesTax).toBe(expected);
    },
  );

  it.each([
    ['Name', 'Description,Price\nOak,85'],
    ['Price', 'Name,Preis\nShelf,85'],
  ])('rejects a file with no %s column', (header, text) => {
    expect(parseFile(text)).toMatchObject({
      items: [],
      errors: [{ kind: 'file', message: expect.stringContaining(`has no ${header} column`) }],
    });
  });
});

describe('prices', () => {
  it.each([
    ['0', '0'],
    ['4810,75', '4810.75'],
    ['4.810,75', '4810.75'],
    ['4,810.75', '4810.75'],
    ['4\u202F810,75', '4810.75'],
    ["4'810.75", '4810.75'],
    ['4,81,075.50', '481075.5'],
    ['.5', '0.5'],
    ['0,725', '0.725'],
    ['4.810,-', '4810'],
    ['1.25E+03', '1250'],
  ])('reads %s as %s', (price, expectedPrice) => {
    expect(parsePrices([price])).toEqual([expectedPrice]);
  });

  it.each([
    ['4.349999999999999', '4.35'],
    ['0,30000000000000004', '0.3'],
    ['1.0000005', '1.000001'],
    ['5.55e-17', '0'],
  ])('rounds %s to %s', (price, expectedPrice) => {
    expect(parsePrices([price])).toEqual([expectedPrice]);
  });

  it.each([
    ['$500.00', 'USD'],
    ['$ 500', 'MXN'],
    ['US$500', 'USD'],
    ['500,00\u00A0€', 'EUR'],
    ['eur 500', 'EUR'],
    ['R$ 500,00', 'BRL'],
    ['Rs.500', 'INR'],
    ['Fr. 500.–', 'CHF'],
    ['500 zł', 'PLN'],
    ['￥500', 'JPY'],
  ])('reads %s in %s', (price, currency) => {
    expect(parsePrices([price], { currency })).toEqual(['500']);
  });

  it("accepts the symbol of the row's own currency", () => {
    expect(parseFile('Name,Price,Currency\nShelf,€85,EUR').items).toMatchObject([
      { unitPrice: '85', currency: 'EUR' },
    ]);
  });

  it.each([
    ['Price', '€85'],
    ['Price', '85 CAD'],
    ['Price', 'A$85'],
    ['Price (EUR)', '85'],
  ])('rejects %s "%s" as another currency', (header, price) => {
    expect(parseMessages(`Name,${header}\nShelf,${price}`)).toEqual([
      `In row 2, ${header} “${price}” is not in USD. Put the code of its currency in a column headed “Currency”.`,
    ]);
  });

  it.each(['-85', '−85', '$-85.00', '-$85', '($85.00)', '85-'])(
    'rejects %s as negative',
    (price) => {
      expect(parseMessages(createPriceList([price]))).toEqual([
        `In row 2, Price “${price}” is negative. A price must be 0 or more.`,
      ]);
    },
  );

  it.each(['on request', 'from 85', '85k', '85%', '80-90', '80,-90', '1,2,3', '$', '#REF!'])(
    'rejects "%s" as not a number',
    (price) => {
      expect(parseMessages(createPriceList([price]))).toEqual([
        `In row 2, Price “${price}” is not a number.`,
      ]);
    },
  );

  it.each(['999999999999.99', '123456789.123456'])('accepts %s, which is at a limit', (price) => {
    expect(parsePrices([price])).toEqual([price]);
  });
});

describe('ambiguous prices', () => {
  it.each([
    ['2.750', '9,50', '2750'],
    ['2.750', '9.50', '2.75'],
    ['2,750', '$9.50', '2750'],
    ['2,750', '0,125', '2.75'],
    ['2.750', '1.000.000', '2750'],
  ])('reads %s beside %s as %s', (price, otherPrice, expectedPrice) => {
    expect(parsePrices([price, otherPrice])[0]).toBe(expectedPrice);
  });

  it('asks where no price decides', () => {
    expect(parseFile(createPriceList(['85', '$ 2.750', '3.100']))).toEqual({
      items: [],
      errors: [
        {
          kind: 'ambiguousNumber',
          rowNumber: 3,
          message: 'In row 3, Price “$ 2.750” could mean 2750 or 2.75.',
          sampleText: '2.750',
        },
      ],
    });
  });

  it('asks where the other prices disagree', () => {
    expect(parseFile(createPriceList(['9.50', '9,50', '2,750'])).errors).toMatchObject([
      { kind: 'ambiguousNumber', sampleText: '2,750' },
    ]);
  });

  it('reads both separators in one column where no price is ambiguous', () => {
    expect(parsePrices(['9.50', '8,25'])).toEqual(['9.5', '8.25']);
  });

  it.each([
    ['.', '2.75'],
    [',', '2750'],
  ] as const)('reads 2.750 with the answer "%s" as %s', (decimalSeparator, expectedPrice) => {
    expect(parsePrices(['2.750'], { decimalSeparator })).toEqual([expectedPrice]);
  });

  it('ignores the answer where the prices decide', () => {
    expect(parsePrices(['2.750', '9,50'], { decimalSeparator: '.' })).toEqual(['2750', '9.5']);
  });
});

describe('tax rates', () => {
  it.each([
    ['Tax rate', '0', '0'],
    ['Tax rate', '100', '100'],
    ['Tax rate', '21 %', '21'],
    ['Tax rate', '9.975', '9.975'],
    ['Tax rate', '9,975', '9.975'],
    ['VAT', '20%', '20'],
    ['VAT %', '20', '20'],
  ])('reads %s "%s" as %s', (header, rate, expectedRate) => {
    expect(parseFile(`Name;Price;${header}\nShelf;85;${rate}`).items[0].taxRate).toBe(expectedRate);
  });

  it('ignores a tax column beside a tax rate column', () => {
    expect(parseFile('Name,Price,Tax,Tax rate\nShelf,85,17,20\nStool,40,2,').items).toMatchObject([
      { taxRate: '20' },
      { taxRate: '5' },
    ]);
  });
});

describe('row errors', () => {
  it.each([
    [',85', 'In row 2, Product is empty.'],
    ['Shelf,', 'In row 2, Cost is empty.'],
    [
      'Shelf,1000000000000',
      'In row 2, Cost “1000000000000” is more than the limit of 999999999999.99.',
    ],
    ['Shelf,1234567890.123456', 'In row 2, Cost “1234567890.123456” has more than 15 digits.'],
    ['Grand total,125', 'In row 2, “Grand total” looks like a sum of other rows.'],
  ])('rejects the row "%s"', (row, expectedMessage) => {
    expect(parseMessages(`Product,Cost\n${row}`)).toEqual([expectedMessage]);
  });

  it.each([
    ['Tax rate', '100.5', 'In row 2, Tax rate “100.5” is not a percentage from 0 to 100.'],
    ['Tax rate', '-5', 'In row 2, Tax rate “-5” is not a percentage from 0 to 100.'],
    [
      'VAT',
      '17',
      'In row 2, VAT “17” could be a rate or an amount. Change the heading to “Tax rate” or “Tax amount”.',
    ],
    ['Currency', 'Euro', 'In row 2, Currency “Euro” is not a currency code, such as USD or EUR.'],
    ['Price includes tax', 'maybe', 'In row 2, Price includes tax “maybe” is not Yes or No.'],
    [
      'Unit',
      'square metre of finished boards',
      'In row 2, Unit “square metre of finished boards” is longer than 30 characters.',
    ],
  ])('rejects %s "%s"', (header, value, expectedMessage) => {
    expect(parseMessages(`Name,Price,${header}\nShelf,85,${value}`)).toEqual([expectedMessage]);
  });

  it('limits the name to 200 characters', () => {
    const text = `Name,Price\n${'a'.repeat(200)},85\n${'a'.repeat(201)},85`;

    expect(parseMessages(text)).toEqual([
      expect.stringMatching(/^In row 3, Name .* 200 characters/),
    ]);
  });

  it('limits the name, a line break and the description to 2,000 characters', () => {
    const text = `Name,Price,Notes\nShelf,85,${'a'.repeat(1994)}\nShelf,85,${'a'.repeat(1995)}`;

    expect(parseMessages(text)).toEqual([
      expect.stringMatching(/^In row 3, Notes .* 2,000 characters/),
    ]);
  });
});
