import type { Change, RowRef } from '../rows/index.ts';
import type { ErrorCode } from './errors.ts';

export const PULL_PAGE_ROWS = 1000;
export const MOST_PUSH_ROWS = 1000;
export const MOST_PUSH_BYTES = 4 * 1024 * 1024;
export const MOST_CLOCK_LEAD_MS = 60_000;

export interface PullAnswer {
  changes: Change[];
  /** Rows that this user may no longer see. */
  gone: RowRef[];
  /** Sent back as `since`, and never interpreted. */
  cursor: string;
  more: boolean;
  serverTime: string;
}

export interface PushAnswer {
  /** Groups are named by their index in the push. Those not named were applied. */
  rejected: { group: number; status: number; code: ErrorCode }[];
  superseded: number[];
  serverTime: string;
}
