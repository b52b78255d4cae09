import { periodBefore, type Report } from '@cardfold/core/reports';
import { useTranslation } from 'react-i18next';
import { Caption, Glyph, Inline, Label, Money, Surface } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectRates } from '@/src/store/selectors/user';
import { useChange } from './use-change';
import { usePeriodName } from './use-period-name';

export function ReportTotal({ report }: { report: Report }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const periodName = usePeriodName();
  const rates = useAppSelector(selectRates);
  const change = useChange(report, report);
  return (
    <Surface testID="report-total" gap="xs">
      <Caption>{t(`reports.total.${report.side}`)}</Caption>
      <Money size={34} minor={report.amount} currency={report.currency} />
      <Inline>
        {change.icon && <Glyph icon={change.icon} tone={change.tone} size={18} />}
        <Label variant="figure" tone={change.tone}>
          {change.label}
        </Label>
      </Inline>
      <Label variant="detail" tone="secondary">
        {t('reports.comparedWith', {
          period: periodName(periodBefore(report.period)),
          amount: formats.money(report.previous, report.currency),
        })}
      </Label>
      {report.usesRates && rates && (
        <Label variant="small" tone="secondary">
          {t('home.ratesAsOf', { time: formats.moment(rates.fetchedAt) })}
        </Label>
      )}
    </Surface>
  );
}
