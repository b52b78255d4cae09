import { deletionOf } from '@cardfold/core/entry';
import type { Transaction } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { useApp } from '@/hooks/use-store';
import { selectBooks } from '@/src/store/selectors/books';

/** Deletes at once, with Undo, and tells whether it did. */
export function useDeleteEntry() {
  const { t } = useTranslation();
  const { store } = useApp();
  const save = useSave();
  const toast = useToast();
  return async (row: Transaction): Promise<boolean> => {
    const changes = deletionOf(row, selectBooks(store.getState()));
    if (changes)
      return save(changes, t(row.instalmentPlanId ? 'transactions.purchaseDeleted' : 'transactions.deleted'));
    toast(t('transactions.stillLoading'));
    return false;
  };
}
