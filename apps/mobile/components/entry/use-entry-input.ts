import {
  categoryKindOf,
  chargedCard,
  entryEditOf,
  inputOf,
  likeliestCategory,
  offeredCategories,
  purchaseInputOf,
  readEntry,
  recentEntries,
  rowsWritten,
  usualAccount,
  type EntryContext,
  type EntryInput,
  type Stored,
} from '@cardfold/core/entry';
import { findTransaction } from '@cardfold/core/ledger';
import { editableAmount } from '@cardfold/core/money';
import { BLANK_TRANSACTION, type CategoryKind, type Id } from '@cardfold/core/rows';
import { useState } from 'react';
import { useCategories } from '@/hooks/use-categories';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectAccountsById, selectBooks, selectWritableAccounts } from '@/src/store/selectors/books';
import { selectLocale, selectRates, selectToday } from '@/src/store/selectors/user';
import type { EntrySeed } from './entry-seed';

/** A hook of its own, so that the list stays the same one while the amount is typed. */
function useOffered(kind: CategoryKind, chosenId: Id | null | undefined) {
  return offeredCategories(useCategories().all, kind, chosenId);
}

/** The form's values. Whatever the user has not chosen is a guess, which follows what they do choose. */
export function useEntryInput({ row, purchase, input: given, base, paid, instalments }: EntrySeed) {
  const { store, newId } = useApp();
  const today = useAppSelector(selectToday);
  const writable = useAppSelector(selectWritableAccounts);
  const context: EntryContext = {
    accounts: useAppSelector(selectAccountsById),
    rates: useAppSelector(selectRates),
    locale: useAppSelector(selectLocale),
  };
  const [recent] = useState(() => recentEntries(selectBooks(store.getState()), today));
  const [opening] = useState((): Partial<EntryInput> => {
    if (row) return purchase ? purchaseInputOf(row, purchase, context) : inputOf(row, context);
    return { instalments, ...given, accountId: writable.find(({ id }) => id === given?.accountId)?.id };
  });
  // A row that the server refused is being edited too, but is not the one in the ledger.
  const [stored] = useState((): Stored => {
    const single = row && !purchase && findTransaction(selectBooks(store.getState()).ledger, row.id);
    return purchase ?? { rows: single ? [single] : [] };
  });
  // Chosen once, so that even a second Save could only write the same rows again.
  const [freshId] = useState(newId);
  const [edits, setEdits] = useState<Partial<EntryInput>>({});

  const chosen = { ...opening, ...edits };
  const mode = chosen.mode ?? 'expense';
  const kind = categoryKindOf(mode);
  // A transfer usually leaves the account that income goes to.
  const accountId = chosen.accountId ?? usualAccount(recent, writable, mode === 'transfer' ? 'income' : kind);
  const account = context.accounts[accountId ?? ''];
  const others = writable.filter(({ id }) => id !== accountId);
  const offered = useOffered(kind, opening.categoryId);
  const categoryFits =
    chosen.categoryId === null ? mode === opening.mode : offered.some(({ id }) => id === chosen.categoryId);
  const card = row?.adjustment ? null : chargedCard({ mode, accountId }, context.accounts);
  const maySplit = card !== null && mode === 'expense';
  const count = maySplit ? (chosen.instalments ?? 1) : 1;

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
    instalments: count,
    firstIndex: Math.min(chosen.firstIndex ?? 1, count),
  };
  const single = readEntry(
    input,
    row && !purchase ? row : { ...BLANK_TRANSACTION, id: freshId, ...base },
    context,
  );
  const reading = single.ok ? entryEditOf(single.value, input, stored, context.accounts, today) : single;

  return {
    input,
    account,
    offered,
    context,
    card,
    maySplit,
    stored,
    reading,
    /** The rows that Save would write, keeping a purchase's past where it can. */
    written: reading.ok ? rowsWritten(reading.value.futureOnly ?? reading.value.changes) : [],
    /** Whether closing would lose something. A new entry's taps alone are not worth a question. */
    hasInput: row ? Object.keys(edits).length > 0 : Boolean(edits.amount || edits.note),
    change: (edit: Partial<EntryInput>) => setEdits((earlier) => ({ ...earlier, ...edit })),
    setEdits,
  };
}

export type EntryState = ReturnType<typeof useEntryInput>;
