import { closesWith, find, opensWith } from './lexicon.ts';
import { after, before, blank } from './spans.ts';
import type { Sum } from './sums.ts';
import type { Topic } from './vocabulary/topics.ts';

/** A sum moved, came on top (a fee, cashback), is a balance or limit, or is a term: "up to", "a month". */
export type Role = 'moved' | 'extra' | 'balance' | 'term';

const lastMention = (skeleton: string, ...topics: Topic[]): number =>
  Math.max(...topics.map((topic) => find(skeleton, topic).at(-1)?.end ?? -1));

export function roleOf(
  shown: string,
  rest: string,
  sum: Sum,
  previous: Sum | undefined,
  next: Sum | undefined,
): Role {
  const gap = sum.start - (previous?.end ?? 0);
  const lead = gap > 0 ? before(rest, sum).slice(-gap) : '';
  // Capitals end a name: "Spotify AB 9,99 €" is not German for "from 9,99 €".
  if (closesWith(lead, 'term') && !/ [A-Z]{2,3} $/.test(before(shown, sum))) return 'term';

  const labels = blank(lead, find(lead, 'notBalance'));
  if (closesWith(labels, 'balance') && sum.sign !== '+') return 'balance';

  // In "12 € available 80 €" the word labels the next sum, not this one.
  const tail = after(rest, sum).slice(0, (next?.start ?? Infinity) - sum.end);
  const labelsNext = next && !/[,;()\n]|\. \S/.test(tail.trim()) && lastMention(tail, 'notBalance') < 0;
  const isShare =
    next && /^[a-zа-я ]{1,22}$/.test(shown.slice(sum.end, next.start)) && opensWith(tail, 'outOf');
  if (isShare || opensWith(tail, 'termAfter')) return 'term';
  if (!labelsNext && opensWith(tail, 'balanceAfter')) return 'balance';

  // Of the words in its own sentence, the nearest says what a sum is.
  const sentence = lead.split(/[.!?;]\s(?=.)|\n(?=.)/).at(-1) ?? '';
  const moved = lastMention(sentence, 'expense', 'income', 'refund', 'movement', 'amount', 'notBalance');
  // A text's only sum is a balance even in "your limit for payments is 500".
  const overruled =
    previous || next
      ? Math.max(moved, lastMention(sentence, 'at', 'afterName'))
      : lastMention(sentence, 'spent', 'received', 'notBalance');
  if (
    lastMention(labels.slice(lead.length - sentence.length), 'balance') >= Math.max(overruled, 0) &&
    sum.sign !== '+'
  )
    return 'balance';
  return lastMention(sentence, 'extra') >= Math.max(moved, 0) ? 'extra' : 'moved';
}
