import { FIRST_DAY, isDay, LAST_DAY, plusDays, type Day } from '@cardfold/core/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { font } from '@/constants/fonts';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useDayName } from '@/hooks/use-day-name';
import { usePalette } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/src/store/selectors/user';
import { ActionButton } from './buttons';
import type { DayPickerProps } from './day-picker-props';
import { Inline } from './layout';
import { Panel } from './panel';
import { Pill } from './pill';
import { FieldFrame } from './text-box';

/** The browser's own date field, with the nearest days one tap away. */
export function DayPicker({ title, value, onChoose, onClose }: DayPickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const dayName = useDayName();
  const today = useAppSelector(selectToday);
  const [typed, setTyped] = useState(value ?? today);
  const [refused, setRefused] = useState(false);
  const choose = (day: Day) => {
    if (!isDay(day)) return setRefused(true);
    onClose();
    onChoose(day);
  };

  return (
    <Panel title={title} onClose={onClose}>
      <Inline wrap>
        {[0, -1, 1]
          .map((offset) => plusDays(today, offset))
          .map((day) => (
            <Pill key={day} label={dayName(day)} active={day === value} onPress={() => choose(day)} />
          ))}
      </Inline>
      <FieldFrame label={t('common.otherDay')} error={refused ? t('problems.notADate') : undefined}>
        <input
          type="date"
          aria-label={t('common.otherDay')}
          min={FIRST_DAY}
          max={LAST_DAY}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
          onKeyDown={(event) => {
            if (event.key !== 'Enter') return;
            event.preventDefault();
            choose(typed);
          }}
          style={{
            fontFamily: font(400).fontFamily,
            fontSize: 16,
            height: SIZE.control,
            boxSizing: 'border-box',
            paddingInline: SPACE.lg,
            borderRadius: RADIUS.control,
            border: `1px solid ${palette.border}`,
            background: palette.card,
            color: palette.text,
            colorScheme: palette.dark ? 'dark' : 'light',
          }}
        />
      </FieldFrame>
      <ActionButton label={t('common.done')} onPress={() => choose(typed)} />
    </Panel>
  );
}
