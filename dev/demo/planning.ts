import { monthOf, plusDays, plusMonths, type Day } from '@cardfold/core/calendar';
import { periodBefore } from '@cardfold/core/cards';
import { builtInCategoryId, type BuiltInKey } from '@cardfold/core/ledger';
import {
  put,
  ROW_SCHEMAS,
  UNSAVED,
  type Change,
  type Kind,
  type Reminder,
  type RowOf,
  type Transaction,
} from '@cardfold/core/rows';
import type { Accounts } from './accounts.ts';
import { idOn } from './entries.ts';
import type { Year } from './year.ts';

/** The schema fills in whatever is left out. */
const newRow = <K extends Kind>(kind: K, day: Day, fields: Partial<RowOf<K>>): Change =>
  put(kind, ROW_SCHEMAS[kind].parse({ ...UNSAVED, id: idOn(day), ...fields }) as RowOf<K>);

export function reminders({ today }: Year, { household, everyday, gold }: Accounts): Change[] {
  const reminder = (title: string, dueDate: Day, fields: Partial<Reminder>) =>
    newRow('reminder', today, {
      title,
      dueDate,
      dueTime: '09:00',
      dueAt: new Date(`${dueDate}T09:00`).toISOString(),
      repeat: 'monthly',
      ...fields,
    });
  const next = (dayOfMonth: string) => {
    const thisMonth = `${monthOf(today)}-${dayOfMonth}`;
    return thisMonth > today ? thisMonth : plusMonths(thisMonth, 1);
  };
  const costing = (amount: string, category: BuiltInKey) => ({
    amount,
    currency: 'EUR',
    accountId: household.id,
    categoryId: builtInCategoryId(category),
  });

  return [
    reminder('Rent', next('03'), { kind: 'rent', ...costing('1280.00', 'housing') }),
    reminder('Electricity', next('12'), { kind: 'bill', ...costing('94.00', 'bills') }),
    reminder('Internet', next('19'), { kind: 'bill', ...costing('39.99', 'bills') }),
    reminder('Home insurance', plusDays(today, 47), {
      kind: 'bill',
      repeat: 'yearly',
      ...costing('138.00', 'housing'),
    }),
    reminder(gold.name, periodBefore(gold, today).due, {
      kind: 'card_payment',
      cardId: gold.id,
      accountId: everyday.id,
      followsStatement: true,
    }),
    reminder('Send the meter reading', plusDays(today, 2), { kind: 'task', repeat: 'none' }),
  ];
}

export function goals({ start, today, monthly }: Year): Change[][] {
  function goal(fields: Partial<RowOf<'goal'>>, amount: string, months: number) {
    const made = newRow('goal', start, fields);
    const dates = monthly(2).slice(-months);
    return [
      made,
      ...dates.map((date) => newRow('goalContribution', date, { goalId: made.row.id, amount, date })),
    ];
  }
  return [
    goal({ name: 'Emergency fund', target: '6000.00', currency: 'EUR' }, '350.00', 12),
    goal(
      { name: 'Two weeks in Japan', target: '600000', currency: 'JPY', targetDate: plusMonths(today, 9) },
      '42000',
      5,
    ),
    goal({ name: 'New sofa', target: '900.00', currency: 'EUR' }, '150.00', 6),
  ];
}

export function notes({ today }: Year, entries: Transaction[]): Change[] {
  const about = (note: string) => entries.find((entry) => entry.note === note)?.id;
  return [
    {
      text: 'The warranty runs for three years. The receipt is in the blue folder.',
      transactionId: about('Washing machine'),
    },
    { text: 'Ask for a room on the courtyard side next time.', transactionId: about('Hotel in Brooklyn') },
    { text: 'For the tax return:\n• Spanish course\n• Laptop\n• Invoices for the illustration work' },
  ].map((fields) => newRow('note', today, fields));
}
