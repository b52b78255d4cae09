import { balanceOf, laterPartOf } from '@cardfold/core/ledger';
import type { Account } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Glyph, Inline, Label, Money, Rise } from '@/components/ui';
import { HERO, RADIUS, SPACE, swatchOf } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectLedger } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';
import { ACCOUNT_ICONS } from './account-look';

export function AccountFace({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const ledger = useAppSelector(selectLedger);
  const later = laterPartOf(account.id, ledger, useAppSelector(selectToday));
  return (
    <Rise style={[styles.face, { backgroundColor: swatchOf(account) }]}>
      <Inline spread>
        <Label variant="control" color={HERO.text}>
          {t(`accounts.types.${account.type}`)}
        </Label>
        <Glyph icon={ACCOUNT_ICONS[account.type]} size={24} color={HERO.text} />
      </Inline>
      <View testID="account-balance">
        <Caption color={HERO.text}>{t('accounts.balance')}</Caption>
        <Money size={34} color={HERO.text} minor={balanceOf(account, ledger)} currency={account.currency} />
        {later !== 0 && (
          <Label variant="small" color={HERO.text}>
            {t('accounts.includesLater', { amount: money(later, account.currency, { signed: true }) })}
          </Label>
        )}
      </View>
    </Rise>
  );
}

const styles = StyleSheet.create({
  face: { borderRadius: RADIUS.sheet, padding: SPACE.gutter, gap: SPACE.xl },
});
