import { categoryKindOf, usualAccount } from '../entry/index.ts';
import type { Account, Id, Transaction } from '../rows/index.ts';
import type { Draft } from './draft.ts';

const MOST_CHOICES = 50;

/** The account to which the user approved a draft. */
export interface AccountChoice extends Pick<Draft, 'cardLast4' | 'currency'> {
  appId: string;
  accountId: Id;
}

/** Keeps the latest choice for each app, card and currency, newest first. */
export function withChoice(
  choices: readonly AccountChoice[],
  { app, cardLast4, currency }: Draft,
  accountId: Id,
): AccountChoice[] {
  const others = choices.filter(
    (each) => each.appId !== app.id || each.cardLast4 !== cardLast4 || each.currency !== currency,
  );
  return [{ appId: app.id, cardLast4, currency, accountId }, ...others].slice(0, MOST_CHOICES);
}

/** Applies each test in turn, passing over one that would leave nothing. */
const narrow = <Item>(items: Item[], ...tests: ((item: Item) => boolean)[]): Item[] =>
  tests.reduce((left, test) => (left.some(test) ? left.filter(test) : left), items);

/** By the card's ending, then by what was chosen for that app before, then by currency, then by habit. */
export function suggestAccount(
  draft: Draft,
  accounts: Account[],
  choices: readonly AccountChoice[],
  recent: Transaction[],
): Account | null {
  const [earlier] = narrow(
    choices.filter(
      ({ appId, accountId }) => appId === draft.app.id && accounts.some(({ id }) => id === accountId),
    ),
    ({ cardLast4 }) => cardLast4 === draft.cardLast4,
    ({ currency }) => currency === draft.currency,
  );
  const likely = narrow(
    accounts,
    ({ id }) => id === draft.accountId,
    ({ last4 }) => last4 !== null && last4 === draft.cardLast4,
    // One card can draw on an account for each currency.
    ({ last4, currency }) => last4 !== null && last4 === draft.cardLast4 && currency === draft.currency,
    ({ type }) => type === 'credit' || draft.instalments === null,
    ({ id }) => id === earlier?.accountId,
    ({ type }) => type !== 'cash',
    ({ currency }) => currency === draft.currency,
    ({ last4 }) => last4 === null || draft.cardLast4 === null,
  );
  const usual = usualAccount(recent, likely, categoryKindOf(draft.kind));
  return likely.find(({ id }) => id === usual) ?? null;
}
