import type { Month } from '@cardfold/core/calendar';
import { comingStatements, type Card } from '@cardfold/core/cards';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/charts/bar-chart';
import { Section, Surface } from '@/components/ui';
import { useAppSelector } from '@/hooks/use-store';
import { selectLedger } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';
import { useCardWords } from './use-card-words';

interface ComingStatementsProps {
  card: Card;
  /** The statement that is open below the chart. */
  month: Month;
  onChoose: (month: Month) => void;
}

/** What the next twelve statements already hold. Twelve empty bars would say nothing, so then it is left out. */
export function ComingStatements({ card, month, onChoose }: ComingStatementsProps) {
  const { t } = useTranslation();
  const words = useCardWords();
  const ledger = useAppSelector(selectLedger);
  const today = useAppSelector(selectToday);
  const bars = comingStatements(card, ledger, today).map((statement) => ({
    month: statement.month,
    label: words.month(statement.month, 'monthShort'),
    name: words.statementName(statement.month),
    value: statement.total,
  }));
  if (bars.every(({ value }) => value === 0)) return null;
  const chosen = bars.findIndex((bar) => bar.month === month);

  return (
    <Section title={t('cards.coming')}>
      <Surface>
        <BarChart
          label={t('cards.coming')}
          bars={bars}
          currency={card.currency}
          marked={chosen < 0 ? 0 : chosen}
          onOpen={(bar) => onChoose(bar.month)}
        />
      </Surface>
    </Section>
  );
}
