import { instalmentLabel } from '@cardfold/core/cards';
import { effectOn } from '@cardfold/core/ledger';
import type { Id, Transaction } from '@cardfold/core/rows';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Label, ListItem, Money, Tile } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useCategories } from '@/hooks/use-categories';
import { useDayName } from '@/hooks/use-day-name';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccountsById, selectMemberNames, selectTables } from '@/src/store/selectors/books';

interface EntryItemProps {
  row: Transaction;
  /** The account whose page this is. A transfer then shows as that account's gain or loss. */
  accountId?: Id;
  /** For a list that has no day captions. */
  dated?: boolean;
  /** Replaces opening the entry. Null makes the row plain text. */
  onPress?: (() => void) | null;
}

export const EntryItem = memo(function EntryItem({ row, accountId, dated, onPress }: EntryItemProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayName = useDayName();
  const category = useCategories().byId.get(row.categoryId);
  const accounts = useAppSelector(selectAccountsById);
  const plan = useAppSelector((state) => selectTables(state).instalmentPlan[row.instalmentPlanId ?? '']);
  const [from, to] = [accounts[row.accountId ?? ''], accounts[row.toAccountId ?? '']];
  const author = useAppSelector((state) =>
    from?.budgetId || to?.budgetId ? selectMemberNames(state)[row.createdBy ?? ''] : undefined,
  );

  const transfer = row.type === 'transfer';
  const side = (to && to.id === accountId ? to : from) ?? to;
  const effect = side ? effectOn(side.id, row) : 0;
  // Seen from neither end, a transfer is no gain and no loss.
  const neutral = transfer && !accountId && !!from && !!to;

  const kind = transfer
    ? t(to?.type === 'credit' ? 'transactions.cardPayment' : 'entry.modes.transfer')
    : row.adjustment
      ? t('transactions.adjustment')
      : (category?.label ?? t('categoryNames.none'));
  const hidden = t('transactions.privateAccount');
  const details = transfer
    ? [`${from?.name ?? hidden} › ${to?.name ?? hidden}`]
    : [row.note && kind, !accountId && from?.name];
  const detail = details.filter(Boolean).join(' · ');
  const icon = transfer ? 'swap-horizontal' : row.adjustment ? 'construct' : (category?.icon ?? 'pricetag');

  return (
    <ListItem
      leading={<Tile icon={icon} tone="secondary" color={category?.color} />}
      title={row.note || kind}
      titleLines={onPress === null ? undefined : 1}
      detail={
        <View style={styles.details}>
          {detail !== '' && (
            <Label variant="detail" tone="secondary" numberOfLines={1}>
              {detail}
            </Label>
          )}
          {plan && <Badge tone="accent" label={instalmentLabel(plan, row)} />}
          {row.refund && <Badge tone="income" label={t('entry.modes.refund')} />}
          {author !== undefined && <Badge icon="person" label={author} />}
        </View>
      }
      trailing={
        <View style={styles.figures}>
          {side && (
            <Money
              minor={neutral ? Math.abs(effect) : effect}
              currency={side.currency}
              signed={!neutral}
              tone={transfer || row.adjustment ? 'text' : effect > 0 ? 'income' : 'expense'}
            />
          )}
          {dated && (
            <Label variant="small" tone="secondary">
              {dayName(row.date)}
            </Label>
          )}
        </View>
      }
      onPress={
        onPress === undefined ? () => navigation.navigate('Entry', { id: row.id }) : (onPress ?? undefined)
      }
    />
  );
});

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm, rowGap: 2 },
  figures: { alignItems: 'flex-end', maxWidth: '100%' },
});
