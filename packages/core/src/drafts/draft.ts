import type { Payment } from '../notices/index.ts';
import { timeOrderedId, type Id } from '../rows/index.ts';
import { foldText } from '../text/index.ts';
import { traceOf, type Trace } from './repeats.ts';

/** With this many waiting, no more are made. */
export const MOST_DRAFTS = 300;

export interface SourceApp {
  /** Its Android package name. */
  id: string;
  name: string;
}

/** A payment that waits for approval. It exists only on the device that read it. */
export interface Draft extends Payment {
  /** Also the id of the entry or plan that it becomes, so that approving it twice makes one. */
  id: Id;
  app: SourceApp;
  postedAt: number;
  /** Of the payment as it was read. An edit leaves it alone. */
  trace: Trace;
  /** Chosen by the user in an edit. While null, one is suggested. */
  accountId: Id | null;
  categoryId: Id | null;
}

export function draftOf(payment: Payment, app: SourceApp, postedAt: number, random: Uint8Array): Draft {
  return {
    ...payment,
    // Some banks put the merchant in the title, and others their own name.
    merchant: foldText(payment.merchant ?? '') === foldText(app.name) ? null : payment.merchant,
    id: timeOrderedId(postedAt, random),
    app,
    postedAt,
    trace: traceOf(payment, app.id, postedAt),
    accountId: null,
    categoryId: null,
  };
}
