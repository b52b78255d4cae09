import { balanceOf, laterPartOf } from '@cardfold/core/ledger';
import type { Account } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Label, Money } from '@/components/ui';
import { HERO } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectLedger } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';
import { Face } from './face';

export function AccountFace({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const ledger = useAppSelector(selectLedger);
  const later = laterPartOf(account.id, ledger, useAppSelector(selectToday));
  return (
    <Face account={account}>
      <View testID="account-balance">
        <Caption color={HERO.text}>{t('accounts.balance')}</Caption>
        <Money size={34} color={HERO.text} minor={balanceOf(account, ledger)} currency={account.currency} />
        {later !== 0 && (
          <Label variant="small" color={HERO.text}>
            {t('accounts.includesLater', { amount: money(later, account.currency, { signed: true }) })}
          </Label>
        )}
      </View>
    </Face>
  );
}
