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
