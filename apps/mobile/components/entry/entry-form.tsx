import { instalmentLabel } from '@cardfold/core/cards';
import { exchangeOf, isKeypadKey, pressKey, type EntryProblems } from '@cardfold/core/entry';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkedNotesButton } from '@/components/notes/linked-notes-button';
import { useDeleteEntry } from '@/components/transactions/use-delete-entry';
import { Banner, IconButton } from '@/components/ui';
import { useKeys } from '@/hooks/use-keys';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useOnce } from '@/hooks/use-once';
import { useSteady } from '@/hooks/use-steady';
import { AmountDisplay, type AmountName } from './amount-display';
import { CategoryGrid } from './category-grid';
import { EntryChips } from './entry-chips';
import { EntryFrame } from './entry-frame';
import type { EntrySeed } from './entry-seed';
import { Keypad } from './keypad';
import { ModeSwitch } from './mode-switch';
import { TransferAccounts } from './transfer-accounts';
import { useEntryInput } from './use-entry-input';
import { useEntrySaver } from './use-entry-saver';

/** The one form that adds and edits. */
export function EntryForm({ seed }: { seed: EntrySeed }) {
  const { t } = useTranslation();
  const { row, purchase } = seed;
  const entry = useEntryInput(seed);
  const { input, context, reading, change, setEdits } = entry;
  const saveEdit = useEntrySaver(seed, entry);
  const deleteRow = useDeleteEntry();
  const leave = useLeaveGuard(entry.hasInput);
  const once = useOnce();
  const scope = useRef<View>(null);
  const [tried, setTried] = useState(false);
  const [wanted, setWanted] = useState<AmountName>('amount');

  const active = exchangeOf(input, context.accounts) ? wanted : 'amount';
  const problems: EntryProblems = tried && !reading.ok ? reading.error : {};

  const finish = (work: () => Promise<boolean>) => once(work, leave);
  const save = useSteady(() => {
    if (reading.ok) return finish(() => saveEdit(reading.value));
    setTried(true);
    setWanted(reading.error.received ? 'received' : 'amount');
  });
  // As on a calculator, the first digit replaces an amount that was already there.
  const press = useSteady((key: string) =>
    setEdits((edits) => ({
      ...edits,
      [active]: pressKey(edits[active] ?? (/[\d.,]/.test(key) ? '' : input[active]), key),
    })),
  );

  useKeys(scope, {
    onKey(key) {
      if (key === 'Enter') save();
      else if (isKeypadKey(key)) press(key);
      else return false;
      return true;
    },
    // Statements print spending with a minus. Here the type says which way the money goes.
    onPaste: (text) => change({ [active]: text.trim().replace(/^(\D*)[-−–+]/, '$1') }),
  });

  return (
    <EntryFrame
      title={t(purchase ? 'plans.edit' : row ? 'entry.editTitle' : 'entry.newTitle')}
      actions={
        row &&
        !seed.onSaved && (
          <>
            <LinkedNotesButton transactionId={row.id} />
            <IconButton
              icon="trash-outline"
              tone="expense"
              label={t(purchase ? 'plans.delete' : 'entry.delete')}
              onPress={() => finish(() => deleteRow(row))}
            />
          </>
        )
      }
      footer={
        <View ref={scope}>
          <Keypad onKey={press} onSave={save} />
        </View>
      }
    >
      {row && purchase ? (
        <Banner
          icon="layers"
          message={t('plans.actsOnAll', { label: instalmentLabel(purchase.plan, row) })}
        />
      ) : (
        <ModeSwitch mode={input.mode} adjustment={row?.adjustment} change={change} />
      )}
      <AmountDisplay
        entry={entry}
        paid={seed.paid}
        problems={problems}
        active={active}
        onActivate={setWanted}
      />
      <EntryChips opens={seed.opens} entry={entry} problems={problems} />
      {input.mode === 'transfer' ? (
        <TransferAccounts entry={entry} problems={problems} />
      ) : row?.adjustment ? (
        <Banner tone="secondary" message={t('entry.adjustmentNote')} />
      ) : (
        <CategoryGrid categories={entry.offered} value={input.categoryId} change={change} />
      )}
    </EntryFrame>
  );
}
