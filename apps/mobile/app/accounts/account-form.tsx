import type { Account } from '@cardfold/core/rows';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccountFields } from '@/components/accounts/account-fields';
import { AccountRemoval } from '@/components/accounts/account-removal';
import { useAccountForm } from '@/components/accounts/use-account-form';
import { ActionButton, GonePage, Page } from '@/components/ui';
import { useEnterSaves } from '@/hooks/use-enter-saves';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useLingering } from '@/hooks/use-lingering';
import { useSave } from '@/hooks/use-save';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccountsById, selectRoles } from '@/src/store/selectors/books';
import { selectMainCurrency } from '@/src/store/selectors/user';

function AccountEditor({ account }: { account: Account | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSave();
  const { form, submit } = useAccountForm(account, useAppSelector(selectMainCurrency));
  const leave = useLeaveGuard(form.isDirty);

  const finish = () => submit(save, leave);
  useEnterSaves(finish);
  // The page underneath is the deleted account's own.
  const leaveBoth = () => leave(() => navigation.dispatch(StackActions.pop(2)));

  return (
    <Page
      title={t(account ? 'accounts.edit' : 'accounts.newTitle')}
      footer={<ActionButton label={t('common.save')} onPress={finish} />}
    >
      <AccountFields form={form} account={account} />
      {account && <AccountRemoval account={account} onArchived={() => leave()} onDeleted={leaveBoth} />}
    </Page>
  );
}

export function AccountFormPage({ route }: StaticScreenProps<{ id?: string } | undefined>) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const stored = useAppSelector((state) =>
    id && selectRoles(state)[id] === 'owner' ? selectAccountsById(state)[id] : undefined,
  );
  const account = useLingering(stored);
  return id && !account ? (
    <GonePage title={t('accounts.edit')} />
  ) : (
    <AccountEditor key={id} account={account} />
  );
}
