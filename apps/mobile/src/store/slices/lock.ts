import type { LockSettings } from '@cardfold/core/lock';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session';

interface LockState {
  /** As stored. After a 401 they may be an earlier user's, so read `selectLock`. */
  settings: LockSettings | null;
  /** Whether the user has shown who they are since the launch or the last long absence. */
  admitted: boolean;
  /** Whether the biometric prompt has been up since then. On some Androids it counts as leaving the app. */
  prompted: boolean;
  away: boolean;
}

const initialState: LockState = { settings: null, admitted: false, prompted: false, away: false };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockChanged(state, { payload }: PayloadAction<Partial<LockState>>) {
      Object.assign(state, payload);
    },
    lockFell(state) {
      state.admitted = false;
      state.prompted = false;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, ({ away }) => ({ ...initialState, away })),
});

export const { lockChanged, lockFell } = lockSlice.actions;
