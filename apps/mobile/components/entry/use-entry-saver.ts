import { openingCorrections } from '@cardfold/core/entry';
import { put, type Transaction } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { useAsk } from '@/components/ui';
import { useAttempt, useSave } from '@/hooks/use-save';
import { useApp } from '@/hooks/use-store';
import { selectBooks } from '@/src/store/selectors/books';
import type { EntrySeed } from './entry-seed';

/** Saves a finished row, first asking about one that is older than its account. Tells whether it was saved. */
export function useEntrySaver({ row: replaced, onSaved }: EntrySeed) {
  const { t } = useTranslation();
  const { store } = useApp();
  const ask = useAsk();
  const save = useSave();
  const attempt = useAttempt();

  return async (row: Transaction): Promise<boolean> => {
    const { tables, userId } = selectBooks(store.getState());
    const corrections = openingCorrections([row], replaced ? [replaced] : [], tables.account, userId);
    const included =
      corrections.length > 0 &&
      (await ask({
        title: t('entry.earlyTitle'),
        message: t('entry.earlyMessage'),
        choices: [
          { value: true, label: t('entry.earlyIncluded') },
          { value: false, label: t('entry.earlyNotIncluded') },
        ],
      }));
    if (included === null) return false;

    const saved = await save([put('transaction', row), ...(included ? corrections : [])], t('entry.saved'));
    if (saved && onSaved) await attempt(onSaved(row));
    return saved;
  };
}
