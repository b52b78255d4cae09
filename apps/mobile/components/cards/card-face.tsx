import type { Card, PeriodTotal } from '@cardfold/core/cards';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Face } from '@/components/accounts/face';
import { Caption, Inline, Label, Money } from '@/components/ui';
import { HERO } from '@/constants/theme';
import { useCardWords } from './use-card-words';

export function CardFace({ card, current }: { card: Card; current: PeriodTotal }) {
  const { t } = useTranslation();
  const { span, distance } = useCardWords();
  return (
    <Face account={card}>
      <View testID="current-period">
        <Caption color={HERO.text}>{t('cards.currentStatement')}</Caption>
        <Money size={34} color={HERO.text} minor={current.total} currency={card.currency} />
        <Inline spread wrap style={styles.dates}>
          <Label variant="control" color={HERO.text}>
            {span(current)}
          </Label>
          <Label variant="detail" color={HERO.text}>
            {t('cards.closesWhen', { when: distance(current.closes) })}
          </Label>
        </Inline>
      </View>
    </Face>
  );
}

const styles = StyleSheet.create({ dates: { rowGap: 0 } });
