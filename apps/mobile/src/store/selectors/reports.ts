import type { Id } from '@cardfold/core/rows';
import { createSelector } from '@reduxjs/toolkit';
import { selectAccounts, selectMemberNames, selectUserId } from './books';

/** Another member's account is named with its owner, since two people may each have a "Cash". */
export const selectAccountNames = createSelector(
  [selectAccounts, selectMemberNames, selectUserId],
  (accounts, members, userId): Readonly<Record<Id, string>> =>
    Object.fromEntries(
      accounts.map(({ id, name, ownerId }) => {
        const owner = ownerId !== userId && members[ownerId ?? ''];
        return [id, owner ? `${name} (${owner})` : name];
      }),
    ),
);
