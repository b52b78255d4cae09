import { isCard } from '@cardfold/core/cards';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccountFace } from '@/components/accounts/account-face';
import { useAccountAccess } from '@/components/accounts/use-account-access';
import { useSyncedAccount } from '@/components/accounts/use-synced-account';
import { CardDetail } from '@/components/cards/card-detail';
import { EntryList } from '@/components/transactions/entry-list';
import { ActionButton, Banner, EmptyNotice, GonePage, IconButton, Page, Stack } from '@/components/ui';

export function AccountPage({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useSyncedAccount(id);
  const { isOwner, mayAdd, closedBecause } = useAccountAccess(account);
  if (!account) return <GonePage title={t('places.Accounts')} />;

  const notice = closedBecause !== null && <Banner icon="eye" tone="secondary" message={closedBecause} />;
  const actions = (
    <>
      {isOwner && (
        <IconButton
          icon="create-outline"
          label={t('accounts.edit')}
          onPress={() => navigation.navigate('AccountForm', { id })}
        />
      )}
      <IconButton
        filled
        icon="add"
        label={t('accounts.addEntry')}
        disabled={!mayAdd}
        onPress={() => navigation.navigate('Entry', { accountId: id })}
      />
    </>
  );

  if (isCard(account)) {
    return (
      <Page broad title={account.name} actions={actions}>
        {notice}
        <CardDetail key={id} card={account} />
      </Page>
    );
  }
  return (
    <Page fixed title={account.name} actions={actions}>
      <EntryList
        filter={{ accountIds: [id] }}
        accountId={id}
        header={
          <Stack gap="lg">
            <AccountFace account={account} />
            {notice || (
              <ActionButton
                quiet
                compact
                icon="construct"
                label={t('matching.trueBalance')}
                onPress={() => navigation.navigate('TrueBalance', { id })}
              />
            )}
          </Stack>
        }
        empty={
          <EmptyNotice
            icon="receipt"
            title={t('transactions.emptyTitle')}
            message={t('accounts.noEntries')}
          />
        }
      />
    </Page>
  );
}
