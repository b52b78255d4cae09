import { packGroups, type Change } from '@cardfold/core/rows';
import { MOST_PUSH_ROWS } from '@cardfold/core/protocol';
import type { Thunk } from '../store';
import { saveEdit } from './edits';

/** Saves an edit that may be larger than one push. If it stops half-way, doing it again finishes it. */
export const saveLargeEdit =
  (parts: readonly (readonly Change[])[]): Thunk =>
  async (dispatch) => {
    for (const group of packGroups(parts, MOST_PUSH_ROWS)) await dispatch(saveEdit(group));
  };
