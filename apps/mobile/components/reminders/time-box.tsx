import type { Time } from '@cardfold/core/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceBox } from '@/components/ui';
import { TimePicker } from './time-picker';
import { useTimeName } from './use-when';

export function TimeBox({ value, onChange }: { value: Time; onChange: (time: Time) => void }) {
  const { t } = useTranslation();
  const timeName = useTimeName();
  const [open, setOpen] = useState(false);
  const label = t('reminders.time');
  return (
    <>
      <ChoiceBox label={label} icon="time-outline" value={timeName(value)} onPress={() => setOpen(true)} />
      {open && <TimePicker title={label} value={value} onChoose={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
