import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { read, utils } from 'xlsx';
import { anAccount, anEntry, ME, nextId, someBooks } from '../../test/builders.ts';
import { findEntries } from '../ledger/index.ts';
import { ROW_SCHEMAS } from '../rows/index.ts';
import { WRITERS } from './index.ts';

const theirKeys = new Proxy({}, { get: (_, key) => key });
const words = {
  columns: theirKeys,
  kinds: theirKeys,
  summary: theirKeys,
  entriesSheet: 'entries',
  noCategory: 'none',
  privateAccount: 'private',
};

const bank = anAccount({ name: 'Bank' });
const yen = anAccount({ name: 'Yen', currency: 'JPY', openingBalance: '0' });
const dinars = anAccount({ name: '=Dinars', currency: 'KWD', openingBalance: '0.000' });
const aCategory = (name, ownerId) => ({
  id: nextId(),
  name,
  ownerId,
  kind: 'expense',
  icon: 'paw',
  builtInId: null,
});
const [pets, theirs, theirsUnused] = [
  aCategory('Pets', ME),
  aCategory('Boat', nextId()),
  aCategory('Golf', nextId()),
];
const plan = { id: nextId(), accountId: bank.id, count: 3 };

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const ENTRIES = [
  anEntry(bank, '7.00', { date: '2027-02-28' }),
  anEntry(bank, '1234.50', { date: '2027-03-01', note: 'Şişli; кафе', categoryId: pets.id }),
  anEntry(bank, '34.50', { type: 'income', refund: true, categoryId: pets.id }),
  anEntry(yen, '1500', { categoryId: theirs.id }),
  anEntry(dinars, '1.234'),
  anEntry(bank, '60.00', { type: 'transfer', toAccountId: yen.id, toAmount: '10000' }),
  anEntry(bank, '2000.00', { type: 'income' }),
  anEntry(bank, '200.00', { date: '2027-03-31', instalmentPlanId: plan.id, instalmentIndex: 2 }),
  anEntry(bank, '9.00', { date: '2027-04-01' }),
];

function fileOf(format, { locale = 'en', transaction = ENTRIES, ...chosen } = {}) {
  const [account, category] = [
    [bank, yen, dinars],
    [pets, theirs, theirsUnused],
  ];
  const books = someBooks({
    account,
    category,
    transaction,
    instalmentPlan: [plan],
    note: [{ id: 'n', text: 'Hi' }],
  });
  const scope = { accountIds: account.map(({ id }) => id), ...MARCH, ...chosen };
  const pieces = WRITERS[format].pieces({
    books,
    scope,
    entries: findEntries(books.ledger, scope).reverse(),
    valuation: {
      currency: 'EUR',
      rates: { base: 'USD', rates: { EUR: 0.9, JPY: 150 }, fetchedAt: '2027-03-10T08:00:00Z' },
    },
    locale,
    words,
    names: new Map([...account, ...category].map(({ id, name }) => [id, name])),
    exportedAt: '2027-04-02T10:00:00.000Z',
  });
  return Buffer.concat(Array.from(pieces, ({ bytes }) => bytes));
}

const withNotes = (notes) => ({ transaction: notes.map((note) => anEntry(bank, '1.00', { note })) });
const anyNotes = fc.array(
  fc
    .string({ unit: fc.constantFrom(...'aя😀 ,;"\'<&>\n\t\v', '_x0041_', '$&'), minLength: 1 })
    .map((text) => `n${text}`),
  { maxLength: 250, size: 'max' },
);

describe('CSV', () => {
  const linesOf = (options) => fileOf('csv', options).toString().split('\r\n').slice(1, -1);
  const rowsOf = (options) =>
    Papa.parse(fileOf('csv', options).toString(), { header: true, skipEmptyLines: true }).data;

  it('holds the range’s entries, oldest first, with signed and exact amounts', () => {
    expect([...fileOf('csv').subarray(0, 4)]).toEqual([0xef, 0xbb, 0xbf, 'd'.charCodeAt(0)]);
    expect(linesOf()).toEqual([
      '2027-03-01,expense,-1234.50,EUR,Pets,Bank,"Şişli; кафе",,,,,,',
      '2027-03-10,refund,34.50,EUR,Pets,Bank,,,,,,,',
      '2027-03-10,expense,-1500,JPY,Boat,Yen,,,,,,,',
      "2027-03-10,expense,-1.234,KWD,,'=Dinars,,,,,,,",
      '2027-03-10,transfer,-60.00,EUR,,Bank,,,,Yen,10000,JPY,',
      '2027-03-10,income,2000.00,EUR,,Bank,,,,,,,',
      '2027-03-31,expense,-200.00,EUR,,Bank,,2,3,,,,',
    ]);
  });

  it.each([
    ...['de', 'fr', 'tr', 'ru'].map((locale) => [locale, ';-1234,50;']),
    ['de-CH', ';-1234.50;'],
    ['en-GB', ',-1234.50,'],
  ])('writes numbers as a spreadsheet in %s reads them', (locale, amount) => {
    expect(linesOf({ locale })[0]).toContain(amount);
  });

  it('tells a transfer from the side that is exported, and gives nothing of a private side', () => {
    const fromPrivate = anEntry({ id: null }, '500', {
      type: 'transfer',
      toAccountId: yen.id,
      toAmount: '500',
    });
    expect(linesOf({ accountIds: [yen.id], transaction: [...ENTRIES, fromPrivate] }).slice(1)).toEqual([
      '2027-03-10,transfer,10000,JPY,,Yen,,,,Bank,-60.00,EUR,',
      '2027-03-10,transfer,500,JPY,,Yen,,,,private,,,',
    ]);
  });

  it('keeps a note that looks like a formula as text', () => {
    const notes = ['=1+1', '+49 30', '-5', '@SUM(A1)', '=1\n+2'];
    expect(rowsOf(withNotes(notes)).map(({ note }) => note)).toEqual(notes.map((note) => `'${note}`));
  });

  it('gives back any other note unchanged', () => {
    fc.assert(
      fc.property(anyNotes, fc.constantFrom('en', 'de'), (notes, locale) => {
        expect(rowsOf({ ...withNotes(notes), locale }).map(({ note }) => note)).toEqual(notes);
      }),
      { numRuns: 20 },
    );
  });
});

describe('XLSX', () => {
  const sheetsOf = (options) => read(fileOf('xlsx', options), { cellStyles: true }).Sheets;
  const tableOf = (sheet) => utils.sheet_to_json(sheet, { header: 1, blankrows: false });

  it('sums up by month, category and account, leaving out a currency without a rate', () => {
    const total = ['total', 2000, 1409, 591];
    expect(tableOf(sheetsOf().sheet).slice(3)).toEqual([
      ['unrated', 'KWD'],
      ['month', 'income', 'spending', 'net'],
      ['March 2027', 2000, 1409, 591],
      total,
      ['category', 'income', 'spending', 'net'],
      ['none', 2000, 200, 1800],
      ['Pets', 0, 1200, -1200],
      ['Boat', 0, 9, -9],
      total,
      ['account', 'income', 'spending', 'net', 'income', 'spending'],
      ['Bank', 2000, 1400, 600],
      ['Yen', 0, 9, -9, 0, 1500],
      ['=Dinars', undefined, undefined, undefined, 0, 1.234],
      total,
    ]);
  });

  it('counts only the chosen days and accounts of a month', () => {
    const table = tableOf(sheetsOf({ from: '2027-03-11', to: undefined, accountIds: [bank.id] }).sheet);
    expect(table.slice(3, 6)).toEqual([
      ['March 2027', 0, 200, -200],
      ['April 2027', 0, 9, -9],
      ['total', 0, 209, -209],
    ]);
  });

  it('lists entries with true dates and numbers, widths and a filter', () => {
    const { entries } = sheetsOf();
    expect(entries).toMatchObject({
      '!ref': 'A1:M8',
      '!autofilter': { ref: 'A1:M8' },
      A2: { t: 'n', w: '3/1/27' },
      C2: { t: 'n', v: -1234.5, w: '-1,234.50' },
      C4: { w: '-1,500' },
      C5: { w: '-1.234' },
      F5: { t: 's', v: '=Dinars' },
    });
    expect(entries['!cols']).toHaveLength(13);
  });

  it('has bold, frozen headings over an absolute filter range', () => {
    const files = unzipSync(fileOf('xlsx'));
    const sheet = strFromU8(files['xl/worksheets/sheet2.xml']);
    const [fonts, styles] = strFromU8(files['xl/styles.xml']).split('<cellXfs');
    expect(strFromU8(files['xl/workbook.xml'])).toContain('!$A$1:$M$8<');
    expect(sheet).toContain('state="frozen"');
    expect(fonts.split('<font>')[2]).toContain('<b/>');
    expect(styles.match(/<xf [^>]*>/g)[/r="A1" s="(\d+)"/.exec(sheet)[1]]).toContain('fontId="1"');
  });

  it('is a valid workbook without any entries', () => {
    expect(tableOf(sheetsOf({ transaction: [] }).entries)).toHaveLength(1);
  });

  it('gives back any note unchanged', () => {
    fc.assert(
      fc.property(anyNotes, (notes) => {
        expect(utils.sheet_to_json(sheetsOf(withNotes(notes)).entries).map(({ note }) => note)).toEqual(
          notes,
        );
      }),
      { numRuns: 10 },
    );
  });
});

describe('JSON', () => {
  const dataOf = (options) => JSON.parse(fileOf('json', options));

  it('holds the chosen accounts and dates as valid rows with exact amounts', () => {
    const data = dataOf({ accountIds: [yen.id, dinars.id] });
    expect(data).toMatchObject({
      format: 'cardfold',
      version: 1,
      ...MARCH,
      instalmentPlans: [],
      notes: [{ text: 'Hi' }],
    });
    expect(data.accounts).toEqual([yen, dinars]);
    expect(data.transactions.map((row) => ROW_SCHEMAS.transaction.parse(row))).toEqual(ENTRIES.slice(3, 6));
  });

  it('holds a plan or another member’s category only if an exported entry uses it', () => {
    const { categories, instalmentPlans } = dataOf();
    expect(categories.filter(({ builtIn }) => !builtIn).map(({ name }) => name)).toEqual(['Pets', 'Boat']);
    expect(instalmentPlans).toEqual([plan]);
  });

  it.each([0, 100, 201])('is whole with %i entries', (count) => {
    expect(dataOf(withNotes(Array(count).fill('"'))).transactions).toHaveLength(count);
  });
});
