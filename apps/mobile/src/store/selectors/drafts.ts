import { reviewDrafts } from '@cardfold/core/drafts';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../store';
import { selectBooks, selectCategories, selectWritableAccounts } from './books';
import { selectMainCurrency, selectToday } from './user';

export const selectDrafting = ({ drafts }: State) => drafts.drafting;
export const selectDraftCount = ({ drafts }: State) => drafts.pending.length;

/** The apps whose notifications may be read now. */
export const selectListenedApps = createSelector([selectDrafting], ({ on, apps }) => (on ? apps : []));
export const selectListenedIds = (state: State) => selectListenedApps(state).map(({ id }) => id);

/** The first thing that keeps drafts from arriving, if anything does. */
export function selectObstacle({ drafts: { drafting, status } }: State) {
  if (!drafting.on) return 'off';
  if (status?.granted === false) return 'noAccess';
  if (drafting.apps.length === 0) return 'noApps';
  return status?.connected === false ? 'disconnected' : null;
}

export const selectReviews = createSelector(
  [
    ({ drafts }: State) => drafts.pending,
    (state: State) => selectDrafting(state).choices,
    selectBooks,
    selectWritableAccounts,
    selectCategories,
    selectMainCurrency,
    selectToday,
  ],
  (pending, choices, books, accounts, categories, mainCurrency, today) =>
    reviewDrafts(pending, { books, accounts, categories, choices, mainCurrency, today }),
);

/** Suggestions wait for the first sync, since a form keeps those that it opens with. */
export const selectReview = (state: State, id: string | undefined) =>
  id && state.replica.complete ? selectReviews(state).find(({ draft }) => draft.id === id) : undefined;
