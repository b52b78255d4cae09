import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session';

export type SyncTrouble = 'offline' | 'server' | 'storage';

interface SyncState {
  /** Why the last round failed. */
  trouble: SyncTrouble | null;
  /** How far a pull of several pages has come. */
  fetchedRows: number;
}

const initialState: SyncState = { trouble: null, fetchedRows: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncProgressed: (_, { payload }: PayloadAction<number>) => ({ trouble: null, fetchedRows: payload }),
    syncFinished(state, { payload }: PayloadAction<SyncTrouble | null>) {
      state.trouble = payload;
      state.fetchedRows = 0;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { syncProgressed, syncFinished } = syncSlice.actions;
