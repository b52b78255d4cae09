import { openingCorrections, wholePlanCorrection } from '@cardfold/core/entry';
import type { Change, Transaction } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { useAsk } from '@/components/ui';
import { useApp } from '@/hooks/use-store';
import { selectBooks } from '@/src/store/selectors/books';

/**
 * Asks, where it could be so, whether an opening balance already included an entry's rows.
 * Gives the corrections to save with them, or null if the user backs out.
 */
export function useOpeningQuestion() {
  const { t } = useTranslation();
  const { store } = useApp();
  const ask = useAsk();

  return async (rows: Transaction[], replaced: Transaction[] = []): Promise<Change[] | null> => {
    const { tables, userId } = selectBooks(store.getState());
    const account = tables.account[rows[0]?.accountId ?? ''];
    const early = openingCorrections(rows, replaced, tables.account, userId);
    const whole = account && replaced.length === 0 ? wholePlanCorrection(rows, account, userId) : [];
    const ofPlan = whole.length > 0;
    const included = [
      { value: whole, label: t('plans.openingWhole') },
      { value: early, label: t(ofPlan ? 'plans.openingPast' : 'entry.earlyIncluded') },
    ].filter(({ value }) => value.length > 0);
    if (included.length === 0) return [];
    return ask<Change[]>({
      title: t(ofPlan ? 'plans.openingTitle' : 'entry.earlyTitle'),
      message: t(ofPlan ? 'plans.openingMessage' : 'entry.earlyMessage'),
      choices: [
        ...included,
        { value: [], label: t(ofPlan ? 'plans.openingNone' : 'entry.earlyNotIncluded') },
      ],
    });
  };
}
