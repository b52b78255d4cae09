import type { ExportScope } from '@cardfold/core/export';
import { findEntries, isLoaded } from '@cardfold/core/ledger';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../store';
import { selectLedger } from './books';

/** Oldest first, or null while some of their months are still being read. */
export const selectEntriesToExport = createSelector(
  [selectLedger, (_: State, scope: ExportScope) => scope],
  (ledger, scope) => (isLoaded(ledger, scope) ? findEntries(ledger, scope).reverse() : null),
);
