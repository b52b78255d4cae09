import { noonOf } from '@cardfold/core/calendar';
import { ledgerOf, NO_TABLES, patchTables, type Books } from '@cardfold/core/ledger';
import {
  BLANK_ACCOUNT,
  BLANK_TRANSACTION,
  put,
  type Account,
  type Reminder,
  type Transaction,
} from '@cardfold/core/rows';
import { blankReminder, startingAt } from '@cardfold/core/reminders';
import type { Language } from '@cardfold/core/text';
import { widgetEntries, type WidgetFace, type WidgetSource } from '@cardfold/core/widget';
import { createI18n } from '@/src/i18n';
import { WIDGET_SIZES } from '@/widgets/layout';

/** Every layout at its usual size and at the least room that it gets on Android. */
export const SAMPLE_SIZES = {
  ...WIDGET_SIZES,
  leastSmall: { width: 130, height: 110 },
  narrowSmall: { width: 130, height: 150 },
  leastMedium: { width: 260, height: 110 },
  narrowMedium: { width: 260, height: 150 },
  leastLarge: { width: 260, height: 270 },
  tallMedium: { width: 330, height: 220 },
};

const ME = 'me';
const words = createI18n();

const account = (name: string, fields: Partial<Account>): Account => ({
  ...BLANK_ACCOUNT,
  id: name.split(' ').join('-'),
  ownerId: ME,
  name,
  type: 'bank',
  currency: 'EUR',
  openingBalance: '0.00',
  color: '',
  ...fields,
});

const card = (name: string, creditLimit: string, statementDay: number, dueDay: number) =>
  account(name, { type: 'credit', creditLimit, statementDay, dueDay, openedOn: '2027-01-01' });

const entry = (
  accountId: string,
  amount: string,
  date: string,
  type: Transaction['type'] = 'expense',
): Transaction => ({
  ...BLANK_TRANSACTION,
  id: accountId + date,
  accountId,
  amount,
  date,
  type,
});

const reminder = (title: string, dueDate: string, amount: string): Reminder => ({
  ...blankReminder(dueDate, dueDate),
  ...startingAt({ day: dueDate, time: '09:00' }),
  title,
  amount,
  currency: 'EUR',
});

const booksOf = (accounts: Account[], entries: Transaction[] = [], reminders: Reminder[] = []): Books => ({
  userId: ME,
  ledger: ledgerOf(entries),
  tables: patchTables(NO_TABLES, [
    ...accounts.map((row) => put('account', row)),
    ...reminders.map((row) => put('reminder', row)),
  ]),
});

const USUAL = booksOf(
  [
    account('Bank', { openingBalance: '4210.35' }),
    card('Visa', '3000.00', 25, 15),
    card('Mastercard', '2000.00', 15, 25),
  ],
  [
    entry('Bank', '3200.00', '2027-03-01', 'income'),
    entry('Bank', '812.40', '2027-03-04'),
    entry('Visa', '1140.20', '2027-02-12'),
    entry('Mastercard', '386.90', '2027-03-06'),
  ],
  [reminder('Internet', '2027-03-10', '39.90'), reminder('Fitness', '2027-03-11', '45.00')],
);

/** Every name starts with "Long", which tells a test that it may be cut short. */
const EXTREME = booksOf(
  [
    account('Bank', {}),
    account('Dollars', { currency: 'USD', openingBalance: '10.00' }),
    card('Long-1', '1000.00', 15, 25),
    card('Long-2 Miles and More Gold World Card', '9876543210.00', 1, 10),
    ...[3, 4, 5, 6].map((each) => card(`Long-${each}`, '500.00', 1, each + 7)),
  ],
  [
    entry('Bank', '1234567890.00', '2027-03-01', 'income'),
    entry('Bank', '8888888888.88', '2027-03-02'),
    entry('Long-1', '2345678900.00', '2027-02-01'),
    entry('Long-3', '480.00', '2027-02-20'),
    entry('Long-4', '20.00', '2027-02-20'),
  ],
  [
    reminder('Long Kraftfahrzeughaftpflichtversicherung', '2027-03-08', '1234567890.00'),
    reminder('Long коммунальные платежи за квартиру', '2028-09-28', '12345.00'),
  ],
);

/** The widget in each of its states, on 10 March 2027. */
export function sampleFaces(language: Language): Record<string, WidgetFace> {
  const facesOf = (books: WidgetSource['books'], showAmounts = true) => {
    const say: WidgetSource['say'] = (phrase, replace) => words.t(phrase, { replace, lng: language });
    const source = { books, showAmounts, say, locale: language, valuation: { currency: 'EUR', rates: null } };
    return [...widgetEntries(source, noonOf('2027-03-10').getTime())].map(({ face }) => face);
  };
  const faces = {
    usual: facesOf(USUAL)[0],
    extreme: facesOf(EXTREME)[0],
    hidden: facesOf(USUAL, false)[0],
    bare: facesOf(booksOf([account('Cash', { openingBalance: '120.00' })]))[0],
    missingRate: facesOf(booksOf([account('Cash', {}), account('Lira', { currency: 'TRY' })]))[0],
    noAccounts: facesOf(booksOf([]))[0],
    signedOut: facesOf('signedOut')[0],
    notReady: facesOf('notReady')[0],
    outdated: facesOf(USUAL).pop(),
  };
  return faces as Record<string, WidgetFace>;
}
