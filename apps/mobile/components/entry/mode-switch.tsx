import { ENTRY_MODES, type EntryMode } from '@cardfold/core/entry';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui';
import type { EntryState } from './use-entry-input';

export const MODE_TONES = {
  expense: 'expense',
  income: 'income',
  transfer: 'accent',
  refund: 'income',
} as const;

interface ModeSwitchProps extends Pick<EntryState, 'change'> {
  mode: EntryMode;
  /** An adjustment only goes up or down. */
  adjustment?: boolean;
}

export function ModeSwitch({ mode, adjustment, change }: ModeSwitchProps) {
  const { t } = useTranslation();
  const modes = ENTRY_MODES.filter((each) => !adjustment || each === 'expense' || each === 'income');
  return (
    <Segments
      label={t('transactions.type')}
      options={modes.map((value) => ({ value, label: t(`entry.modes.${value}`), tone: MODE_TONES[value] }))}
      value={mode}
      onChange={(chosen) => change({ mode: chosen })}
    />
  );
}
