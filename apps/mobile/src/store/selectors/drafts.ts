import type { State } from '../store';

export const selectDraftCount = (_: State): number => 0;
