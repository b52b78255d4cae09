import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstSync } from '@/components/home/sync-state';
import { ConnectionNotice } from '@/components/sharing/connection-notice';
import {
  ActionButton,
  Banner,
  Label,
  ListItem,
  ListSurface,
  Page,
  useAsk,
  useConfirm,
} from '@/components/ui';
import { useOnce } from '@/hooks/use-once';
import { useAttempt } from '@/hooks/use-save';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { deleteUser } from '@/src/store/actions/sharing';
import { selectBudgets } from '@/src/store/selectors/sharing';
import { selectUser } from '@/src/store/selectors/user';

export function DeleteAccountPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const once = useOnce();
  const [busy, setBusy] = useState(false);
  const complete = useAppSelector(({ replica }) => replica.complete);
  const user = useAppSelector(selectUser);
  const budgets = useAppSelector(selectBudgets);

  const owned = budgets.filter(({ ownerId }) => ownerId === user?.id);
  const names = owned.map(({ name }) => t('deletion.quoted', { name })).join(', ');
  const budgetWarning = owned.length > 0 ? t('deletion.budgets', { count: owned.length, names }) : null;

  const showExport = () => navigation.navigate('Export');
  const remove = async () => {
    const answer =
      (await confirm({
        title: t('deletion.firstTitle'),
        message: [t('deletion.firstMessage', { email: user?.email }), budgetWarning].join(' ').trim(),
        action: t('deletion.goOn'),
      })) &&
      (await ask({
        title: t('deletion.lastTitle'),
        message: t('deletion.lastMessage'),
        // On a phone the second choice lies where Continue was, so a double tap deletes nothing.
        choices: [
          { value: 'delete', label: t('deletion.forGood'), destructive: true },
          { value: 'export', label: t('deletion.exportFirst') },
        ],
        cancel: t('deletion.keep'),
      }));
    if (answer === 'export') showExport();
    if (answer !== 'delete') return false;
    setBusy(true);
    return attempt(dispatch(deleteUser()).finally(() => setBusy(false)));
  };

  // Until then the warning could leave a budget out.
  if (!complete) {
    return (
      <Page title={t('places.DeleteAccount')}>
        <FirstSync />
      </Page>
    );
  }
  return (
    <Page
      title={t('places.DeleteAccount')}
      footer={
        <ActionButton tone="expense" label={t('deletion.start')} busy={busy} onPress={() => once(remove)} />
      }
    >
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
        onPress={showExport}
      />
    </Page>
  );
}
