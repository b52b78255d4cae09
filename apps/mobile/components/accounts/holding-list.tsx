import { isCard } from '@cardfold/core/cards';
import type { Holding } from '@cardfold/core/ledger';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardStanding } from '@/components/cards/card-standing';
import { ListItem, ListSurface, Money, Section } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectOverview } from '@/src/store/selectors/books';
import { selectMainCurrency } from '@/src/store/selectors/user';
import { AccountTile } from './account-look';

const HoldingItem = memo(function HoldingItem({ account, balance, value }: Holding) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const main = useAppSelector(selectMainCurrency);
  return (
    <ListItem
      role="link"
      leading={<AccountTile account={account} />}
      title={account.name}
      titleLines={2}
      detail={t(account.archived ? 'accounts.archived' : `accounts.types.${account.type}`)}
      trailing={
        <View style={styles.figures}>
          <Money minor={balance} currency={account.currency} />
          {account.currency !== main && value !== null && (
            <Money variant="small" tone="secondary" minor={value} currency={main} />
          )}
        </View>
      }
      onPress={() => navigation.navigate('Account', { id: account.id })}
    >
      {isCard(account) && (!account.archived || balance !== 0) && <CardStanding card={account} />}
    </ListItem>
  );
});

export function HoldingList({ holdings }: { holdings: readonly Holding[] }) {
  return (
    <ListSurface>
      {holdings.map((holding) => (
        <HoldingItem key={holding.account.id} {...holding} />
      ))}
    </ListSurface>
  );
}

/** Other people's accounts, under each budget's name with their own subtotal. */
export function SharedHoldings() {
  const { shared } = useAppSelector(selectOverview);
  const main = useAppSelector(selectMainCurrency);
  return shared.map(({ budget, holdings, total }) => (
    <Section
      key={budget.id}
      title={budget.name}
      action={<Money variant="control" tone="secondary" minor={total} currency={main} />}
    >
      <HoldingList holdings={holdings} />
    </Section>
  ));
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', maxWidth: '100%' } });
