import type { Day } from '@cardfold/core/calendar';

export interface DayPickerProps {
  title: string;
  value: Day | null;
  onChoose: (day: Day) => void;
  /** Also called after a choice. */
  onClose: () => void;
}
