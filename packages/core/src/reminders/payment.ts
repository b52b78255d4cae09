import * as z from 'zod';
import type { Day } from '../calendar/index.ts';
import { likeliestPayer, recordPayment, usualPayer, type PaymentProblem } from '../cards/index.ts';
import { typedAmount } from '../forms/index.ts';
import { builtInCategoryId, categoriesOf, findTransaction, type Books } from '../ledger/index.ts';
import { editableAmount, minorOf, type CurrencyCode } from '../money/index.ts';
import { accept, type Result } from '../result/index.ts';
import {
  BLANK_TRANSACTION,
  derivedId,
  field,
  put,
  type Account,
  type Change,
  type Id,
  type Reminder,
} from '../rows/index.ts';
import { settleThrough } from './edits.ts';
import type { Occurrence } from './occurrences.ts';

/** A task is only ticked off, unless it has an amount. */
export const isPayable = ({ kind, amount }: Occurrence): boolean => kind !== 'task' || amount !== null;

/** The expense's category when the reminder names none. */
export const usualCategoryId = (kind: Reminder['kind']): Id =>
  builtInCategoryId(kind === 'rent' ? 'housing' : kind === 'bill' ? 'bills' : 'other');

/** An occurrence to be paid, with the accounts that the user may write to. */
export interface Payable {
  reminder: Reminder;
  occurrence: Occurrence;
  accounts: readonly Account[];
}

export interface PaymentInput {
  fromId: Id | null;
  cardId: Id | null;
  /** In the currency that is owed. */
  amount: string;
  /** In the paying account's currency, where that is another. */
  sent: string;
  date: Day;
}

/** The currency of each of the two amounts, or null for one that is not asked for. */
export function paymentCurrencies(
  { occurrence, accounts }: Payable,
  { fromId, cardId }: Pick<PaymentInput, 'fromId' | 'cardId'>,
): Record<'amount' | 'sent', CurrencyCode | null> {
  const [paying, card] = [fromId, cardId].map(
    (id) => accounts.find((account) => account.id === id)?.currency,
  );
  const owed = card ?? occurrence.currency ?? paying ?? null;
  return !paying || paying === owed ? { amount: owed, sent: null } : { amount: card ?? null, sent: paying };
}

/** Offers the reminder's account, else the one that paid last time, else the likeliest. */
export function paymentInputOf(
  { reminder, occurrence, accounts }: Payable,
  { ledger, userId }: Books,
  today: Day,
  locale: string,
): PaymentInput {
  // A client that knows no `cardId` names the card as the account.
  const cardId = reminder.kind === 'card_payment' && (reminder.cardId ?? reminder.accountId);
  const card = accounts.find(({ id, type }) => id === cardId && type === 'credit');
  const others = accounts.filter((account) => account !== card);
  const { amount, currency } = occurrence;
  const last = reminder.settledThrough
    ? findTransaction(ledger, derivedId('reminder', reminder.id, reminder.settledThrough))
    : undefined;
  const from =
    others.find(({ id }) => id === reminder.accountId) ??
    others.find(({ id }) => id === last?.accountId) ??
    (card
      ? usualPayer(card, others, ledger, today)
      : likeliestPayer(others, { ownerId: userId, currency })) ??
    (others.length === 1 ? others[0] : undefined);
  const typed = amount && currency ? editableAmount(amount, currency, locale) : '';
  return {
    fromId: from?.id ?? null,
    cardId: card?.id ?? null,
    amount: !card || card.currency === currency ? typed : '',
    sent: card && card.currency !== currency && from?.currency === currency ? typed : '',
    date: today,
  };
}

export function paymentFormSchema(payable: Payable, input: PaymentInput, locale: string) {
  const currencies = paymentCurrencies(payable, input);
  const amountIn = (currency: CurrencyCode | null) =>
    currency ? typedAmount(currency, locale) : z.string().transform(() => null);
  const accountOr = (problem: string) =>
    field.id
      .nullable()
      .transform((id) => payable.accounts.find((account) => account.id === id))
      .pipe(z.custom<Account>(Boolean, problem));
  return z
    .object({
      fromId: accountOr('noAccount').refine(({ id }) => id !== input.cardId, 'reminders.paysItself'),
      cardId:
        payable.reminder.kind === 'card_payment'
          ? accountOr('reminders.noCard')
          : field.id.nullable().transform(() => null),
      amount: amountIn(currencies.amount),
      sent: amountIn(currencies.sent),
      date: field.day,
    })
    .transform(({ fromId: from, cardId: card, amount, sent, date }) => {
      const leaving = sent ?? amount ?? '0';
      return { from, card, date, sent: leaving, received: amount ?? leaving };
    });
}

export type PaymentDetails = z.output<ReturnType<typeof paymentFormSchema>>;

/** The same on every device, so that paying one occurrence twice makes one entry. */
function paymentId({ reminder, occurrence }: Payable, { ledger }: Books): Id {
  let id = derivedId('reminder', reminder.id, occurrence.day);
  // A statement can be paid in parts, and a later part must not replace an earlier one.
  for (let part = 2; reminder.followsStatement && findTransaction(ledger, id); part++)
    id = derivedId('reminder', reminder.id, occurrence.day, part);
  return id;
}

/** The expense or the transfer to the card, with the reminder moved on. */
export function payOccurrence(
  payable: Payable,
  books: Books,
  { from, card, sent, received, date }: PaymentDetails,
): Result<Change[], PaymentProblem> {
  const { reminder, occurrence } = payable;
  const entry = { id: paymentId(payable, books), date, source: 'reminder' } as const;
  // A card's own reminder reads the ledger: it stays for what is left, and returns if the payment is deleted.
  const settled = reminder.followsStatement ? [] : [settleThrough(reminder, occurrence.day)];
  const note = reminder.followsStatement ? null : reminder.title;
  if (card) {
    const transfer = recordPayment(card, {
      ...entry,
      note,
      from,
      amount: minorOf(received),
      sent: minorOf(sent),
    });
    return transfer.ok ? accept([...transfer.value, ...settled]) : transfer;
  }
  const chosen = categoriesOf(books.tables.category, books.userId).find(
    ({ id }) => id === reminder.categoryId,
  );
  const categoryId = chosen?.id ?? usualCategoryId(reminder.kind);
  return accept([
    put('transaction', {
      ...BLANK_TRANSACTION,
      ...entry,
      type: 'expense',
      accountId: from.id,
      amount: sent,
      categoryId,
      note,
    }),
    ...settled,
  ]);
}
