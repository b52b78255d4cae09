import { plusMonths, type Day } from '../calendar/index.ts';
import type { Ledger } from '../ledger/index.ts';
import { decimalOf, type CurrencyCode, type Minor } from '../money/index.ts';
import { accept, refuse, type Result } from '../result/index.ts';
import {
  BLANK_TRANSACTION,
  put,
  type Account,
  type Change,
  type Id,
  type Transaction,
} from '../rows/index.ts';
import { cardRows } from './activity.ts';
import type { Position } from './position.ts';

export interface Payment extends Partial<Pick<Transaction, 'note' | 'source' | 'createdBy'>> {
  id: Id;
  from: Account;
  /** What reaches the card, in the card's currency. */
  amount: Minor;
  /** What leaves the paying account, when that is in another currency. */
  sent?: Minor | null;
  date: Day;
}

export type PaymentProblem = 'notPositive' | 'sameAccount' | 'sentAmountNeeded';

/** A payment is a transfer to the card, so it never counts as spending. */
export function recordPayment(
  card: Account,
  { from, amount, sent, ...rest }: Payment,
): Result<Change[], PaymentProblem> {
  if (from.id === card.id) return refuse('sameAccount');
  if (amount <= 0) return refuse('notPositive');
  const leaving = from.currency === card.currency ? amount : (sent ?? 0);
  if (leaving <= 0) return refuse('sentAmountNeeded');
  return accept([
    put('transaction', {
      ...BLANK_TRANSACTION,
      ...rest,
      type: 'transfer',
      accountId: from.id,
      amount: decimalOf(leaving, from.currency),
      toAccountId: card.id,
      toAmount: decimalOf(amount, card.currency),
    }),
  ]);
}

export interface PaymentOption {
  kind: 'full' | 'minimum' | 'soFar';
  amount: Minor;
}

/** The amounts worth one tap, the likeliest first. No two are the same. */
export function paymentOptions({ amountDue, minimum, split }: Position): PaymentOption[] {
  const options: PaymentOption[] = [
    { kind: 'full', amount: amountDue },
    { kind: 'minimum', amount: minimum ?? 0 },
    { kind: 'soFar', amount: amountDue + split.thisPeriod },
  ];
  return options.filter(({ kind, amount }) => amount > 0 && (kind === 'full' || amount !== amountDue));
}

/** A current account, if possible the debtor's own and in the currency owed. Never a credit card. */
export function likeliestPayer(
  payers: readonly Account[],
  owed: { ownerId: Id | null; currency: CurrencyCode | null },
): Account | undefined {
  const fit = ({ ownerId, type, currency }: Account) =>
    (ownerId === owed.ownerId ? 4 : 0) +
    (type === 'bank' || type === 'debit' ? 2 : 0) +
    (currency === owed.currency ? 1 : 0);
  return payers
    .filter(({ type }) => type !== 'credit')
    .reduce<Account | undefined>((best, each) => (best && fit(best) >= fit(each) ? best : each), undefined);
}

/** The account set to pay the card, else the one that last did, else the likeliest. */
export function usualPayer(
  card: Account,
  payers: readonly Account[],
  ledger: Ledger,
  today: Day,
): Account | undefined {
  const lastPayment = cardRows(card.id, ledger, { from: plusMonths(today, -3) }).find(
    ({ toAccountId }) => toAccountId === card.id,
  );
  return (
    payers.find(({ id }) => id === card.payFromAccountId) ??
    payers.find(({ id }) => id === lastPayment?.accountId) ??
    likeliestPayer(payers, card)
  );
}
