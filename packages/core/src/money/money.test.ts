import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  convert,
  decimalOf,
  editableAmount,
  formatMoney,
  MAX_MINOR,
  minorOf,
  nameOfCurrency,
  parseAmount,
} from './index.ts';

const LOCALES = ['en', 'en-IN', 'de', 'de-CH', 'fr', 'tr', 'ru'];
const read = (text, currency = 'EUR', locale = 'en') => {
  const amount = parseAmount(text, currency, locale);
  return amount.ok ? amount.value : amount.error;
};

describe('a typed amount', () => {
  test.each([
    ...[
      '12,50',
      '12.50',
      '12.5',
      ' 12,5 ',
      '€12.50',
      '12,50 €',
      '12.50EUR',
      'TL 12,50',
      '12,50 руб.',
      '+12.50',
      '１２．５０',
    ].map((text) => [text, 1250]),
    ...[
      '1.234,56',
      '1 234,56',
      '1\u00a0234,56',
      '1\u202f234,56',
      '1,234.56',
      "1'234.56",
      '1’234.56',
      'US$ 1,234.56',
    ].map((text) => [text, 123456]),
    ['1.234.567', 123456700],
    ['1,23,456.78', 12345678],
    [',5', 50],
    ['12.', 1200],
    ['12,-', 1200],
    ['−3', -300],
    ['-€3', -300],
    ['-0', 0],
    ['', 'required'],
    ...['abc', '12k', '1e5', '12,50,1', '1.2.3', '12 50', '1,23.45', '--5', '5-3', '5,-3', '.'].map(
      (text) => [text, 'notANumber'],
    ),
    ['0.125', 'tooManyDecimals'],
    ['1234.567', 'tooManyDecimals'],
    ['999999999999.99', MAX_MINOR],
    ['1000000000000', 'tooLarge'],
  ])('%j is %j in every language', (text, expected) => {
    for (const locale of LOCALES) expect(read(text, 'EUR', locale)).toBe(expected);
  });

  test('of three digits after one mark follows the locale', () => {
    expect([read('1.234', 'EUR', 'de'), read('1,234', 'EUR', 'en')]).toEqual([123400, 123400]);
    expect([read('1.234', 'KWD', 'en'), read('1.234', 'KWD', 'de')]).toEqual([1234, 1234000]);
    expect([read('1.234', 'EUR', 'en'), read('1,000', 'EUR', 'tr')]).toEqual([
      'tooManyDecimals',
      'tooManyDecimals',
    ]);
  });

  test('has its currency’s decimals', () => {
    expect([read('500', 'JPY'), read('500.00', 'JPY'), read('500.5', 'JPY')]).toEqual([
      500,
      500,
      'tooManyDecimals',
    ]);
  });
});

test('any amount reads back unchanged from a row, a field and the screen', () => {
  const amounts = fc.oneof(
    fc.integer({ min: -MAX_MINOR, max: MAX_MINOR }),
    fc.integer({ min: -2e6, max: 2e6 }),
  );
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom('EUR', 'USD', 'JPY', 'KWD', 'TRY', 'RUB', 'CHF'),
      fc.constantFrom(...LOCALES),
      (minor, currency, locale) => {
        expect(minorOf(decimalOf(minor, currency))).toBe(minor);
        expect(read(editableAmount(minor, currency, locale), currency, locale)).toBe(minor);
        expect(read(formatMoney(minor, currency, locale), currency, locale)).toBe(minor);
      },
    ),
    { numRuns: 2000 },
  );
});

describe('conversion', () => {
  const snapshot = { base: 'USD', rates: { EUR: 0.9, JPY: 150, KWD: 0.307, GBP: 1.005 }, fetchedAt: '' };

  test.each([
    [10000, 'USD', 'EUR', 9000],
    [9000, 'EUR', 'JPY', 15000],
    [150, 'JPY', 'KWD', 307],
    // In floating point 100 × 1.005 is just under a half.
    [100, 'USD', 'GBP', 101],
    [-5, 'USD', 'EUR', -5],
    [-1, 'KWD', 'EUR', 0],
    [100, 'RUB', 'EUR', null],
  ])('%i %s in %s is %j', (minor, from, to, expected) => {
    expect(convert(minor, from, to, snapshot)).toBe(expected);
  });

  test('needs no snapshot within one currency', () => {
    expect([convert(5, 'EUR', 'EUR', null), convert(5, 'USD', 'EUR', null)]).toEqual([5, null]);
  });
});

test('a currency has its name in each language', () => {
  expect(['en', 'de', 'tr', 'ru'].map((locale) => nameOfCurrency('TRY', locale))).toEqual([
    'Turkish lira',
    'Türkische Lira',
    'Türk lirası',
    'турецкая лира',
  ]);
});
