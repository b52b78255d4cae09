import { findEntries, findTransaction, isLoaded } from '@cardfold/core/ledger';
import type { Id } from '@cardfold/core/rows';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryItem } from '@/components/transactions/entry-item';
import {
  ActionButton,
  Banner,
  Label,
  LinkButton,
  ListSurface,
  Panel,
  SearchBox,
  Section,
} from '@/components/ui';
import { useSearchNames } from '@/hooks/use-search-names';
import { useAppSelector } from '@/hooks/use-store';
import { selectLedger } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';

const OFFERED = 20;

function EntryChooser({ onChoose, onClose }: { onChoose: (id: Id) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const today = useAppSelector(selectToday);
  const rows = findEntries(
    useAppSelector(selectLedger),
    query ? { query } : { to: today },
    useSearchNames(),
    OFFERED,
  );
  return (
    <Panel
      title={t('notes.link')}
      onClose={onClose}
      pinned={<SearchBox label={t('transactions.search')} value={typed} onChangeText={setTyped} />}
    >
      {rows.length === 0 ? (
        <Label tone="secondary" centered>
          {t('common.noMatches')}
        </Label>
      ) : (
        <ListSurface>
          {rows.map((row) => (
            <EntryItem key={row.id} row={row} dated onPress={() => onChoose(row.id)} />
          ))}
        </ListSurface>
      )}
    </Panel>
  );
}

/** The entry that a note is linked to, or a way to choose one. */
export function EntryLink({
  transactionId,
  onChange,
}: {
  transactionId: Id | null;
  onChange: (id: Id | null) => void;
}) {
  const { t } = useTranslation();
  const ledger = useAppSelector(selectLedger);
  const [choosing, setChoosing] = useState(false);

  if (transactionId === null) {
    const choose = (id: Id) => {
      setChoosing(false);
      onChange(id);
    };
    return (
      <>
        <ActionButton quiet icon="link" label={t('notes.link')} onPress={() => setChoosing(true)} />
        {choosing && <EntryChooser onChoose={choose} onClose={() => setChoosing(false)} />}
      </>
    );
  }
  const row = findTransaction(ledger, transactionId);
  return (
    <Section
      title={t('notes.linked')}
      action={<LinkButton label={t('notes.unlink')} onPress={() => onChange(null)} />}
    >
      {row ? (
        <ListSurface>
          <EntryItem row={row} dated />
        </ListSurface>
      ) : (
        <Banner tone="secondary" message={t(isLoaded(ledger) ? 'common.goneMessage' : 'common.loading')} />
      )}
    </Section>
  );
}
