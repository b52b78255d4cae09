import type { GoalProgress } from '@cardfold/core/goals';
import { useTranslation } from 'react-i18next';
import { Badge, Inline, Label, Meter, Stack } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';

/** The progress bar, with what is saved above it and what it still takes below. */
export function GoalSummary({
  progress: { goal, saved, target, remaining, fraction, perMonth, late },
}: {
  progress: GoalProgress;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const money = (minor: number) => formats.money(minor, goal.currency);
  const tone = remaining === 0 ? 'income' : late ? 'warning' : 'accent';
  const outlook =
    remaining === 0
      ? t('goals.reached')
      : late
        ? t('goals.late', { amount: money(remaining) })
        : perMonth !== null && t('goals.perMonth', { amount: money(perMonth) });
  return (
    <Stack gap="sm">
      <Inline spread>
        <Label variant="control">{t('goals.savedOf', { saved: money(saved), target: money(target) })}</Label>
        <Badge tone={tone} label={formats.percent(fraction)} />
      </Inline>
      <Meter label={t('goals.saved')} fraction={fraction} tone={tone} />
      {outlook !== false && (
        <Label variant="detail" tone={tone === 'accent' ? 'secondary' : tone}>
          {outlook}
        </Label>
      )}
    </Stack>
  );
}
