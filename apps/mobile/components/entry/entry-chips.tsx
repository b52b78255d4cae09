import type { EntryProblems } from '@cardfold/core/entry';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DayPicker, Inline, Label, Pill, useProblemText } from '@/components/ui';
import { swatchOf } from '@/constants/theme';
import { useDayName } from '@/hooks/use-day-name';
import { AccountChooser } from './account-chooser';
import { NotePanel } from './note-panel';
import type { EntryState } from './use-entry-input';

export function EntryChips({
  entry: { input, account, change },
  problems,
}: {
  entry: EntryState;
  problems: EntryProblems;
}) {
  const { t } = useTranslation();
  const date = useDayName()(input.date);
  const problem = useProblemText()(problems.accountId ?? problems.note);
  const [open, setOpen] = useState<'account' | 'date' | 'note' | null>(null);
  const close = () => setOpen(null);
  const accountName = account?.name ?? t('common.choose');

  return (
    <>
      <Inline style={styles.chips}>
        {input.mode !== 'transfer' && (
          <Pill
            dot={account && swatchOf(account)}
            label={accountName}
            aria-label={`${t('common.account')}: ${accountName}`}
            onPress={() => setOpen('account')}
            style={styles.shrinks}
          />
        )}
        <Pill
          icon="calendar-outline"
          label={date}
          aria-label={`${t('common.date')}: ${date}`}
          onPress={() => setOpen('date')}
        />
        <Pill
          icon="create-outline"
          label={input.note || t('entry.note')}
          aria-label={input.note ? `${t('entry.note')}: ${input.note}` : undefined}
          active={input.note !== ''}
          onPress={() => setOpen('note')}
          style={styles.shrinksFirst}
        />
      </Inline>
      {problem !== undefined && (
        <Label variant="small" tone="expense" role="alert" centered>
          {problem}
        </Label>
      )}
      {open === 'account' && (
        <AccountChooser
          title={t('common.account')}
          value={input.accountId}
          onChoose={(accountId) => change({ accountId })}
          onClose={close}
        />
      )}
      {open === 'date' && (
        <DayPicker
          title={t('common.date')}
          value={input.date}
          onChoose={(day) => change({ date: day })}
          onClose={close}
        />
      )}
      {open === 'note' && (
        <NotePanel value={input.note} onChange={(note) => change({ note })} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: 'center', gap: 6 },
  shrinks: { flexShrink: 1 },
  shrinksFirst: { flexShrink: 20 },
});
