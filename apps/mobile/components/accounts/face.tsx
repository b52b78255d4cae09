import type { Account } from '@cardfold/core/rows';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph, Inline, Label, Rise } from '@/components/ui';
import { HERO, RADIUS, SPACE, swatchOf } from '@/constants/theme';
import { ACCOUNT_ICONS } from './account-look';

/** A card in the account's colour. Its shading only darkens, so white text keeps its contrast. */
export function Face({ account, children }: { account: Account; children: ReactNode }) {
  const { t } = useTranslation();
  const color = swatchOf(account);
  return (
    <Rise style={[styles.ground, { backgroundColor: color, boxShadow: `0 14px 28px -12px ${color}99` }]}>
      <LinearGradient colors={[`${color}00`, HERO.inset]} start={[0, 0]} end={[1, 1]} style={styles.face}>
        <View style={styles.arc} />
        <Inline spread wrap>
          <Inline>
            <Glyph icon={ACCOUNT_ICONS[account.type]} color={HERO.text} />
            <Label variant="control" color={HERO.text}>
              {t(`accounts.types.${account.type}`)}
            </Label>
          </Inline>
          {account.last4 !== null && (
            <Label variant="figure" color={HERO.text}>
              {t('accounts.ending', { digits: account.last4 })}
            </Label>
          )}
        </Inline>
        {children}
      </LinearGradient>
    </Rise>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: RADIUS.sheet },
  face: { borderRadius: RADIUS.sheet, padding: SPACE.gutter, gap: SPACE.gutter, overflow: 'hidden' },
  arc: {
    position: 'absolute',
    top: -110,
    right: -90,
    width: 260,
    height: 260,
    borderRadius: RADIUS.round,
    borderWidth: 44,
    borderColor: HERO.inset,
    opacity: 0.45,
  },
});
