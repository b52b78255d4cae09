import { dayOf } from '@cardfold/core/calendar';
import type { EntrySeed } from '@/components/entry/entry-seed';
import { approveDraft, reopenDraft } from '@/src/store/actions/drafts';
import { selectReview } from '@/src/store/selectors/drafts';
import { useAppDispatch, useAppSelector } from './use-store';

/** What Entry opens with to approve a draft, or null if there is no such draft. */
export function useDraftSeed(draftId: string | undefined): EntrySeed | null {
  const dispatch = useAppDispatch();
  const review = useAppSelector((state) => selectReview(state, draftId));
  if (!review) return null;
  const { draft, paid, account, categoryId } = review;
  return {
    input: {
      mode: draft.kind,
      accountId: account?.id,
      categoryId,
      date: dayOf(draft.postedAt),
      note: draft.merchant ?? '',
    },
    base: { id: draft.id, source: 'notification' },
    paid,
    instalments: draft.instalments ?? undefined,
    onUndone: () => dispatch(reopenDraft(draft)),
    // Money that came in and was saved as a transfer belongs to the receiving side.
    onSaved: (row) =>
      dispatch(approveDraft(draft, (draft.kind !== 'expense' && row.toAccountId) || row.accountId)),
  };
}
