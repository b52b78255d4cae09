import { instalmentLabel, periodHolding, type Card, type Purchase } from '@cardfold/core/cards';
import { minorOf } from '@cardfold/core/money';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSurface, Money, Section, Tile } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/src/store/selectors/user';
import { useCardWords } from './use-card-words';

/** Every instalment of a purchase, under the name of the statement that holds it. */
export function PlanSchedule({ card, purchase: { plan, rows } }: { card: Card; purchase: Purchase }) {
  const { t } = useTranslation();
  const { day } = useFormats();
  const { statementName } = useCardWords();
  const today = useAppSelector(selectToday);
  return (
    <Section title={t('plans.instalments')}>
      <ListSurface>
        {rows.map((row) => (
          <ListItem
            key={row.id}
            testID="instalment"
            leading={
              row.date <= today ? (
                <Tile icon="checkmark" size={40} />
              ) : (
                <Tile icon="time-outline" tone="secondary" size={40} />
              )
            }
            title={statementName(periodHolding(card, row.date).month)}
            detail={`${instalmentLabel(plan, row)} · ${day(row.date, 'dayMonth')}`}
            trailing={<Money minor={minorOf(row.amount)} currency={card.currency} />}
          />
        ))}
      </ListSurface>
    </Section>
  );
}
