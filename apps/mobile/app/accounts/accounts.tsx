import { balanceOf } from '@cardfold/core/ledger';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HoldingList, SharedHoldings } from '@/components/accounts/holding-list';
import { EmptyNotice, IconButton, Page, Section } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccounts, selectLedger, selectOverview, selectRoles } from '@/src/store/selectors/books';

export function AccountsPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useAppSelector(selectLedger);
  const roles = useAppSelector(selectRoles);
  const open = useAppSelector(selectOverview).holdings.filter(({ account }) => !account.archived);
  const archived = useAppSelector(selectAccounts)
    .filter((account) => account.archived && roles[account.id] === 'owner')
    .map((account) => ({ account, balance: balanceOf(account, ledger), value: null }));
  const add = () => navigation.navigate('AccountForm');

  return (
    <Page
      title={t('places.Accounts')}
      actions={<IconButton filled icon="add" label={t('accounts.add')} onPress={add} />}
    >
      {open.length > 0 ? (
        <HoldingList holdings={open} />
      ) : (
        <EmptyNotice
          icon="card"
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
          action={{ label: t('home.addFirstAccount'), onPress: add }}
        />
      )}
      <SharedHoldings />
      {archived.length > 0 && (
        <Section title={t('accounts.archived')}>
          <HoldingList holdings={archived} />
        </Section>
      )}
    </Page>
  );
}
