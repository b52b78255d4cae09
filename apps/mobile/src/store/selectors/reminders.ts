import { agendaOf } from '@cardfold/core/reminders';
import type { Id } from '@cardfold/core/rows';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { State } from '../store';
import { selectBooks, selectTables } from './books';
import { selectLockOn } from './lock';
import { selectLocale, selectToday } from './user';

export const selectRemindersById = (state: State) => selectTables(state).reminder;

/** Nothing until the first sync has finished, because a card's own reminder shows figures from the ledger. */
export const selectReminder = (state: State, id: Id) =>
  state.replica.complete ? selectRemindersById(state)[id] : undefined;

export const selectAgenda = createSelector([selectBooks, selectToday], agendaOf);

export const selectMayNotify = ({ session, replica, reminders }: State): boolean =>
  session.user !== null && replica.complete && reminders.permission === 'granted';

const selectFollowsACard = createSelector([selectRemindersById], (table) =>
  Object.values(table).some(({ followsStatement }) => followsStatement),
);

/** A new value whenever something changes that the notifications are made from. */
export const selectAlarmSources = createSelector(
  [
    (state: State) => (selectFollowsACard(state) ? selectBooks(state) : selectRemindersById(state)),
    ({ session }: State) => session.user,
    selectMayNotify,
    selectLockOn,
    selectLocale,
    selectToday,
  ],
  (...sources) => sources,
  { memoize: lruMemoize },
);
