import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FirstSync } from '@/components/home/sync-state';
import { ConnectionNotice } from '@/components/sharing/connection-notice';
import { DeletionSteps } from '@/components/sharing/deletion-steps';
import { ActionButton, Banner, Label, ListItem, ListSurface, Page } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectBudgets } from '@/src/store/selectors/sharing';
import { selectUser } from '@/src/store/selectors/user';

export function DeleteAccountPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const complete = useAppSelector(({ replica }) => replica.complete);
  const user = useAppSelector(selectUser);
  const budgets = useAppSelector(selectBudgets);

  // Until then the warning could leave a budget out.
  if (!complete) {
    return (
      <Page title={t('places.DeleteAccount')}>
        <FirstSync />
      </Page>
    );
  }

  const owned = budgets.filter(({ ownerId }) => ownerId === user?.id);
  const names = owned.map(({ name }) => t('deletion.quoted', { name })).join(', ');
  const budgetWarning = owned.length > 0 ? t('deletion.budgets', { count: owned.length, names }) : null;
  const warning = [t('deletion.firstMessage', { email: user?.email }), budgetWarning]
    .filter(Boolean)
    .join(' ');
  return (
    <Page title={t('places.DeleteAccount')} footer={<DeletionSteps warning={warning} />}>
      <ConnectionNotice />
      <Label tone="secondary">{t('deletion.intro')}</Label>
      {budgetWarning !== null && <Banner tone="warning" icon="warning" message={budgetWarning} />}
      <ListSurface>
        <ListItem icon="wallet" title={t('deletion.records')} detail={t('deletion.recordsDetail')} />
        <ListItem icon="mail" title={t('deletion.identity')} detail={t('deletion.identityDetail')} />
        {budgets.length > 0 && (
          <ListItem
            icon="people"
            title={t('deletion.memberships')}
            detail={t('deletion.membershipsDetail')}
          />
        )}
      </ListSurface>
      <ActionButton
        quiet
        role="link"
        icon="download"
        label={t('deletion.exportFirst')}
        onPress={() => navigation.navigate('Export')}
      />
    </Page>
  );
}
