import type { AccountChoice, Draft, SourceApp } from '@cardfold/core/drafts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ListenerStatus } from '../../services/notification-source';
import { sessionEnded } from './session';

/** One user's drafting on this device. */
export interface Drafting {
  on: boolean;
  apps: SourceApp[];
  /** How many notifications the filter has dropped. */
  secrets: number;
  choices: AccountChoice[];
}

export interface StoredDrafts {
  drafting: Drafting;
  /** Newest first. */
  pending: Draft[];
}

interface DraftsState extends StoredDrafts {
  /** Null until the system has answered. */
  status: ListenerStatus | null;
  /** A notification could not be dealt with since the app started. */
  missed: boolean;
}

export const NO_DRAFTING: Drafting = { on: false, apps: [], secrets: 0, choices: [] };

const initialState: DraftsState = { drafting: NO_DRAFTING, pending: [], status: null, missed: false };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsChanged(state, { payload }: PayloadAction<Partial<DraftsState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, ({ status }) => ({ ...initialState, status })),
});

export const { draftsChanged } = draftsSlice.actions;
