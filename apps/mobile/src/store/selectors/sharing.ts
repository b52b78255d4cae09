import type { Budget, Id } from '@cardfold/core/rows';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../store';
import { selectTables } from './books';
import { selectLocale } from './user';

export const selectBudgets = createSelector(
  [(state: State) => selectTables(state).budget, selectLocale],
  (table, locale) => Object.values(table).sort((a, b) => a.name.localeCompare(b.name, locale)),
);

/** Nothing until the device's first sync is over, so that no figure is made from half a ledger. */
export const selectBudget = (state: State, id: Id): Budget | undefined =>
  state.replica.complete ? selectTables(state).budget[id] : undefined;
