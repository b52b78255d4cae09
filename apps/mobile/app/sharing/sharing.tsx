import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FirstSync } from '@/components/home/sync-state';
import { BudgetItem } from '@/components/sharing/budget-item';
import { ConnectionNotice } from '@/components/sharing/connection-notice';
import { EmptyNotice, IconButton, Page } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { syncNow } from '@/src/store/actions/sync';
import { selectBudgets } from '@/src/store/selectors/sharing';

export function SharingPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const complete = useAppSelector(({ replica }) => replica.complete);
  const budgets = useAppSelector(selectBudgets);
  const add = () => navigation.navigate('NewBudget');

  if (!complete) {
    return (
      <Page title={t('places.Sharing')}>
        <FirstSync />
      </Page>
    );
  }
  return (
    <Page
      title={t('places.Sharing')}
      actions={<IconButton filled icon="add" label={t('sharing.newBudget')} onPress={add} />}
      onRefresh={() => dispatch(syncNow())}
    >
      <ConnectionNotice />
      {budgets.map((budget) => (
        <BudgetItem key={budget.id} budget={budget} />
      ))}
      {budgets.length === 0 && (
        <EmptyNotice
          icon="people"
          title={t('sharing.emptyTitle')}
          message={t('sharing.emptyMessage')}
          action={{ label: t('sharing.start'), onPress: add }}
        />
      )}
    </Page>
  );
}
