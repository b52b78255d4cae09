import type { Card } from '@cardfold/core/cards';
import { entryOutlook } from '@cardfold/core/entry';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph, Inline, Label } from '@/components/ui';
import { useFormats } from '@/hooks/use-formats';
import { useApp, useAppSelector } from '@/hooks/use-store';
import { selectLedger } from '@/src/store/selectors/books';
import { selectToday } from '@/src/store/selectors/user';
import type { EntryState } from './use-entry-input';

/** What this purchase leaves of the card's limit, and when it falls due. Going over only warns. */
export function CardHint({ card, entry: { input, written, stored } }: { card: Card; entry: EntryState }) {
  const { t } = useTranslation();
  const { money, day } = useFormats();
  const { store } = useApp();
  // As it was on opening, or the purchase would count twice between being saved and Entry closing.
  const [ledger] = useState(() => selectLedger(store.getState()));
  const today = useAppSelector(selectToday);
  const { available, due } = entryOutlook(
    card,
    ledger,
    { date: input.date, written, stored: stored.rows },
    today,
  );
  const over = available < 0;
  const amount = money(Math.abs(available), card.currency);
  const parts = [
    t(over ? 'cards.hint.over' : 'cards.hint.left', { amount }),
    t(input.instalments > 1 ? 'cards.hint.dueFrom' : 'cards.hint.due', { date: day(due) }),
  ];
  return (
    <Inline gap="xs" testID="card-hint" style={styles.hint}>
      {over && <Glyph icon="warning" size={14} tone="expense" />}
      <Label variant="small" centered tone={over ? 'expense' : 'secondary'} role={over ? 'alert' : undefined}>
        {parts.join(' · ')}
      </Label>
    </Inline>
  );
}

const styles = StyleSheet.create({ hint: { justifyContent: 'center' } });
