import { goalsInOrder } from '@cardfold/core/goals';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../store';
import { selectTables } from './books';
import { selectToday } from './user';

export const selectGoals = createSelector(
  [
    (state: State) => selectTables(state).goal,
    (state: State) => selectTables(state).goalContribution,
    selectToday,
  ],
  goalsInOrder,
);

export const selectGoal = (state: State, id: string | undefined) =>
  selectGoals(state).find(({ goal }) => goal.id === id);
