import * as z from 'zod';
import { orBlank, typedAmount } from '../forms/index.ts';
import { decimalOf, editableAmount, minorOf, negate, type Minor } from '../money/index.ts';
import { accountSchema, field, type Account } from '../rows/index.ts';

type Kind = Pick<Account, 'type' | 'currency'>;

/** A card's form asks what is owed, which is its balance with the sign turned. */
const asAsked = (balance: Minor, { type }: Kind) => (type === 'credit' ? negate(balance) : balance);

export function accountFormSchema(kind: Kind, locale: string) {
  const { name, type, currency, color } = accountSchema.shape;
  return z.object({
    name,
    type,
    currency,
    color,
    openingBalance: orBlank(typedAmount(kind.currency, locale, field.signedAmount)).transform((typed) =>
      decimalOf(asAsked(minorOf(typed ?? '0'), kind), kind.currency),
    ),
  });
}

export type AccountInput = z.input<ReturnType<typeof accountFormSchema>>;
export type AccountDetails = z.output<ReturnType<typeof accountFormSchema>>;

export function accountInputOf(account: Account, locale: string): AccountInput {
  const { name, type, currency, color } = account;
  const opening = asAsked(minorOf(account.openingBalance), account);
  return {
    name,
    type,
    currency,
    color,
    openingBalance: opening ? editableAmount(opening, currency, locale) : '',
  };
}
