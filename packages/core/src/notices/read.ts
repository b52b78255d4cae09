import { filterNotice, type Notice } from './filter.ts';
import { parseNotice, type Payment } from './parse.ts';

export type Reading = { result: 'secret' } | { result: 'ignore' } | { result: 'draft'; payment: Payment };

/** What becomes of a notification. Nothing of its text comes back but a payment's fields. */
export function readNotice(notice: Notice): Reading {
  const cleared = filterNotice(notice);
  if (!cleared) return { result: 'secret' };
  const payment = parseNotice(cleared);
  return payment ? { result: 'draft', payment } : { result: 'ignore' };
}
