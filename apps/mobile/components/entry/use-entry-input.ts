import {
  categoryKindOf,
  inputOf,
  likeliestCategory,
  offeredCategories,
  recentEntries,
  usualAccount,
  type EntryContext,
  type EntryInput,
} from '@cardfold/core/entry';
import { editableAmount } from '@cardfold/core/money';
import { useState } from 'react';
import { useCategories } from '@/hooks/use-categories';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectAccountsById, selectBooks, selectWritableAccounts } from '@/src/store/selectors/books';
import { selectLocale, selectRates, selectToday } from '@/src/store/selectors/user';
import type { EntrySeed } from './entry-seed';

/** The form's values. Whatever the user has not chosen is a guess, which follows what they do choose. */
export function useEntryInput({ row, input: given, paid }: EntrySeed) {
  const { store } = useApp();
  const today = useAppSelector(selectToday);
  const writable = useAppSelector(selectWritableAccounts);
  const categories = useCategories().all;
  const context: EntryContext = {
    accounts: useAppSelector(selectAccountsById),
    rates: useAppSelector(selectRates),
    locale: useAppSelector(selectLocale),
  };
  const [recent] = useState(() => recentEntries(selectBooks(store.getState()), today));
  const [opening] = useState((): Partial<EntryInput> => {
    if (row) return inputOf(row, context);
    return { ...given, accountId: writable.find(({ id }) => id === given?.accountId)?.id };
  });
  const [edits, setEdits] = useState<Partial<EntryInput>>({});

  const chosen = { ...opening, ...edits };
  const mode = chosen.mode ?? 'expense';
  const kind = categoryKindOf(mode);
  // A transfer usually leaves the account that income goes to.
  const accountId = chosen.accountId ?? usualAccount(recent, writable, mode === 'transfer' ? 'income' : kind);
  const account = context.accounts[accountId ?? ''];
  const others = writable.filter(({ id }) => id !== accountId);
  const offered = offeredCategories(categories, kind, opening.categoryId);
  const categoryFits =
    chosen.categoryId === null ? mode === opening.mode : offered.some(({ id }) => id === chosen.categoryId);

  const input: EntryInput = {
    mode,
    accountId,
    amount:
      chosen.amount ??
      (paid && paid.currency === account?.currency
        ? editableAmount(paid.minor, paid.currency, context.locale)
        : ''),
    toAccountId: chosen.toAccountId ?? (others.length === 1 ? (others[0]?.id ?? null) : null),
    received: chosen.received ?? '',
    categoryId: categoryFits ? (chosen.categoryId ?? null) : likeliestCategory(recent, offered, accountId),
    date: chosen.date ?? today,
    note: chosen.note ?? '',
  };

  return {
    input,
    account,
    offered,
    context,
    edits,
    /** Whether closing would lose something. A new entry's taps alone are not worth a question. */
    hasInput: row ? Object.keys(edits).length > 0 : Boolean(edits.amount || edits.note),
    change: (edit: Partial<EntryInput>) => setEdits((earlier) => ({ ...earlier, ...edit })),
    setEdits,
  };
}

export type EntryState = ReturnType<typeof useEntryInput>;
