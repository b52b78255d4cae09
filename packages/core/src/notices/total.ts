import { decimalOf, decimalsOf, parseAmount, type Decimal } from '../money/index.ts';
import { closesWith, find, opensWith } from './lexicon.ts';
import type { Scan } from './scan.ts';
import { after, before } from './spans.ts';
import type { Sum } from './sums.ts';
import type { Topic } from './vocabulary/topics.ts';

type Role = 'moved' | 'extra' | 'standing';

// ISO's code for "no currency", which has the usual two decimals.
const UNKNOWN_CURRENCY = 'XXX';

const lastMention = (skeleton: string, ...topics: Topic[]): number =>
  Math.max(...topics.map((topic) => find(skeleton, topic).at(-1)?.end ?? -1));

function roleOf({ rest, sums }: Scan, sum: Sum, index: number): Role {
  const gap = sum.start - (sums[index - 1]?.end ?? 0);
  const lead = gap > 0 ? before(rest, sum).slice(-gap) : '';
  if (closesWith(lead, 'balance', 'each')) return 'standing';

  // In "12 € available 80 €" the word labels the next sum, not this one.
  const tail = after(rest, sum).slice(0, (sums[index + 1]?.start ?? Infinity) - sum.end);
  const labelsNext =
    index + 1 < sums.length && !/[.,;()\n] ?\S/.test(tail.trim()) && tail.split(' ').length < 5;
  if (!labelsNext && opensWith(tail, 'balanceAfter')) return 'standing';

  // Of the words in its own sentence, the nearest says what a sum is.
  const sentence = lead.split(/[.!?;]\s|\n(?=.)/).at(-1) ?? '';
  const moved = lastMention(sentence, 'expense', 'income', 'refund', 'movement', 'amount');
  const name = lastMention(sentence, 'at', 'afterName');
  if (lastMention(sentence, 'balance') > Math.max(moved, name)) return 'standing';
  return lastMention(sentence, 'extra') >= Math.max(moved, 0) ? 'extra' : 'moved';
}

/** The sum that moved: never a balance, a limit or one instalment, and a fee only where it stands alone. */
export function findTotal(texts: Scan[]): { text: Scan; sum: Sum } | undefined {
  const all = texts.flatMap((text) =>
    text.sums.map((sum, at) => ({ text, sum, role: roleOf(text, sum, at) })),
  );
  return (
    all.find(({ sum, role }) => role === 'moved' && sum.currency) ??
    all.find(({ sum, role }) => role === 'extra' && sum.currency) ??
    all.find(({ role }) => role === 'moved')
  );
}

/** Null for nothing, as in a card check, and for a figure that its currency can't have. */
export function amountOf(sum: Sum): Decimal | null {
  const currency = sum.currency ?? UNKNOWN_CURRENCY;
  // The writer's locale is unknown, so 1.200 and 1,200 are both thousands, except in dinars and the like.
  const locale = sum.figure.includes('.') && decimalsOf(currency) < 3 ? 'de' : 'en';
  const amount = parseAmount(sum.figure, currency, locale);
  return amount.ok && amount.value > 0 ? decimalOf(amount.value, currency) : null;
}
