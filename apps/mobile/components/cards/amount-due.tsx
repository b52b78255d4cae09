import type { Card, Position } from '@cardfold/core/cards';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccountAccess } from '@/components/accounts/use-account-access';
import { ActionButton, Banner, Caption, Inline, Label, Money, Surface } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { FigureLine } from './figure-line';
import { StatusBadge } from './status-badge';
import { useCardWords } from './use-card-words';

/** What the last statement still asks for, and the way to record paying it. */
export function AmountDue({ card, position }: { card: Card; position: Position }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money, day } = useFormats();
  const { distance } = useCardWords();
  const { mayAdd } = useAccountAccess(card);
  const { last, amountDue, minimum, overdue, nextPayment, scheduled, used } = position;
  const { currency } = card;
  const late = last.status === 'overdue';

  return (
    <Surface testID="last-statement">
      <View>
        <Inline spread wrap>
          <Caption role="heading" aria-level={2}>
            {t('cards.lastStatement')}
          </Caption>
          {last.closingDebt > 0 && <StatusBadge bill={last} />}
        </Inline>
        {amountDue > 0 && (
          <>
            <Money size={28} tone={late ? 'expense' : 'text'} minor={amountDue} currency={currency} />
            <Label variant="detail" tone={late ? 'expense' : 'secondary'}>
              {`${t('cards.dueOn', { date: day(last.due) })} · ${distance(last.due)}`}
            </Label>
          </>
        )}
      </View>
      {amountDue === 0 && (
        <View>
          <Label variant="heading">{t('cards.nothingDue')}</Label>
          {nextPayment && (
            <Label variant="detail" tone="secondary">
              {t('cards.nextSoFar', {
                amount: money(nextPayment.remaining, currency),
                date: day(nextPayment.due),
              })}
            </Label>
          )}
        </View>
      )}
      {amountDue > 0 && minimum !== null && minimum > 0 && (
        <FigureLine label={t('cards.minimum')} minor={minimum} currency={currency} />
      )}
      {amountDue > 0 && minimum === 0 && (
        <Label variant="detail" tone="income">
          {t('cards.minimumMet')}
        </Label>
      )}
      {scheduled > 0 && <FigureLine label={t('cards.scheduled')} minor={scheduled} currency={currency} />}
      {overdue && !late && (
        <Banner
          icon="alert-circle"
          tone="expense"
          message={t('cards.olderOverdue', {
            amount: money(overdue.remaining, currency),
            date: day(overdue.due),
          })}
        />
      )}
      {mayAdd && used > 0 && (
        <ActionButton
          icon="arrow-redo"
          quiet={amountDue === 0}
          label={t('payment.title')}
          onPress={() => navigation.navigate('CardPayment', { id: card.id })}
        />
      )}
    </Surface>
  );
}
