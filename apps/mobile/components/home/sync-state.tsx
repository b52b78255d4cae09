import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Banner, EmptyNotice, Waiting } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { syncNow } from '@/src/store/actions/sync';
import { selectRefusedGroups, selectWaitingCount } from '@/src/store/selectors/books';

/** Says nothing while all is well. */
export function SyncBadge() {
  const { t } = useTranslation();
  const trouble = useAppSelector(({ sync }) => sync.trouble);
  const waiting = useAppSelector((state) =>
    trouble || selectWaitingCount(state) > 1 ? selectWaitingCount(state) : 0,
  );
  return (
    <View role="status" style={styles.badges}>
      {trouble && (
        <Badge icon="cloud-offline" label={t(trouble === 'offline' ? 'sync.offline' : 'sync.paused')} />
      )}
      {waiting > 0 && <Badge icon="cloud-upload" label={t('sync.waiting', { count: waiting })} />}
    </View>
  );
}

/** What needs the user to act. */
export function SyncProblems() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refused = useAppSelector((state) => selectRefusedGroups(state).length);
  const storageFails = useAppSelector(({ sync }) => sync.trouble === 'storage');
  return (
    <>
      {refused > 0 && (
        <Banner
          tone="expense"
          icon="alert-circle"
          message={t('sync.refused', { count: refused })}
          action={{ label: t('sync.review'), onPress: () => navigation.navigate('Unsaved') }}
        />
      )}
      {storageFails && <Banner tone="expense" icon="alert-circle" message={t('failures.storage')} />}
    </>
  );
}

/** Stands in for Home until everything has arrived, since half a ledger gives wrong balances. */
export function FirstSync() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { trouble, fetchedRows } = useAppSelector(({ sync }) => sync);
  if (!trouble)
    return (
      <Waiting message={fetchedRows > 0 ? t('sync.fetched', { rows: fetchedRows }) : t('sync.fetching')} />
    );
  return (
    <EmptyNotice
      icon="cloud-offline"
      title={t('sync.firstTitle')}
      message={t('sync.firstMessage')}
      action={{ label: t('common.retry'), onPress: () => void dispatch(syncNow()) }}
    />
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1, alignItems: 'flex-end', gap: 2 } });
