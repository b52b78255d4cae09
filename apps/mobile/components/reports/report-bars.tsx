import { holdsDay, type Report, type ReportPeriod } from '@cardfold/core/reports';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/charts/bar-chart';
import { useShowEntries } from '@/components/transactions/filter-params';
import { Section, Surface } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/src/store/selectors/user';
import { usePeriodName } from './use-period-name';

export function ReportBars({ report }: { report: Report }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const periodName = usePeriodName();
  const showEntries = useShowEntries();
  const today = useAppSelector(selectToday);
  const { unit } = report.period;
  const title = t(`reports.bars.${unit}`);
  const labelOf = ({ from }: ReportPeriod) =>
    unit === 'month'
      ? String(Number(from.slice(8)))
      : formats.day(from, unit === 'year' ? 'monthShort' : 'weekday');

  return (
    <Section title={title}>
      <Surface>
        <BarChart
          label={title}
          bars={report.bars.map(({ period, amount }) => ({
            period,
            label: labelOf(period),
            name: periodName(period),
            value: amount,
            tone: period.to < report.period.from ? ('secondary' as const) : undefined,
          }))}
          currency={report.currency}
          tone={report.side === 'income' ? 'income' : 'accent'}
          marked={report.bars.findIndex(({ period }) =>
            holdsDay(period, unit === 'day' ? report.period.from : today),
          )}
          onOpen={({ period: { from, to } }) => showEntries({ ...report.filter, from, to })}
        />
      </Surface>
    </Section>
  );
}
