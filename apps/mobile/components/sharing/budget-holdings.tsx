import type { Budget } from '@cardfold/core/rows';
import { holdingsByOwner } from '@cardfold/core/sharing';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HoldingList } from '@/components/accounts/holding-list';
import { ActionButton, Label, Section, Stack } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectMemberNames, selectOverview, selectUserId } from '@/src/store/selectors/books';

export function BudgetHoldings({ budget: { id } }: { budget: Budget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAppSelector(selectUserId);
  const names = useAppSelector(selectMemberNames);
  const groups = holdingsByOwner(id, useAppSelector(selectOverview));
  return (
    <Section title={t('places.Accounts')}>
      {groups.map(({ ownerId, holdings }) => (
        <Stack key={ownerId} gap="sm">
          <Label variant="control" tone="secondary">
            {ownerId === userId ? t('sharing.sharedByYou') : t('sharing.sharedBy', { name: names[ownerId] })}
          </Label>
          <HoldingList holdings={holdings} />
        </Stack>
      ))}
      {groups.length === 0 && <Label tone="secondary">{t('sharing.noAccounts')}</Label>}
      <ActionButton
        compact
        quiet={groups.length > 0}
        icon="wallet"
        label={t('sharing.chooseAccounts')}
        onPress={() => navigation.navigate('BudgetAccounts', { id })}
      />
    </Section>
  );
}
