import { closesWith, find, mentions } from './lexicon.ts';
import type { Report } from './report.ts';
import { before, blank } from './spans.ts';
import type { Sum } from './sums.ts';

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
function impliedKind({ total, party, wording, strangeWords, isLedgerLine }: Report): PaymentKind | null {
  if (!party || !total.currency) return null;
  if (closesWith(before(party.text.rest, party), 'from') && total.start === 0 && strangeWords === 0)
    return 'income';
  if (party.introduced === 'surely' || (isLedgerLine && party.weight > 2)) return 'expense';
  const opensWithSum = total.start === 0 && !mentions(party.text.rest, 'balance');
  const isSuggested = opensWithSum || isLedgerLine || mentions(wording, 'card');
  return isSuggested && strangeWords === 0 ? 'expense' : null;
}

/** Which way the money went, if anything tells. */
export function kindOf(report: Report): PaymentKind | null {
  const { opening, wording, total, hasExtra } = report;
  // The cashback on a purchase does not make it income.
  const stated = (words: string) =>
    statedKind(blank(words, hasExtra ? find(words, 'reward') : []), total.sign);
  return (
    stated(opening) ??
    stated(wording) ??
    impliedKind(report) ??
    (mentions(wording, 'movement') ? 'expense' : null)
  );
}
