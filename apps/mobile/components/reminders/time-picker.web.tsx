import type { Time } from '@cardfold/core/reminders';
import { useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, FieldFrame, Inline, Panel, Pill } from '@/components/ui';
import { font } from '@/constants/fonts';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-look';
import type { TimePickerProps } from './time-picker-props';
import { useTimeName } from './use-when';

const USUAL_TIMES = ['09:00', '12:00', '18:00'];

/** The browser's own time field, with the usual times one tap away. */
export function TimePicker({ title, value, onChoose, onClose }: TimePickerProps) {
  const { t } = useTranslation();
  const { card, text, border, dark } = usePalette();
  const timeName = useTimeName();
  const [typed, setTyped] = useState(value);
  const [refused, setRefused] = useState(false);
  const choose = (time: Time) => {
    // A half-filled field has no value.
    if (time === '') return setRefused(true);
    onClose();
    onChoose(time);
  };
  const chooseOnEnter = (event: KeyboardEvent) => {
    if (event.key !== 'Enter') return;
    // The focus returns to the button that opened this, which the same key would press again.
    event.preventDefault();
    choose(typed);
  };

  return (
    <Panel title={title} onClose={onClose}>
      <Inline wrap>
        {USUAL_TIMES.map((time) => (
          <Pill key={time} label={timeName(time)} active={time === value} onPress={() => choose(time)} />
        ))}
      </Inline>
      <FieldFrame label={t('reminders.otherTime')} error={refused ? t('reminders.notATime') : undefined}>
        <input
          type="time"
          aria-label={t('reminders.otherTime')}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
          onKeyDown={chooseOnEnter}
          style={{
            font: `600 22px ${font(600).fontFamily}`,
            padding: `${SPACE.md}px ${SPACE.lg}px`,
            borderRadius: RADIUS.control,
            border: `1px solid ${border}`,
            background: card,
            color: text,
            colorScheme: dark ? 'dark' : 'light',
          }}
        />
      </FieldFrame>
      <ActionButton label={t('common.done')} onPress={() => choose(typed)} />
    </Panel>
  );
}
