import type { Payment } from '../notices/index.ts';
import { derivedId } from '../rows/index.ts';

/** An app that updates a notification posts it again within this time. */
const REPOST_MS = 60_000;
/** A bank's text message can trail its app's notification by this much. */
export const ECHO_MS = 5 * 60_000;
export const MOST_TRACES = 1000;

/** Enough to know a payment's notification again. It outlives the draft, so the fields are only digests. */
export interface Trace {
  at: number;
  appId: string;
  fields: string;
  /** The sum with the card's ending, on which two apps agree however they spell the merchant. */
  charge: string | null;
}

export function traceOf(
  { kind, amount, currency, merchant, cardLast4 }: Payment,
  appId: string,
  at: number,
): Trace {
  const charge = derivedId(kind, amount, currency ?? '', cardLast4 ?? '');
  return { at, appId, fields: derivedId(charge, merchant ?? ''), charge: cardLast4 ? charge : null };
}

function isSamePayment(a: Trace, b: Trace): boolean {
  const apart = Math.abs(a.at - b.at);
  return a.appId === b.appId
    ? a.fields === b.fields && apart <= REPOST_MS
    : a.charge !== null && a.charge === b.charge && apart <= ECHO_MS;
}

/** Whether a payment has a draft, or had one that was approved or discarded. */
export function isRepeat(trace: Trace, pending: readonly Trace[], settled: readonly Trace[]): boolean {
  // Once traces are being forgotten, one that is older than all that are left may be among them.
  const mayBeForgotten = settled.length >= MOST_TRACES && settled.every(({ at }) => at >= trace.at);
  return mayBeForgotten || [...pending, ...settled].some((known) => isSamePayment(known, trace));
}

/** Adds the trace of a settled draft, and forgets the oldest beyond the limit. */
export const withTrace = (settled: readonly Trace[], trace: Trace): Trace[] =>
  [trace, ...settled].sort((a, b) => b.at - a.at).slice(0, MOST_TRACES);
