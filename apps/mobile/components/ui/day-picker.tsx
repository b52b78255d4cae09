import { dayOf, FIRST_DAY, LAST_DAY, noonOf } from '@cardfold/core/calendar';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useFormats } from '@/hooks/use-formats';
import { usePalette } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/src/store/selectors/user';
import { ActionButton } from './buttons';
import type { DayPickerProps } from './day-picker-props';
import { Panel } from './panel';
import { PickerDialog } from './picker-dialog';

/** The system's date picker, open while it is mounted. */
export function DayPicker({ title, value, onChoose, onClose }: DayPickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { locale } = useFormats();
  const today = useAppSelector(selectToday);
  const [date, setDate] = useState(noonOf(value ?? today));
  const shared = { value: date, minimumDate: noonOf(FIRST_DAY), maximumDate: noonOf(LAST_DAY) };
  const choose = (chosen: Date) => {
    onClose();
    onChoose(dayOf(chosen));
  };

  if (Platform.OS === 'android') {
    return <PickerDialog {...shared} onChoose={choose} onClose={onClose} />;
  }
  // iOS reports every turn of the month wheel as a change, so the choice needs a button.
  return (
    <Panel topmost title={title} onClose={onClose}>
      <DateTimePicker
        {...shared}
        display="inline"
        locale={locale}
        accentColor={palette.accent}
        themeVariant={palette.dark ? 'dark' : 'light'}
        onValueChange={(_, chosen) => setDate(chosen)}
        style={styles.calendar}
      />
      <ActionButton label={t('common.done')} onPress={() => choose(date)} />
    </Panel>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
