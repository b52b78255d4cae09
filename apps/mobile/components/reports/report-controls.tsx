import { FIRST_DAY, LAST_DAY, type Day } from '@cardfold/core/calendar';
import {
  holdsDay,
  PERIOD_UNITS,
  periodAfter,
  periodBefore,
  type ReportPeriod,
  type ReportQuery,
} from '@cardfold/core/reports';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline, Pill, Segments, Stack, Stepper } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { selectTables } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';
import { usePeriodName } from './use-period-name';
import type { ReportParams } from './use-report-query';

interface ControlProps {
  query: ReportQuery;
  onChange: (change: ReportParams) => void;
}

function ScopePills({ query, onChange }: ControlProps) {
  const { t } = useTranslation();
  const budgets = Object.values(useAppSelector((state) => selectTables(state).budget));
  if (budgets.length === 0) return null;
  return (
    <Inline wrap role="radiogroup" aria-label={t('places.Accounts')}>
      {[{ id: undefined, name: t('reports.ownAccounts') }, ...budgets].map(({ id, name }) => (
        <Pill
          key={id ?? 'own'}
          role="radio"
          aria-checked={id === query.budgetId}
          active={id === query.budgetId}
          icon={id ? 'people' : 'person'}
          label={name}
          onPress={() => onChange({ budget: id })}
        />
      ))}
    </Inline>
  );
}

function PeriodStepper({ query: { period }, onChange }: ControlProps) {
  const { t } = useTranslation();
  const periodName = usePeriodName();
  const today = useAppSelector(selectToday);
  const stepTo = (next: ReportPeriod, nearestDay: Day) =>
    onChange({ date: holdsDay(next, today) ? undefined : nearestDay });
  const [before, after] = [periodBefore(period), periodAfter(period)];
  return (
    <Stepper
      title={periodName(period)}
      previous={{
        label: t(`reports.previous.${period.unit}`),
        disabled: before.to < FIRST_DAY,
        onPress: () => stepTo(before, before.to),
      }}
      next={{
        label: t(`reports.next.${period.unit}`),
        disabled: after.from > LAST_DAY,
        onPress: () => stepTo(after, after.from),
      }}
    />
  );
}

export function ReportControls({ query, onChange }: ControlProps) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const units = (
    <Segments
      label={t('reports.period')}
      options={PERIOD_UNITS.map((value) => ({ value, label: t(`reports.units.${value}`) }))}
      value={query.period.unit}
      onChange={(period) => onChange({ period })}
    />
  );
  const sides = (
    <Segments
      label={t('transactions.type')}
      options={[
        { value: 'spending', label: t('common.spending'), tone: 'expense' },
        { value: 'income', label: t('common.income'), tone: 'income' },
      ]}
      value={query.side}
      onChange={(side) => onChange({ side })}
    />
  );
  return (
    <Stack>
      <ScopePills query={query} onChange={onChange} />
      <Stack gap="sm" style={wide && styles.row}>
        <View style={wide && styles.part}>{units}</View>
        <View style={wide && styles.part}>
          <PeriodStepper query={query} onChange={onChange} />
        </View>
        <View style={wide && styles.part}>{sides}</View>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xl },
  part: { flexGrow: 1, flexBasis: 260 },
});
