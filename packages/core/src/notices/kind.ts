import { find, mentions } from './lexicon.ts';
import { blank } from './spans.ts';
import type { Sum } from './sums.ts';

export type PaymentKind = 'expense' | 'income' | 'refund';

/** Which way the money went, if the words or the sum's sign tell. */
export function kindOf(skeleton: string, sign: Sum['sign']): PaymentKind | null {
  if (sign === '-') return 'expense';
  if (mentions(skeleton, 'refund', 'cancelled')) return 'refund';
  if (sign === '+') return 'income';
  if (mentions(skeleton, 'fromReader')) return 'expense';
  if (mentions(skeleton, 'toReader')) return 'income';

  // "Debit card" and "credit card" say nothing of direction.
  const verbs = blank(skeleton, find(skeleton, 'card'));
  const [income] = find(verbs, 'income');
  const [expense] = find(verbs, 'expense');
  if (income && (!expense || income.start <= expense.start)) return 'income';
  return expense ? 'expense' : null;
}
