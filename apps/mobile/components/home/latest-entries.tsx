import { rowsIn } from '@cardfold/core/ledger';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { EntryItem } from '@/components/transactions/entry-item';
import { useShowEntries } from '@/components/transactions/filter-params';
import { Label, LinkButton, ListSurface, Section } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectLedger } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';

const SHOWN = 6;

export function LatestEntries() {
  const { t } = useTranslation();
  const showEntries = useShowEntries();
  const rows = useAppSelector(
    (state) => rowsIn(selectLedger(state), { to: selectToday(state) }, undefined, SHOWN),
    shallowEqual,
  );
  return (
    <Section
      title={t('home.latest')}
      action={rows.length > 0 && <LinkButton label={t('common.seeAll')} onPress={() => showEntries({})} />}
    >
      {rows.length === 0 ? (
        <Label tone="secondary">{t('transactions.emptyMessage')}</Label>
      ) : (
        <ListSurface>
          {rows.map((row) => (
            <EntryItem key={row.id} row={row} dated />
          ))}
        </ListSurface>
      )}
    </Section>
  );
}
