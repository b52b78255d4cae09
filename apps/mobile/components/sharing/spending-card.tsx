import type { Report } from '@cardfold/core/reports';
import type { LimitStanding } from '@cardfold/core/sharing';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Glyph, Inline, Label, Meter, Money, Rise, Stack } from '@/components/ui';
import { HERO, PALETTES, RADIUS, SPACE } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';
import { PaletteContext } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { selectRates } from '@/src/store/selectors/user';
import { useLimitWords } from './use-limit-words';

/** The dark palette's bright fills stand out on the gradient in either theme. */
const ON_GRADIENT = { ...PALETTES.dark, text: HERO.text, secondary: HERO.text, border: HERO.line };

export function SpendingCard({ report, standing }: { report: Report; standing: LimitStanding | null }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const rates = useAppSelector(selectRates);
  const limitWords = useLimitWords(report.currency);
  return (
    <PaletteContext value={ON_GRADIENT}>
      <Rise style={styles.shadow}>
        <LinearGradient colors={HERO.gradient} start={[0, 0]} end={[1, 1]} style={styles.face}>
          <View testID="budget-spending">
            <Caption>{t('sharing.spentThisMonth')}</Caption>
            <Money size={38} minor={report.amount} currency={report.currency} />
            {report.usesRates && rates && (
              <Label variant="small">{t('home.ratesAsOf', { time: formats.moment(rates.fetchedAt) })}</Label>
            )}
          </View>
          {standing && (
            <Stack gap="sm" style={styles.limit}>
              <Inline spread wrap>
                <Label variant="control">{t('sharing.limit')}</Label>
                <Label variant="control">{formats.percent(standing.fraction)}</Label>
              </Inline>
              <Meter
                label={t('sharing.limit')}
                fraction={standing.fraction}
                tone={standing.left < 0 ? 'expense' : 'income'}
              />
              <Inline>
                {standing.left < 0 && <Glyph icon="alert-circle" size={18} />}
                <Label variant="detail">{limitWords(standing)}</Label>
              </Inline>
            </Stack>
          )}
        </LinearGradient>
      </Rise>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.sheet, boxShadow: HERO.glow },
  face: { borderRadius: RADIUS.sheet, padding: SPACE.gutter, gap: SPACE.lg },
  limit: { backgroundColor: HERO.inset, borderRadius: RADIUS.control, padding: SPACE.md },
});
