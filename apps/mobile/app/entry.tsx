import { purchaseOf } from '@cardfold/core/cards';
import { mayEditEntry } from '@cardfold/core/entry';
import { findTransaction, isLoaded } from '@cardfold/core/ledger';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryForm } from '@/components/entry/entry-form';
import { EntryFrame } from '@/components/entry/entry-frame';
import type { EntrySeed } from '@/components/entry/entry-seed';
import { ReadOnlyEntry } from '@/components/entry/read-only-entry';
import { EmptyNotice, Waiting } from '@/components/ui';
import { useDraftSeed } from '@/hooks/use-draft-seed';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { discardRefused } from '@/src/store/actions/edits';
import {
  selectBooks,
  selectRefusedGroups,
  selectRoles,
  selectWritableAccounts,
} from '@/src/store/selectors/books';

type EntryParams = {
  /** The transaction to edit. */
  id?: string;
  /** The account of a new entry. */
  accountId?: string;
  opens?: EntrySeed['opens'];
  draftId?: string;
  /** The refused edit that this entry replaces. */
  refusedId?: string;
};

/** Null while what the address names is not on this device. */
function useSeed({ id, accountId, opens, draftId, refusedId }: EntryParams): EntrySeed | null {
  const dispatch = useAppDispatch();
  const draft = useDraftSeed(draftId);
  const books = useAppSelector((state) => (id ? selectBooks(state) : null));
  const refused = useAppSelector(
    (state) => selectRefusedGroups(state).find((group) => group.id === refusedId)?.changes[0],
  );

  if (draftId) return draft;
  if (refusedId) {
    return refused?.kind === 'transaction'
      ? { row: refused.row, onSaved: () => dispatch(discardRefused(refusedId)) }
      : null;
  }
  if (!id || !books) return { input: { accountId }, opens };
  const row = findTransaction(books.ledger, id);
  if (!row?.instalmentPlanId) return row ? { row } : null;
  const plan = books.tables.instalmentPlan[row.instalmentPlanId];
  const purchase = plan && purchaseOf(plan, books.ledger);
  return purchase ? { row, purchase } : null;
}

function Entry(params: EntryParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const found = useSeed(params);
  // The form keeps what it opened with, so that a sync or its own Delete can't pull it away.
  const [seed, setSeed] = useState(found);
  if (found && !seed) setSeed(found);
  const readOnly = useAppSelector(
    (state) => !!params.id && !!seed?.row && !mayEditEntry(seed.row, selectRoles(state)),
  );
  const hasAccount = useAppSelector((state) => selectWritableAccounts(state).length > 0);
  const stillLoading = useAppSelector(
    ({ replica }) => !replica.complete || (!seed && !isLoaded(replica.books.ledger)),
  );

  if (seed?.row && readOnly) return <ReadOnlyEntry row={seed.row} />;
  if (seed && (seed.row || hasAccount)) return <EntryForm seed={seed} />;
  return (
    <EntryFrame title={t(seed ? 'entry.newTitle' : 'entry.viewTitle')}>
      {stillLoading ? (
        <Waiting message={t('common.loading')} />
      ) : seed ? (
        <EmptyNotice
          icon="wallet"
          title={t('entry.noAccountTitle')}
          message={t('entry.noAccountMessage')}
          action={{
            label: t('home.addFirstAccount'),
            onPress: () => navigation.dispatch(StackActions.replace('AccountForm')),
          }}
        />
      ) : (
        <EmptyNotice icon="search" title={t('entry.goneTitle')} message={t('common.goneMessage')} />
      )}
    </EntryFrame>
  );
}

export function EntryPage({ route: { params } }: StaticScreenProps<EntryParams | undefined>) {
  return <Entry key={JSON.stringify(params ?? {})} {...params} />;
}
