import { closesWith, find, opensWith } from './lexicon.ts';
import { after, before, blank } from './spans.ts';
import type { Sum } from './sums.ts';
import type { Topic } from './vocabulary/topics.ts';

/** A sum moved, came on top (a fee, cashback), is a balance or limit, or is a term: "up to", "a month". */
export type Role = 'moved' | 'extra' | 'balance' | 'term';

const lastMention = (skeleton: string, ...topics: Topic[]): number =>
  Math.max(...topics.map((topic) => find(skeleton, topic).at(-1)?.end ?? -1));

export function roleOf(rest: string, sum: Sum, previous: Sum | undefined, next: Sum | undefined): Role {
  const gap = sum.start - (previous?.end ?? 0);
  const lead = gap > 0 ? before(rest, sum).slice(-gap) : '';
  if (closesWith(lead, 'term')) return 'term';

  const labels = blank(lead, find(lead, 'notBalance'));
  if (closesWith(labels, 'balance') && sum.sign !== '+') return 'balance';

  // In "12 € available 80 €" the word labels the next sum, not this one.
  const tail = after(rest, sum).slice(0, (next?.start ?? Infinity) - sum.end);
  const labelsNext = next && !/[,;()\n]|\. \S/.test(tail.trim()) && lastMention(tail, 'notBalance') < 0;
  if (opensWith(tail, 'termAfter')) return 'term';
  if (!labelsNext && opensWith(tail, 'balanceAfter')) return 'balance';

  // Of the words in its own sentence, the nearest says what a sum is.
  const sentence = lead.split(/[.!?;]\s(?=.)|\n(?=.)/).at(-1) ?? '';
  const moved = lastMention(sentence, 'expense', 'income', 'refund', 'movement', 'amount', 'notBalance');
  const name = lastMention(sentence, 'at', 'afterName');
  if (
    lastMention(labels.slice(lead.length - sentence.length), 'balance') >= Math.max(moved, name, 0) &&
    sum.sign !== '+'
  )
    return 'balance';
  return lastMention(sentence, 'extra') >= Math.max(moved, 0) ? 'extra' : 'moved';
}
