import type { Card } from '@cardfold/core/cards';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Inline, Label, Meter, Stack } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFormats } from '@/hooks/use-formats';
import { usePosition } from './use-card';

const NEARLY_FULL = 0.9;

/** Under a card's row in a list: its limit bar, what is available, and what is due when. */
export function CardStanding({ card }: { card: Card }) {
  const { t } = useTranslation();
  const { money, day } = useFormats();
  const { usage, available, amountDue, overdue, nextPayment } = usePosition(card);
  const bill = overdue ?? nextPayment;
  const figures = bill && { amount: money(bill.remaining, card.currency), date: day(bill.due) };

  return (
    <Stack gap="sm">
      <Meter
        label={t('cards.limitUsed')}
        fraction={usage}
        tone={available < 0 ? 'expense' : usage >= NEARLY_FULL ? 'warning' : 'accent'}
      />
      <Inline spread wrap style={styles.line}>
        <Label variant="small" tone={available < 0 ? 'expense' : 'secondary'}>
          {t('cards.amountAvailable', { amount: money(available, card.currency) })}
        </Label>
        {figures &&
          (overdue ? (
            <Badge icon="alert-circle" tone="expense" label={t('cards.amountOverdue', figures)} />
          ) : amountDue > 0 ? (
            <Badge icon="time" tone="warning" label={t('cards.amountDueOn', figures)} />
          ) : (
            <Label variant="small" tone="secondary">
              {t('cards.amountDueOn', figures)}
            </Label>
          ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { rowGap: SPACE.xs } });
