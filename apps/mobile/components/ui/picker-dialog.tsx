import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useIsCovered } from './layer';

interface PickerDialogProps {
  mode?: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChoose: (chosen: Date) => void;
  onClose: () => void;
}

/** Android's date or time dialog. A new handler would reopen it and undo the user's choice, so it never gets one. */
export function PickerDialog({ onChoose, onClose, ...picker }: PickerDialogProps) {
  const latest = useRef({ onChoose, onClose });
  useLayoutEffect(() => {
    latest.current = { onChoose, onClose };
  });
  const choose = useCallback((_: unknown, chosen: Date) => latest.current.onChoose(chosen), []);
  const close = useCallback(() => latest.current.onClose(), []);
  if (useIsCovered()) return null;
  return <DateTimePicker {...picker} onValueChange={choose} onDismiss={close} />;
}
