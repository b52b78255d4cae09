import type { Change } from '@cardfold/core/rows';
import { useTranslation } from 'react-i18next';
import { useAsk, useToast } from '@/components/ui';
import { failureOf } from '@/src/services/backend';
import { saveEdit } from '@/src/store/actions/edits';
import { useAppDispatch } from './use-store';

/** Awaits some work and tells whether it succeeded. A failure is explained to the user. */
export function useAttempt() {
  const { t } = useTranslation();
  const ask = useAsk();
  return (work: Promise<unknown>): Promise<boolean> =>
    work.then(
      () => true,
      async (error: unknown) => {
        await ask({ title: t('failures.title'), message: t(`failures.${failureOf(error)}`), choices: [] });
        return false;
      },
    );
}

/** Saves an edit and tells whether it is on disk. With `confirmation`, a toast says so and offers Undo. */
export function useSave() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  return (
    changes: readonly Change[],
    confirmation?: string,
    onUndone?: () => Promise<unknown>,
  ): Promise<boolean> =>
    attempt(
      dispatch(saveEdit(changes)).then((undo) => {
        if (!confirmation) return;
        toast(confirmation, {
          label: t('common.undo'),
          onPress: () => void attempt(dispatch(saveEdit(undo)).then(onUndone)),
        });
      }),
    );
}
