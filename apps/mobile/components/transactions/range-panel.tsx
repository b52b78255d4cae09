import { daysOfMonth, monthOf, shiftMonth, type Day, type DayRange } from '@cardfold/core/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ChoiceBox, DayPicker, Inline, Panel, Pill } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/src/store/selectors/user';

type OpenRange = Partial<DayRange>;

const ENDS = ['from', 'to'] as const;
const PRESETS = ['allTime', 'thisMonth', 'lastMonth', 'thisYear'] as const;

const presetRanges = (today: Day): Record<(typeof PRESETS)[number], OpenRange> => ({
  allTime: {},
  thisMonth: daysOfMonth(monthOf(today)),
  lastMonth: daysOfMonth(shiftMonth(monthOf(today), -1)),
  thisYear: { from: `${today.slice(0, 4)}-01-01`, to: `${today.slice(0, 4)}-12-31` },
});

export function useRangeName() {
  const { day } = useFormats();
  return ({ from, to }: OpenRange): string =>
    from && from === to ? day(from) : `${from ? day(from) : '…'} – ${to ? day(to) : '…'}`;
}

interface RangeFieldsProps {
  range: OpenRange;
  onChange: (range: OpenRange) => void;
  onPreset?: () => void;
}

/** The usual ranges, and a picker for each end. */
export function RangeFields({ range, onChange, onPreset }: RangeFieldsProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const presets = presetRanges(useAppSelector(selectToday));
  const [picking, setPicking] = useState<keyof DayRange | null>(null);

  // An end that passes the other takes it along, so the range is never backwards.
  const setEnd = (end: keyof DayRange, day: Day) => {
    const next = { from: range.from, to: range.to, [end]: day };
    onChange(next.from && next.to && next.from > next.to ? { from: day, to: day } : next);
  };

  return (
    <>
      <Inline wrap>
        {PRESETS.map((name) => (
          <Pill
            key={name}
            label={t(`ranges.${name}`)}
            active={presets[name].from === range.from && presets[name].to === range.to}
            onPress={() => {
              onChange(presets[name]);
              onPreset?.();
            }}
          />
        ))}
      </Inline>
      {ENDS.map((end) => (
        <ChoiceBox
          key={end}
          icon="calendar-outline"
          label={t(`ranges.${end}`)}
          value={range[end] ? formats.day(range[end], 'dayMonthYear') : t('ranges.open')}
          onPress={() => setPicking(end)}
        />
      ))}
      {picking && (
        <DayPicker
          title={t(`ranges.${picking}`)}
          value={range[picking] ?? null}
          onChoose={(day) => setEnd(picking, day)}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}

export function RangePanel({ onClose, ...fields }: RangeFieldsProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Panel title={t('transactions.dates')} onClose={onClose}>
      <RangeFields {...fields} onPreset={onClose} />
      <ActionButton label={t('common.done')} onPress={onClose} />
    </Panel>
  );
}
