import { plusDays, type Day } from '@cardfold/core/calendar';
import { findEntries, isLoaded, type EntryFilter } from '@cardfold/core/ledger';
import type { Id, Transaction } from '@cardfold/core/rows';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Caption, Stack, Waiting } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useDayName } from '@/hooks/use-day-name';
import { useFormats } from '@/hooks/use-formats';
import { useSearchNames } from '@/hooks/use-search-names';
import { useAppSelector } from '@/hooks/use-store';
import { selectLedger } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';
import { SwipeEntry } from './swipe-entry';
import { useDeleteEntry } from './use-delete-entry';

/** Rows are found a page at a time, so a filter costs the same in a ledger of any size. */
const PAGE = 100;

type Item = Day | Transaction;

const withDayCaptions = (rows: Transaction[]): Item[] =>
  rows.flatMap((row, at): Item[] => (row.date === rows[at - 1]?.date ? [row] : [row.date, row]));

function DayCaption({ day }: { day: Day }) {
  const dayName = useDayName();
  const { isThisYear } = useFormats();
  return (
    <Caption role="heading" aria-level={2} style={styles.caption}>
      {dayName(day, isThisYear(day) ? 'weekdayDayMonth' : 'full')}
    </Caption>
  );
}

interface EntryListProps {
  filter: EntryFilter;
  /** The account whose page this is. */
  accountId?: Id;
  header?: ReactElement;
  empty: ReactElement;
}

/** Transactions by day, opening at today. Later ones are folded above, unless dates or words were asked for. */
export function EntryList({ filter, accountId, header, empty }: EntryListProps) {
  const { t } = useTranslation();
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  const synced = useAppSelector(({ replica }) => replica.complete);
  const names = useSearchNames();
  const deleteEntry = useDeleteEntry();
  const list = useRef<FlashListRef<Item>>(null);
  const [unfolded, setUnfolded] = useState(false);
  const asked = JSON.stringify(filter);
  const [grown, setGrown] = useState({ asked, limit: PAGE });
  const limit = grown.asked === asked ? grown.limit : PAGE;

  // Under a header the filter is changed from inside the list, which then stays where it is.
  const rewinds = !header;
  useEffect(() => {
    if (rewinds) list.current?.scrollToTop();
  }, [asked, rewinds]);

  const folds = !filter.from && !filter.to && !filter.query;
  const later = folds ? findEntries(ledger, { ...filter, from: plusDays(today, 1) }) : [];
  const rows = findEntries(ledger, folds && !unfolded ? { ...filter, to: today } : filter, names, limit);
  const mayBeMore = rows.length === limit;
  const loading = !mayBeMore && !(synced && isLoaded(ledger, filter));

  return (
    <FlashList
      ref={list}
      testID="entry-list"
      data={withDayCaptions(rows)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <DayCaption day={item} />
        ) : (
          <SwipeEntry row={item} accountId={accountId} onDelete={deleteEntry} />
        )
      }
      ListHeaderComponent={
        <Stack>
          {header}
          {later.length > 0 && (
            <ActionButton
              quiet
              compact
              aria-expanded={unfolded}
              icon={unfolded ? 'chevron-down' : 'chevron-up'}
              label={
                unfolded ? t('transactions.foldLater') : t('transactions.later', { count: later.length })
              }
              onPress={() => setUnfolded(!unfolded)}
            />
          )}
        </Stack>
      }
      ListFooterComponent={
        loading ? <Waiting message={t('common.loading')} /> : rows.length + later.length === 0 ? empty : null
      }
      onEndReached={() => mayBeMore && setGrown({ asked, limit: limit + PAGE })}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  caption: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm, display: 'flex' },
});
