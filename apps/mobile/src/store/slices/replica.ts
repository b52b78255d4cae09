import { NO_TABLES } from '@cardfold/core/ledger';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { ReplicaView } from '../../sync/replica';
import { sessionEnded } from './session';

const NOTHING: ReplicaView = {
  books: { userId: '', tables: NO_TABLES, ledger: {} },
  outbox: [],
  complete: false,
};

export const viewChanged = createAction<ReplicaView>('replica/viewChanged');

/** Not a `createSlice`, whose Immer would walk every transaction to freeze it. */
export function replicaReducer(view = NOTHING, action: UnknownAction): ReplicaView {
  if (viewChanged.match(action)) return action.payload;
  return sessionEnded.match(action) ? NOTHING : view;
}
