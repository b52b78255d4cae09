import type { Time } from '@cardfold/core/reminders';

export interface TimePickerProps {
  title: string;
  value: Time;
  onChoose: (time: Time) => void;
  /** Also called after a choice. */
  onClose: () => void;
}
