import type { Day } from '../calendar/index.ts';
import type { Table } from '../ledger/index.ts';
import { convert, decimalMarkOf, decimalOf, type Minor, type RateSnapshot } from '../money/index.ts';
import { accept, refuse, type Result } from '../result/index.ts';
import {
  transactionSchema,
  type Account,
  type CategoryKind,
  type Id,
  type Transaction,
} from '../rows/index.ts';
import { totalOf } from './keypad.ts';

export const ENTRY_MODES = ['expense', 'income', 'transfer', 'refund'] as const;
export type EntryMode = (typeof ENTRY_MODES)[number];

/** The Entry form as the user has filled it in. */
export interface EntryInput {
  mode: EntryMode;
  amount: string;
  accountId: Id | null;
  toAccountId: Id | null;
  /** What arrives in another currency. Left blank, it follows the rate. */
  received: string;
  categoryId: Id | null;
  date: Day;
  note: string;
  /** 1 for a purchase that is billed at once. */
  instalments: number;
  /** Above 1 for a plan that is already running. Amount and date are then its next instalment's. */
  firstIndex: number;
}

export type EntryProblems = Partial<Record<keyof EntryInput, string>>;

export interface EntryContext {
  accounts: Table<'account'>;
  rates: RateSnapshot | null;
  locale: string;
}

/** The fields of a row that the form does not decide. */
export type EntryBase = Omit<Transaction, 'accountId' | 'type' | 'amount' | 'date'>;

export const modeOf = (row: Transaction): EntryMode => (row.refund ? 'refund' : row.type);

export const categoryKindOf = (mode: EntryMode): CategoryKind => (mode === 'income' ? 'income' : 'expense');

export function inputOf(row: Transaction, { accounts, locale }: EntryContext): EntryInput {
  const typed = (amount: string | null) => amount?.replace('.', decimalMarkOf(locale)) ?? '';
  const { accountId, toAccountId, categoryId, date } = row;
  const input = { mode: modeOf(row), accountId, toAccountId, categoryId, date, note: row.note ?? '' };
  return {
    ...input,
    instalments: 1,
    firstIndex: 1,
    amount: typed(row.amount),
    received: exchangeOf(input, accounts) ? typed(row.toAmount) : '',
  };
}

/** The two accounts of a transfer between currencies, or null for any other entry. */
export function exchangeOf(
  { mode, accountId, toAccountId }: Pick<EntryInput, 'mode' | 'accountId' | 'toAccountId'>,
  accounts: Table<'account'>,
): { from: Account; to: Account } | null {
  const [from, to] = [accounts[accountId ?? ''], accounts[toAccountId ?? '']];
  return mode === 'transfer' && from && to && from.currency !== to.currency ? { from, to } : null;
}

/** What the rate says will arrive. */
export function suggestedReceipt(input: EntryInput, { accounts, rates, locale }: EntryContext): Minor | null {
  const exchange = exchangeOf(input, accounts);
  const sent = exchange && totalOf(input.amount, exchange.from.currency, locale);
  return exchange && sent?.ok
    ? convert(sent.value, exchange.from.currency, exchange.to.currency, rates)
    : null;
}

function readReceipt(input: EntryInput, to: Account, context: EntryContext) {
  const suggestion = suggestedReceipt(input, context);
  if (input.received || suggestion === null) return totalOf(input.received, to.currency, context.locale);
  return totalOf(decimalOf(suggestion, to.currency), to.currency, 'en');
}

export function readEntry(
  input: EntryInput,
  base: EntryBase,
  context: EntryContext,
): Result<Transaction, EntryProblems> {
  const { accounts, locale } = context;
  const account = accounts[input.accountId ?? ''];
  if (!account) return refuse({ accountId: 'noAccount' });
  const amount = totalOf(input.amount, account.currency, locale);
  if (!amount.ok) return refuse({ amount: amount.error === 'required' ? 'noAmount' : amount.error });
  const note = transactionSchema.shape.note.safeParse(input.note);
  if (!note.success) return refuse({ note: 'tooLong' });

  const row: Transaction = {
    ...base,
    type: input.mode === 'refund' ? 'income' : input.mode,
    refund: input.mode === 'refund',
    accountId: account.id,
    amount: decimalOf(amount.value, account.currency),
    toAccountId: null,
    toAmount: null,
    categoryId: input.mode === 'transfer' || base.adjustment ? null : input.categoryId,
    date: input.date,
    note: note.data || null,
  };
  if (input.mode !== 'transfer') return accept(row);

  const to = accounts[input.toAccountId ?? ''];
  if (!to || to.id === account.id) return refuse({ toAccountId: 'noDestination' });
  const received = to.currency === account.currency ? amount : readReceipt(input, to, context);
  if (!received.ok) return refuse({ received: received.error === 'required' ? 'noReceipt' : received.error });
  return accept({ ...row, toAccountId: to.id, toAmount: decimalOf(received.value, to.currency) });
}
