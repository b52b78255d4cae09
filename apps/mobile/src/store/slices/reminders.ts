import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../services/notifier';

interface RemindersState {
  /** Null until the system has said. */
  permission: NotificationPermission | null;
  /** What this run of the app has handed to the notifier: each id with its words. */
  written: Record<string, string>;
  /** Whether notifications that show an amount may have been handed over. */
  amountsShown: boolean;
  /** Whether the system refused part of the last plan. */
  failed: boolean;
}

const initialState: RemindersState = { permission: null, written: {}, amountsShown: false, failed: false };

/** It needs no reset at sign-out: the empty plan that follows clears it. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    notifierChanged(state, { payload }: PayloadAction<Partial<RemindersState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { notifierChanged } = remindersSlice.actions;
