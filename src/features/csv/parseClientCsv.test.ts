import { parseClientCsv } from './parseClientCsv';

function parseNames(text: string): string[] {
  return parseClientCsv(text).clients.map(({ name }) => name);
}

function parseMessages(text: string): string[] {
  return parseClientCsv(text).errors.map(({ message }) => message);
}

describe('file layout', () => {
  it.each([
    ['commas', 'Name,Tax ID\n"Alder, Finch",GB42\nZoë,'],
    ['semicolons', 'Name;Tax ID\nAlder, Finch;GB42\nZoë;'],
    ['tabs', 'Name\tTax ID\nAlder, Finch\tGB42\nZoë\t'],
    ['pipes', 'Name|Tax ID\nAlder, Finch|GB42\nZoë|'],
    ['a sep= line', 'sep=;\nName;Tax ID\nAlder, Finch;GB42\nZoë;'],
    ['a sep= line with an unusual delimiter', '\uFEFFsep=~\nName~Tax ID\nAlder, Finch~GB42\nZoë~'],
    ['a byte order mark', '\uFEFF"Name";"Tax ID"\nAlder, Finch;GB42\nZoë;'],
    ['CRLF line ends', 'Name;Tax ID\r\nAlder, Finch;GB42\r\nZoë;\r\n'],
    ['CR line ends', 'Name;Tax ID\rAlder, Finch;GB42\rZoë;\r'],
    ['mixed line ends', 'Name;Tax ID\r\nAlder, Finch;GB42\nZoë;\r'],
    ['headers in another case and spacing', ' CLIENT_NAME* ;taxId\nAlder, Finch;GB42\nZoë;'],
    ['title rows', 'Clients, March, 2027\nCustomer\n\nName;Tax ID\nAlder, Finch;GB42\nZoë;'],
    ['empty rows', '\nName;Tax ID\n\nAlder, Finch;GB42\n ; \nZoë;\n;\n'],
    ['extra columns', 'No;Tax ID;Balance;Name;\n1;GB42;-5;Alder, Finch;\n2;;0;Zoë;note'],
    ['short rows and trailing delimiters', 'Name;Tax ID\nAlder, Finch;GB42;;\nZoë'],
    ['spaces around values', 'Name; Tax ID\n Alder, Finch ; "GB42"\nZoë ; '],
    ['a repeated header', 'Name;Tax ID\nAlder, Finch;GB42\nName;Tax ID\nZoë;'],
  ])('reads a file with %s', (_layout, text) => {
    const unsetFields = { email: null, address: null, defaultTermsDays: null, language: null };

    expect(parseClientCsv(text)).toEqual({
      clients: [
        { ...unsetFields, name: 'Alder, Finch', taxId: 'GB42' },
        { ...unsetFields, name: 'Zoë', taxId: null },
      ],
      errors: [],
    });
  });

  it('keeps the commas in a file of one column', () => {
    expect(parseNames('Name\nAlder, Finch\n"Kiln, Inc"')).toEqual(['Alder, Finch', 'Kiln, Inc']);
  });

  it('returns nothing for a header without rows', () => {
    expect(parseClientCsv('Name,Email\n')).toEqual({ clients: [], errors: [] });
  });

  it('reads 20,000 rows, not counting empty ones', () => {
    expect(parseNames(`Name\n${'Alder\n\n'.repeat(20_000)}`)).toHaveLength(20_000);
  });
});

describe('file errors', () => {
  it.each([
    ['is empty', '\uFEFF\n', 'This file is empty. Choose another file.'],
    [
      'has no name column',
      'Email,City\npay@alder.example,Salem',
      'This file has no Name column. Give that column the heading “Name”, save the file as “CSV UTF-8” and try again.',
    ],
    [
      'has too many rows',
      `Name\n${'Alder\n'.repeat(20_001)}`,
      'This file has more than 20,000 rows. Split it into smaller files and import each one.',
    ],
  ])('says what to do with a file that %s', (_cause, text, message) => {
    expect(parseClientCsv(text)).toEqual({
      clients: [],
      errors: [{ kind: 'file', rowNumber: null, message }],
    });
  });

  it.each([
    ['the end of the file', 'Name,City\nAlder,Salem\n"Kiln,Leeds\nMarlow,York'],
    ['a later quoted cell', 'Name,City\nAlder,Salem\n"Kiln,Leeds\n"Marlow",York'],
  ])('rejects a file whose unclosed quote runs to %s', (_position, text) => {
    expect(parseClientCsv(text)).toEqual({
      clients: [],
      errors: [
        {
          kind: 'file',
          rowNumber: 3,
          message:
            'Row 3 has a cell that starts with a quotation mark (") but does not end with one. Close or remove the quotation mark and try again.',
        },
      ],
    });
  });
});

describe('columns', () => {
  it.each([
    [
      'Invoice Ninja',
      'Name,Email,Billing Street,Billing Apt/Suite,Billing City,Billing State/Province,Billing Postal Code,Billing Country',
    ],
    [
      'Wave',
      'customer_name,email,address_line_1,address_line_2,city,province/state,postal_code/zip_code,country',
    ],
    [
      'Zoho',
      'Display Name,EmailID,Billing Address,Billing Street2,Billing City,Billing State,Billing Code,Billing Country',
    ],
    ['FreshBooks', 'Organization,Email,Street,Street 2,City,Province/State,Postal Code,Country'],
    ['a spreadsheet', 'Client,E-mail,Address,Address 2,Town,County,Postcode,Country'],
  ])('reads the headers of %s', (_product, header) => {
    const text = `${header}\nAlder,pay@alder.example,7 Mill Lane,Unit 2,Salem,MA,01970,USA`;

    expect(parseClientCsv(text).clients).toMatchObject([
      {
        name: 'Alder',
        email: 'pay@alder.example',
        address: '7 Mill Lane\nUnit 2\nSalem, MA 01970\nUSA',
      },
    ]);
  });

  it("uses the person's name where the organization is empty", () => {
    const text = 'First Name,Last Name,Organization\nIda,Finch,Alder\nTom,Marlow,\n,Okafor,';

    expect(parseNames(text)).toEqual(['Alder', 'Tom Marlow', 'Okafor']);
  });

  it('puts a name on one line', () => {
    expect(parseNames('Name\n"Alder\r\nJoinery"')).toEqual(['Alder Joinery']);
  });

  it('puts the postal code before the city where the country does', () => {
    const text = 'Country,City,ZIP,Street,Name\nÖsterreich,Graz,8010,Hofweg 2,Zoë';

    expect(parseClientCsv(text).clients[0].address).toBe('Hofweg 2\n8010 Graz\nÖsterreich');
  });

  it('unwraps a formula that guards leading zeros', () => {
    expect(parseClientCsv('Name,VAT Number\nAlder,="0042"').clients[0].taxId).toBe('0042');
  });

  it.each([
    ['0', 0],
    ['3650', 3650],
    ['30.0', 30],
    ['Net 30', 30],
    ['NET15', 15],
    ['14 days', 14],
    ['Due on receipt', 0],
    ['', null],
  ])('reads the terms "%s" as %s days', (terms, expectedDays) => {
    expect(parseClientCsv(`Name,Terms\nAlder,${terms}`).clients[0].defaultTermsDays).toBe(
      expectedDays,
    );
  });

  it.each(['German', 'DE', 'de-AT'])('reads the language "%s"', (language) => {
    expect(parseClientCsv(`Name,Language\nAlder,${language}`).clients[0].language).toBe('de');
  });
});

describe('row errors', () => {
  it('keeps the rows around a bad one', () => {
    expect(parseNames('Name,Email\nAlder,\nKiln,none\nMarlow,')).toEqual(['Alder', 'Marlow']);
  });

  it('numbers rows as a spreadsheet does', () => {
    const text =
      'sep=,\nMy clients\n\nCustomer,Address\nAlder,"7 Mill Lane\nSalem"\n\n,9 Kiln Road';

    expect(parseClientCsv(text).errors).toEqual([
      { kind: 'row', rowNumber: 6, message: 'In row 6, Customer is empty.' },
    ]);
  });

  it.each([
    ['E-mail', 'pay@alder', 'In row 2, E-mail “pay@alder” is not an email address.'],
    ['Terms', '3651', 'In row 2, Terms “3651” is not a number of days from 0 to 3,650.'],
    ['Terms', '-2', 'In row 2, Terms “-2” is not a number of days from 0 to 3,650.'],
    ['Terms', '30 EOM', 'In row 2, Terms “30 EOM” is not a number of days from 0 to 3,650.'],
    [
      'Language',
      'Welsh',
      'In row 2, Language “Welsh” is not one of English, German, French, Spanish, Portuguese, Italian, Dutch.',
    ],
    [
      'ABN',
      '5.18248E+10',
      'In row 2, ABN “5.18248E+10” was shortened by a spreadsheet. Format the column as text and enter the full number.',
    ],
  ])('rejects %s "%s"', (header, value, expectedMessage) => {
    expect(parseMessages(`Name,${header}\nAlder,${value}`)).toEqual([expectedMessage]);
  });

  it.each([
    ['Name', 200],
    ['Email', 200],
    ['Address', 500],
    ['Tax ID', 60],
  ])('limits %s to %d characters', (header, limit) => {
    const longestValue = '@alder.example'.padStart(limit, 'a');
    const text = `Company,${header}\nAlder,${longestValue}\nKiln,a${longestValue}`;

    expect(parseMessages(text)).toEqual([
      expect.stringMatching(`^In row 3, ${header} “.{60}…” is longer than ${limit} characters`),
    ]);
  });

  it('rejects a row that an unquoted delimiter shifted', () => {
    expect(parseMessages('Name,City\nAlder, Finch,Salem')).toEqual([
      'In row 2, the text “Salem” comes after the last column. Put quotation marks around any value that contains a comma or semicolon.',
    ]);
  });

  it('rejects a total row', () => {
    expect(parseMessages('Name,Balance\nAlder,20\nKiln,30\nTOTAL,50')).toEqual([
      'In row 4, “TOTAL” looks like a sum of other rows.',
    ]);
  });

  it('accepts a client named Total', () => {
    expect(parseNames('Name,City,Balance\nTotal,Paris,50')).toEqual(['Total']);
  });
});
