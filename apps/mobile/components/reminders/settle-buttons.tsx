import { isPayable, type Occurrence } from '@cardfold/core/reminders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Inline } from '@/components/ui';
import type { Settling } from './use-settling';

interface SettleButtonsProps {
  occurrence: Occurrence;
  settling: Settling;
  /** For a row of the list, where no button is the page's main one. */
  compact?: boolean;
}

export function SettleButtons({
  occurrence,
  settling: { busy, complete, skip },
  compact,
}: SettleButtonsProps) {
  const { t } = useTranslation();
  return (
    <Inline wrap role="group" aria-label={occurrence.title}>
      <ActionButton
        icon="checkmark"
        label={t(isPayable(occurrence) ? 'reminders.markPaid' : 'reminders.markDone')}
        quiet={compact}
        compact={compact}
        disabled={busy}
        onPress={() => void complete(occurrence)}
        style={styles.main}
      />
      <ActionButton
        quiet
        tone="secondary"
        label={t('reminders.skip')}
        compact={compact}
        disabled={busy}
        onPress={() => void skip(occurrence)}
        style={styles.other}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 3 }, other: { flexGrow: 1 } });
