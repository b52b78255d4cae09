import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DraftsNotice } from '@/components/drafts/drafts-notice';
import { BalanceCard } from '@/components/home/balance-card';
import { HomeAccounts } from '@/components/home/home-accounts';
import { LatestEntries } from '@/components/home/latest-entries';
import { FirstSync, SyncBadge, SyncProblems } from '@/components/home/sync-state';
import { NextReminders } from '@/components/reminders/next-reminders';
import { Columns, EmptyNotice, Page } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { fetchRates } from '@/src/store/actions/device';
import { syncNow } from '@/src/store/actions/sync';
import { selectAccounts } from '@/src/store/selectors/books';

function Overview() {
  return (
    <Columns
      first={
        <>
          <BalanceCard />
          <DraftsNotice />
          <HomeAccounts />
        </>
      }
      second={
        <>
          <NextReminders />
          <LatestEntries />
        </>
      }
    />
  );
}

function NoAccounts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <DraftsNotice />
      <EmptyNotice
        icon="card"
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
        action={{ label: t('home.addFirstAccount'), onPress: () => navigation.navigate('AccountForm') }}
      />
      <NextReminders />
    </>
  );
}

export function HomePage() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const complete = useAppSelector(({ replica }) => replica.complete);
  const hasAccounts = useAppSelector((state) => selectAccounts(state).length > 0);
  return (
    <Page
      broad
      title={t('places.Home')}
      actions={<SyncBadge />}
      onRefresh={() => Promise.allSettled([dispatch(syncNow()), dispatch(fetchRates())])}
    >
      <SyncProblems />
      {!complete ? <FirstSync /> : hasAccounts ? <Overview /> : <NoAccounts />}
    </Page>
  );
}
