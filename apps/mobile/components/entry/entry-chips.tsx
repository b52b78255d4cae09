import type { EntryProblems } from '@cardfold/core/entry';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DayPicker, Inline, Label, Pill, useProblemText } from '@/components/ui';
import { swatchOf } from '@/constants/theme';
import { useDayName } from '@/hooks/use-day-name';
import { useFormats } from '@/hooks/use-formats';
import { useLargeText } from '@/hooks/use-look';
import { AccountChooser } from './account-chooser';
import type { EntrySeed } from './entry-seed';
import { InstalmentsPanel } from './instalments-panel';
import { NotePanel } from './note-panel';
import type { EntryState } from './use-entry-input';

export function EntryChips({
  entry,
  opens,
  problems,
}: {
  entry: EntryState;
  opens: EntrySeed['opens'];
  problems: EntryProblems;
}) {
  const { input, account, maySplit, change } = entry;
  const { t } = useTranslation();
  const date = useDayName()(input.date);
  const { isThisYear } = useFormats();
  const needsTwoLines = useLargeText() || !isThisYear(input.date);
  const problem = useProblemText()(problems.accountId ?? problems.note);
  const [open, setOpen] = useState<'account' | 'date' | 'instalments' | 'note' | null>(opens ?? null);
  const close = () => setOpen(null);
  const accountName = account?.name ?? t('common.choose');
  const { instalments, firstIndex } = input;
  const split = firstIndex > 1 ? `${firstIndex}/${instalments}` : `${instalments}×`;

  // With a fourth chip, the date gives up its icon and the note its words, so that the card's name fits.
  return (
    <>
      <Inline wrap={needsTwoLines} style={styles.chips}>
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
          icon={maySplit ? undefined : 'calendar-outline'}
          label={date}
          aria-label={`${t('common.date')}: ${date}`}
          onPress={() => setOpen('date')}
        />
        {maySplit && (
          <Pill
            icon={firstIndex > 1 ? undefined : 'layers-outline'}
            label={split}
            aria-label={`${t('plans.instalments')}: ${split}`}
            active={instalments > 1}
            onPress={() => setOpen('instalments')}
          />
        )}
        <Pill
          icon={maySplit && input.note ? 'create' : 'create-outline'}
          label={maySplit ? undefined : input.note || t('entry.note')}
          aria-label={input.note ? `${t('entry.note')}: ${input.note}` : t('entry.note')}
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
      {open === 'instalments' && maySplit && <InstalmentsPanel entry={entry} onClose={close} />}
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
