import { onAPlainDay, timeOf } from '@cardfold/core/reminders';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { ActionButton, Panel } from '@/components/ui';
import { PickerDialog } from '@/components/ui/picker-dialog';
import { useFormats } from '@/hooks/use-formats';
import { usePalette } from '@/hooks/use-look';
import type { TimePickerProps } from './time-picker-props';

/** The system's time picker, open while it is mounted. */
export function TimePicker({ title, value, onChoose, onClose }: TimePickerProps) {
  const { t } = useTranslation();
  const { dark } = usePalette();
  const { locale } = useFormats();
  const [moment, setMoment] = useState(new Date(onAPlainDay(value)));
  const choose = (chosen: Date) => {
    onClose();
    onChoose(timeOf(chosen));
  };

  if (Platform.OS === 'android') {
    return <PickerDialog mode="time" value={moment} onChoose={choose} onClose={onClose} />;
  }
  return (
    <Panel title={title} onClose={onClose}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={moment}
        locale={locale}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_, chosen) => setMoment(chosen)}
        style={styles.wheels}
      />
      <ActionButton label={t('common.done')} onPress={() => choose(moment)} />
    </Panel>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
