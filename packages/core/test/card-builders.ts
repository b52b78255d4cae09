import { ledgerOf, patchTables, rowsIn } from '../src/ledger/index.ts';
import { ROW_SCHEMAS } from '../src/rows/index.ts';
import { anAccount, anEntry } from './builders.ts';

export const aCard = (fields = {}) =>
  anAccount({
    name: 'Visa',
    type: 'credit',
    creditLimit: '1000.00',
    statementDay: 15,
    dueDay: 25,
    openedOn: '2027-01-01',
    ...fields,
  });

export const aPayment = (card, amount, date) =>
  anEntry(anAccount(), amount, { type: 'transfer', toAccountId: card.id, toAmount: amount, date });

/** The transactions that an edit writes and does not delete. */
export const liveRows = (changes) =>
  changes.filter(({ kind, row }) => kind === 'transaction' && !row.deleted).map(({ row }) => row);

/** The books once an edit is saved. Every row must pass the schema that the server applies. */
export function booksAfter(books, changes) {
  for (const { kind, row } of changes) ROW_SCHEMAS[kind].parse(row);
  const untouched = rowsIn(books.ledger, {}, ({ id }) => !changes.some(({ row }) => row.id === id));
  return {
    ...books,
    tables: patchTables(books.tables, changes),
    ledger: ledgerOf([...untouched, ...liveRows(changes)]),
  };
}
