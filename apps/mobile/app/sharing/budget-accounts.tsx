import type { Account, Budget } from '@cardfold/core/rows';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccountTile } from '@/components/accounts/account-look';
import { ConnectionNotice } from '@/components/sharing/connection-notice';
import { useSharingCall } from '@/components/sharing/use-sharing-call';
import { WithBudget } from '@/components/sharing/with-budget';
import { ActionButton, Label, ListSurface, Page, SwitchItem, useAsk } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccounts, selectUserId } from '@/src/store/selectors/books';
import { selectBudget } from '@/src/store/selectors/sharing';

function AccountSwitch({ account, budget }: { account: Account; budget: Budget }) {
  const { t } = useTranslation();
  const ask = useAsk();
  const { call, busy } = useSharingCall();
  const shared = account.budgetId === budget.id;
  const other = useAppSelector((state) => (shared ? undefined : selectBudget(state, account.budgetId ?? '')));

  // Asked first, because what members have seen can't be taken back.
  const share = async () => {
    const names = { budget: budget.name, other: other?.name };
    const sure = await ask({
      title: t('sharing.shareTitle', { name: account.name }),
      message: t(other ? 'sharing.moveMessage' : 'sharing.shareMessage', names),
      choices: [{ value: true, label: t('sharing.share') }],
    });
    if (sure) await call((backend) => backend.shareAccount(budget.id, account.id));
  };
  const unshare = () => call((backend) => backend.unshareAccount(budget.id, account.id));

  return (
    <SwitchItem
      leading={<AccountTile account={account} />}
      title={account.name}
      detail={
        other ? t('sharing.sharedIn', { name: other.name }) : t(shared ? 'sharing.shared' : 'sharing.private')
      }
      value={shared}
      disabled={busy}
      onChange={(on) => void (on ? share() : unshare())}
    />
  );
}

function AccountSwitches({ budget }: { budget: Budget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAppSelector(selectUserId);
  const accounts = useAppSelector(selectAccounts).filter(
    ({ ownerId, archived, budgetId }) => ownerId === userId && (!archived || budgetId === budget.id),
  );
  return (
    <Page title={t('sharing.chooseAccounts')}>
      <ConnectionNotice />
      <Label tone="secondary">{t('sharing.accountsIntro', { name: budget.name })}</Label>
      {accounts.length > 0 && (
        <ListSurface>
          {accounts.map((account) => (
            <AccountSwitch key={account.id} account={account} budget={budget} />
          ))}
        </ListSurface>
      )}
      <ActionButton
        quiet
        icon="add"
        label={t('accounts.add')}
        onPress={() => navigation.navigate('AccountForm')}
      />
    </Page>
  );
}

export function BudgetAccountsPage({ route }: StaticScreenProps<{ id: string }>) {
  return <WithBudget id={route.params.id} page={AccountSwitches} />;
}
