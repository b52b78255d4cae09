import type { Draft } from '@cardfold/core/drafts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useAttempt } from '@/hooks/use-save';
import { useApp } from '@/hooks/use-store';
import { discardDraft, reopenDraft } from '@/src/store/actions/drafts';

const DOUBLE_TAP_MS = 600;

/** Discards a draft and offers Undo. A double tap also hits the draft that moves up, so one Undo covers both. */
export function useDiscard() {
  const { t } = useTranslation();
  const { store, services } = useApp();
  const attempt = useAttempt();
  const toast = useToast();
  const last = useRef({ at: 0, drafts: [] as Draft[] });

  return async (draft: Draft) => {
    const at = services.now();
    const justBefore = at - last.current.at < DOUBLE_TAP_MS ? last.current.drafts : [];
    const drafts = [...justBefore.filter(({ id }) => id !== draft.id), draft];
    last.current = { at, drafts };
    if (!(await attempt(store.dispatch(discardDraft(draft))))) return;
    toast(t('drafts.discarded', { count: drafts.length }), {
      label: t('common.undo'),
      onPress: () => void attempt(Promise.all(drafts.map((each) => store.dispatch(reopenDraft(each))))),
    });
  };
}
