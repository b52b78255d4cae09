import type { User } from '@cardfold/core/rows';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** After `expired` and `pinForgotten`, unsent edits and drafts wait for the same user. */
export type SessionEnd = 'signedOut' | 'deleted' | 'expired' | 'pinForgotten';

interface SessionState {
  phase: 'starting' | 'running' | 'broken';
  /** As of sign-in. Read `selectUser`, which prefers the synced row. */
  user: User | null;
  endedBy: SessionEnd | null;
  /** Unsent edits and drafts that an earlier session left on this device. */
  leftovers: number;
}

const initialState: SessionState = { phase: 'starting', user: null, endedBy: null, leftovers: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startFinished(state, { payload }: PayloadAction<'running' | 'broken'>) {
      state.phase = payload;
    },
    sessionBegan(state, { payload }: PayloadAction<User>) {
      state.user = payload;
      state.endedBy = null;
      state.leftovers = 0;
    },
    /** Every slice that holds something of the user's resets on this. Null means that another tab ended it. */
    sessionEnded(state, { payload }: PayloadAction<SessionEnd | null>) {
      state.user = null;
      state.endedBy = payload;
    },
    leftoversCounted(state, { payload }: PayloadAction<number>) {
      state.leftovers = payload;
    },
  },
});

export const { startFinished, sessionBegan, sessionEnded, leftoversCounted } = sessionSlice.actions;
