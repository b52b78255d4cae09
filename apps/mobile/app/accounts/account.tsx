import { mayWriteEntries } from '@cardfold/core/ledger';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccountFace } from '@/components/accounts/account-face';
import { EntryList } from '@/components/transactions/entry-list';
import { Banner, EmptyNotice, GonePage, IconButton, Page, Stack } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccountsById, selectRoles } from '@/src/store/selectors/books';

export function AccountPage({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAppSelector((state) => selectAccountsById(state)[id]);
  const role = useAppSelector((state) => selectRoles(state)[id] ?? null);
  if (!account) return <GonePage title={t('places.Accounts')} />;

  const closedBecause = !mayWriteEntries(role)
    ? t('accounts.viewOnly')
    : account.archived
      ? t('accounts.archivedNote')
      : null;
  return (
    <Page
      fixed
      title={account.name}
      actions={
        <>
          {role === 'owner' && (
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
            disabled={closedBecause !== null}
            onPress={() => navigation.navigate('Entry', { accountId: id })}
          />
        </>
      }
    >
      <EntryList
        filter={{ accountIds: [id] }}
        accountId={id}
        header={
          <Stack>
            <AccountFace account={account} />
            {closedBecause !== null && <Banner icon="eye" tone="secondary" message={closedBecause} />}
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
