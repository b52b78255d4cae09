import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Caption, Glyph, Inline, Label, Money, Rise, Stack } from '@/components/ui';
import { HERO, RADIUS, SPACE } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';
import { useLargeText } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { selectOverview } from '@/src/store/selectors/books';
import { selectToday, selectValuation } from '@/src/store/selectors/user';

const SIDES = [
  ['income', 'arrow-down'],
  ['spending', 'arrow-up'],
] as const;

export function BalanceCard() {
  const { t } = useTranslation();
  const formats = useFormats();
  const large = useLargeText();
  const overview = useAppSelector(selectOverview);
  const today = useAppSelector(selectToday);
  const { currency, rates } = useAppSelector(selectValuation);

  return (
    <Stack gap="lg">
      <Rise style={styles.glow}>
        <LinearGradient colors={HERO.gradient} start={[0, 0]} end={[1, 1]} style={styles.card}>
          <View testID="total-balance">
            <Caption color={HERO.text}>{t('home.totalBalance')}</Caption>
            <Money size={38} color={HERO.text} minor={overview.total} currency={currency} />
            {overview.usesRates && rates && (
              <Label variant="small" color={HERO.text}>
                {t('home.ratesAsOf', { time: formats.moment(rates.fetchedAt) })}
              </Label>
            )}
          </View>
          <View style={styles.month}>
            <Inline gap="md" wrap>
              {SIDES.map(([side, icon]) => (
                <Inline key={side} testID={`month-${side}`} style={large ? styles.line : styles.fill}>
                  <View style={styles.arrow}>
                    <Glyph icon={icon} size={16} color={HERO.text} />
                  </View>
                  <View style={styles.fill}>
                    <Label variant="small" color={HERO.text}>
                      {t(`common.${side}`)}
                    </Label>
                    <Money size={16} color={HERO.text} minor={overview[side]} currency={currency} />
                  </View>
                </Inline>
              ))}
            </Inline>
            <Inline testID="month-net" spread wrap style={styles.net}>
              <Label variant="small" color={HERO.text}>
                {t('home.monthNet', { month: formats.capitalised(formats.day(today, 'month')) })}
              </Label>
              <Money signed variant="control" color={HERO.text} minor={overview.net} currency={currency} />
            </Inline>
          </View>
        </LinearGradient>
      </Rise>
      {overview.unrated.length > 0 && (
        <Banner tone="warning" message={t('home.unrated', { currencies: overview.unrated.join(', ') })} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  glow: { borderRadius: RADIUS.sheet, boxShadow: HERO.glow },
  card: { borderRadius: RADIUS.sheet, padding: SPACE.gutter, gap: SPACE.lg },
  month: { backgroundColor: HERO.inset, borderRadius: RADIUS.control, padding: SPACE.md, gap: SPACE.md },
  fill: { flex: 1 },
  line: { width: '100%' },
  arrow: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: HERO.line,
  },
  net: { borderTopWidth: 1, borderColor: HERO.line, paddingTop: SPACE.sm },
});
