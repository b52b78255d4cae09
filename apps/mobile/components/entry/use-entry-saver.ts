import { notesFollowing, rowsWritten, type EntryEdit } from '@cardfold/core/entry';
import type { Change } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { useCardWords } from '@/components/cards/use-card-words';
import { useAsk } from '@/components/ui';
import { useAttempt, useSave } from '@/hooks/use-save';
import { useApp } from '@/hooks/use-store';
import { selectTables } from '@/src/store/selectors/books';
import type { EntrySeed } from './entry-seed';
import type { EntryState } from './use-entry-input';
import { useOpeningQuestion } from './use-opening-question';

/** Saves a finished entry, first asking what only the user can know. Tells whether it was saved. */
export function useEntrySaver({ onSaved, onUndone }: EntrySeed, { card, stored }: EntryState) {
  const { t } = useTranslation();
  const { store } = useApp();
  const { amounts } = useCardWords();
  const ask = useAsk();
  const askAboutOpening = useOpeningQuestion();
  const save = useSave();
  const attempt = useAttempt();

  /** A purchase's past instalments are never rewritten unasked. */
  async function chooseReach({ changes, futureOnly, mustReplace }: EntryEdit): Promise<Change[] | null> {
    const replace = { value: changes, label: t('plans.replace') };
    if (mustReplace)
      return ask({
        title: t('plans.replaceTitle'),
        message: t(`plans.reasons.${mustReplace}`),
        choices: [replace],
      });
    if (!futureOnly || !card) return changes;
    return ask({
      title: t('plans.reachTitle'),
      message: t('plans.reachMessage', {
        future: amounts(card, rowsWritten(futureOnly)),
        whole: amounts(card, rowsWritten(changes)),
      }),
      choices: [{ value: futureOnly, label: t('plans.futureOnly') }, replace],
    });
  }

  return async (edit: EntryEdit): Promise<boolean> => {
    const changes = await chooseReach(edit);
    const corrections = changes && (await askAboutOpening(rowsWritten(changes), stored.rows));
    if (!changes || !corrections) return false;

    const notes = notesFollowing(changes, selectTables(store.getState()).note);
    const saved = await save([...changes, ...corrections, ...notes], t('entry.saved'), onUndone);
    const [first] = rowsWritten(changes);
    if (saved && onSaved && first) await attempt(onSaved(first));
    return saved;
  };
}
