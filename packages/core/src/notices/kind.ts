import { closesWith, find, mentions } from './lexicon.ts';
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

/** Without a verb: "£20 from Tom", "£7 at the bakery", or a shop's name and a sum. */
function impliedKind(
  { whole, strangeWords }: Wording,
  sum: Sum,
  party: Party,
  isLedgerLine: boolean,
): PaymentKind | null {
  if (closesWith(before(party.text.rest, party), 'from') && strangeWords === 0) return 'income';
  if (party.introduced === 'surely' || (isLedgerLine && party.weight > 2)) return 'expense';
  const isBare = sum.start === 0 && !mentions(party.text.rest, 'balance');
  const isSuggested = isBare || isLedgerLine || party.introduced === 'perhaps' || mentions(whole, 'card');
  return isSuggested && strangeWords === 0 ? 'expense' : null;
}

/** Which way the money went, if anything tells. */
export function kindOf(
  wording: Wording,
  sum: Sum,
  party: Party | undefined,
  isLedgerLine: boolean,
): PaymentKind | null {
  return (
    statedKind(wording.opening, sum.sign) ??
    statedKind(wording.whole, sum.sign) ??
    (party && sum.currency ? impliedKind(wording, sum, party, isLedgerLine) : null) ??
    (mentions(wording.whole, 'movement') ? 'expense' : null)
  );
}
