import * as z from 'zod';
import { typedAmount } from '../forms/index.ts';
import { convert, minorOf, negate, parseAmount, type Minor, type RateSnapshot } from '../money/index.ts';
import { field, type Account, type Id } from '../rows/index.ts';
import type { PaymentOption } from './payments.ts';

export interface PaymentInput {
  option: PaymentOption['kind'] | 'other';
  amount: string;
  fromId: Id | null;
  /** What left an account in another currency. Left blank, it follows the rate. */
  sent: string;
  date: string;
}

export interface PaymentContext {
  card: Account;
  options: readonly PaymentOption[];
  payers: readonly Account[];
  rates: RateSnapshot | null;
  locale: string;
}

/** What the payment form can tell before it is complete. */
export function paymentSoFar(
  input: Pick<PaymentInput, 'option' | 'amount' | 'fromId'>,
  { card, options, payers, rates, locale }: PaymentContext,
) {
  const option = options.find(({ kind }) => kind === input.option);
  const typed = parseAmount(input.amount, card.currency, locale);
  const amount = option?.amount ?? (typed.ok && typed.value > 0 ? typed.value : null);
  const from = payers.find(({ id }) => id === input.fromId);
  const foreign = from && from.currency !== card.currency ? from.currency : null;
  const byRate = foreign && amount !== null ? convert(amount, card.currency, foreign, rates) : null;
  return { option, amount, from, foreign, byRate: byRate || null };
}

export function paymentFormSchema(input: PaymentInput, context: PaymentContext) {
  const { option, from, foreign, byRate } = paymentSoFar(input, context);
  const typed = (currency: string) => typedAmount(currency, context.locale).transform(minorOf);
  const known = <Value>(value: Value) => z.string().transform(() => value);
  const mustType = input.sent.trim() !== '' || byRate === null;
  return z
    .object({
      option: z.custom<PaymentInput['option']>(),
      amount: option ? known(option.amount) : typed(context.card.currency),
      fromId: z.custom<Id | null>(() => from !== undefined, 'noAccount'),
      sent: foreign && mustType ? typed(foreign) : known(byRate),
      date: field.day,
    })
    .transform(({ amount, sent, date }) => (from ? { from, amount, sent, date } : z.NEVER));
}

export const statementDatesSchema = z.object({ closes: field.day, due: field.day });

/** A credit account's forms ask what is owed, which is its balance with the sign turned. */
export const asAsked = (balance: Minor, { type }: Pick<Account, 'type'>): Minor =>
  type === 'credit' ? negate(balance) : balance;

/** Gives the balance. `future` is a card's future instalments, which the bank's figure may leave out. */
export const trueBalanceSchema = (account: Account, future: Minor, locale: string) =>
  z
    .object({ figure: typedAmount(account.currency, locale, field.signedAmount), withFuture: z.boolean() })
    .transform(({ figure, withFuture }) => ({
      balance: asAsked(minorOf(figure), account) - (withFuture ? 0 : future),
    }));
