import { find, mentions } from './lexicon.ts';
import type { Party } from './party.ts';
import { before, blank } from './spans.ts';
import type { Sum } from './sums.ts';
import type { Wording } from './wording.ts';

export type PaymentKind = 'expense' | 'income' | 'refund';

function statedKind(skeleton: string, sign: Sum['sign']): PaymentKind | null {
  if (mentions(skeleton, 'refund', 'cancelled')) return 'refund';
  if (sign) return sign === '+' ? 'income' : 'expense';
  if (mentions(skeleton, 'fromReader')) return 'expense';
  if (mentions(skeleton, 'toReader')) return 'income';

  // "Debit card" and "credit card" say nothing of direction.
  const verbs = blank(skeleton, find(skeleton, 'card'));
  const [income] = find(verbs, 'income');
  const [expense] = find(verbs, 'expense');
  if (income && (!expense || income.start <= expense.start)) return 'income';
  return expense ? 'expense' : null;
}

/** Without a verb: "£20 from Tom", "£7 at the bakery", or a shop's name over a sum and a card. */
function impliedKind(whole: string, party: Party): PaymentKind | null {
  if (party.introduced === 'perhaps' && mentions(before(party.text.rest, party).slice(-6), 'from'))
    return 'income';
  return party.introduced !== 'not' || mentions(whole, 'card') ? 'expense' : null;
}

/** Which way the money went, if anything tells. */
export function kindOf(
  { whole, opening }: Wording,
  sum: Sum,
  party: Party | undefined,
  isLedgerLine: boolean,
): PaymentKind | null {
  return (
    statedKind(opening, sum.sign) ??
    statedKind(whole, sum.sign) ??
    (party && sum.currency ? impliedKind(whole, party) : null) ??
    (mentions(whole, 'movement') || (party && sum.currency && isLedgerLine) ? 'expense' : null)
  );
}
