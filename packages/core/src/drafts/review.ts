import { dayOf, type Day } from '../calendar/index.ts';
import { categoryKindOf, offeredCategories, recentEntries } from '../entry/index.ts';
import type { Books, CategoryView } from '../ledger/index.ts';
import {
  decimalOf,
  decimalsOf,
  minorOf,
  scaleAmount,
  type CurrencyCode,
  type Minor,
} from '../money/index.ts';
import type { Payment } from '../notices/index.ts';
import type { Account, Id, Transaction } from '../rows/index.ts';
import { suggestAccount, type AccountChoice } from './account.ts';
import { precedentsIn, suggestCategory } from './category.ts';
import type { Draft } from './draft.ts';
import { twinsOf } from './twins.ts';

export interface ReviewContext {
  books: Books;
  /** Those that the user may write to. */
  accounts: Account[];
  categories: CategoryView[];
  choices: readonly AccountChoice[];
  mainCurrency: CurrencyCode;
  today: Day;
}

/** A draft as it is put to the user. */
export interface Review {
  draft: Draft;
  paid: { minor: Minor; currency: CurrencyCode };
  account: Account | null;
  categoryId: Id | null;
  /** A saved entry that looks like the same payment. */
  twin: Transaction | null;
}

/** A sum that names no currency has two decimals, and is taken to be in `assumed`. */
export const paidOf = ({ amount, currency }: Payment, assumed: CurrencyCode): Review['paid'] =>
  currency
    ? { minor: minorOf(amount), currency }
    : { minor: scaleAmount(minorOf(amount), BigInt(10 ** decimalsOf(assumed)), 100n), currency: assumed };

/** One entry answers for one draft, and for a draft of its own day before any other. */
function withTwins(reviews: Omit<Review, 'twin'>[], books: Books): Review[] {
  const pairs = reviews.flatMap(({ draft, account, paid: { minor, currency } }) => {
    const charge = { amount: decimalOf(minor, currency), currency, accountId: account?.id ?? null };
    const day = dayOf(draft.postedAt);
    return twinsOf(draft, charge, books).map((row) => ({ draft, row, daysOff: Number(row.date !== day) }));
  });
  const twins = new Map<Draft, Transaction>();
  const taken = new Set<Transaction>();
  for (const { draft, row } of pairs.sort((a, b) => a.daysOff - b.daysOff)) {
    if (twins.has(draft) || taken.has(row)) continue;
    twins.set(draft, row);
    taken.add(row);
  }
  return reviews.map((review) => ({ ...review, twin: twins.get(review.draft) ?? null }));
}

/** Suggestions are made on looking and never stored, so that each approval improves the drafts still waiting. */
export function reviewDrafts(drafts: readonly Draft[], context: ReviewContext): Review[] {
  if (drafts.length === 0) return [];
  const { books, accounts, categories, choices, mainCurrency, today } = context;
  const recent = recentEntries(books, today);
  const precedents = precedentsIn(books.ledger);
  const reviews = drafts.map((draft) => {
    const account = suggestAccount(draft, accounts, choices, recent);
    const offered = offeredCategories(categories, categoryKindOf(draft.kind));
    const chosen = offered.find(({ id }) => id === draft.categoryId);
    return {
      draft,
      account,
      paid: paidOf(draft, account?.currency ?? mainCurrency),
      categoryId: chosen?.id ?? suggestCategory(draft.merchant, precedents, offered),
    };
  });
  return withTwins(reviews, books);
}
