import * as z from 'zod';
import { asAsked, isCard, type Card } from '../cards/index.ts';
import { orBlank, typedAmount } from '../forms/index.ts';
import {
  decimalMarkOf,
  decimalOf,
  editableAmount,
  minorOf,
  parseAmount,
  type Minor,
} from '../money/index.ts';
import {
  accountSchema,
  field,
  type Account,
  type AccountType,
  type Id,
  type MonthDay,
} from '../rows/index.ts';

/** The account form as the user has filled it in. */
export interface AccountInput extends Pick<
  Account,
  'name' | 'type' | 'currency' | 'color' | 'statementDay' | 'dueDay' | 'payFromAccountId'
> {
  openingBalance: string;
  last4: string;
  creditLimit: string;
  openingBilled: string;
  minimumPercent: string;
}

export const hasCardNumber = (type: AccountType): boolean =>
  type === 'credit' || type === 'debit' || type === 'bank';

/** A field that this type of account does not show. Whatever was left in it is dropped. */
const hidden = <Input>() => z.custom<Input>().transform(() => null);

const typedPercent = z
  .string()
  .transform((text) => text.replace(/[\s%]/g, '').replace(',', '.'))
  .refine((text) => /^\d{1,3}(\.\d{1,2})?$/.test(text), 'notAPercent')
  .transform(Number)
  .pipe(accountSchema.shape.minimumPercent.unwrap().unwrap());

function cardFields({ currency, openingBalance }: AccountInput, locale: string) {
  const owed = parseAmount(openingBalance.trim() || '0', currency, locale);
  const day = z.custom<MonthDay | null>().refine((chosen) => chosen !== null, 'cards.problems.noDay');
  return {
    creditLimit: typedAmount(currency, locale),
    statementDay: day,
    dueDay: day,
    openingBilled: orBlank(typedAmount(currency, locale, field.unsignedAmount)).refine(
      (billed) => !owed.ok || minorOf(billed ?? '0') <= Math.max(0, owed.value),
      'cards.problems.billedAboveOwed',
    ),
    minimumPercent: orBlank(typedPercent),
    payFromAccountId: field.id.nullable(),
  };
}

const NO_CARD_FIELDS = {
  creditLimit: hidden<string>(),
  statementDay: hidden<MonthDay | null>(),
  dueDay: hidden<MonthDay | null>(),
  openingBilled: hidden<string>(),
  minimumPercent: hidden<string>(),
  payFromAccountId: hidden<Id | null>(),
};

export function accountFormSchema(input: AccountInput, locale: string) {
  const { name, type, currency, color, last4 } = accountSchema.shape;
  return z.object({
    name,
    type,
    currency,
    color,
    openingBalance: orBlank(typedAmount(input.currency, locale, field.signedAmount)).transform((typed) =>
      decimalOf(asAsked(minorOf(typed ?? '0'), input), input.currency),
    ),
    last4: hasCardNumber(input.type) ? orBlank(last4.unwrap().unwrap()) : hidden<string>(),
    ...(input.type === 'credit' ? cardFields(input, locale) : NO_CARD_FIELDS),
  });
}

export type AccountDetails = z.output<ReturnType<typeof accountFormSchema>>;

export function accountInputOf(account: Account, locale: string): AccountInput {
  const { name, type, currency, color, statementDay, dueDay, payFromAccountId } = account;
  const typed = (minor: Minor) => (minor ? editableAmount(minor, currency, locale) : '');
  return {
    name,
    type,
    currency,
    color,
    statementDay,
    dueDay,
    payFromAccountId,
    openingBalance: typed(asAsked(minorOf(account.openingBalance), account)),
    last4: account.last4 ?? '',
    creditLimit: typed(minorOf(account.creditLimit ?? '0')),
    openingBilled: typed(Math.max(0, minorOf(account.openingBilled ?? '0'))),
    minimumPercent: String(account.minimumPercent ?? '').replace('.', decimalMarkOf(locale)),
  };
}

/** A negative billed part shows as blank, and a blank leaves it as it is. */
export function withDetails(account: Account, details: AccountDetails): Account {
  const edited = { ...account, ...details };
  const keepsBilled =
    isCard(edited) &&
    details.openingBilled === null &&
    details.currency === account.currency &&
    minorOf(account.openingBilled ?? '0') < 0;
  return keepsBilled ? { ...edited, openingBilled: account.openingBilled } : edited;
}

/** The edited card still on its old days, ready for `changeDays`, or null if the days have not changed. */
export function onOldDays(stored: Account, edited: Card): Card | null {
  if (!isCard(stored)) return null;
  const { statementDay, dueDay } = stored;
  return statementDay === edited.statementDay && dueDay === edited.dueDay
    ? null
    : { ...edited, statementDay, dueDay };
}
