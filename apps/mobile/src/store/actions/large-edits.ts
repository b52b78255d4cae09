import type { Change } from '@cardfold/core/rows';
import { MOST_PUSH_ROWS } from '@cardfold/core/protocol';
import type { Thunk } from '../store';
import { saveEdit } from './edits';

/** Packs the parts of a large edit, in order and each whole, into as few groups as a push allows. */
function packGroups(parts: readonly (readonly Change[])[]): Change[][] {
  const groups: Change[][] = [];
  for (const part of parts) {
    const last = groups.at(-1);
    if (last && last.length + part.length <= MOST_PUSH_ROWS) last.push(...part);
    else groups.push([...part]);
  }
  return groups;
}

/** Saves an edit that may be larger than one push. If it stops half-way, doing it again finishes it. */
export const saveLargeEdit =
  (parts: readonly (readonly Change[])[]): Thunk =>
  async (dispatch) => {
    for (const group of packGroups(parts)) await dispatch(saveEdit(group));
  };
