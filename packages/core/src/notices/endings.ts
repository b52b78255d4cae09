import { closesWith, labels, mentions, opensWith } from './lexicon.ts';
import { LETTERS } from './normalise.ts';
import { after, before, cut, spansOf, type Span } from './spans.ts';
import { isPriced } from './sums.ts';

/** The last digits of a card or an account, with their mask. */
export interface Ending extends Span {
  of: 'card' | 'account';
  digits: string;
}

const MASK = `(?:[*•]{1,16}|(?<![${LETTERS}])x{1,16}|\\.{2,12})`;
const MASKED = `(?:(?:\\b[a-z]{2})?\\d{1,8}(?:[ -]\\d\\d)?)?(?:${MASK}[ -]?){0,3}(?:[*•x.]{2}[ -]|${MASK})\\d{2,6}`;
const CANDIDATE = new RegExp(`(?<![\\d*•])(?:${MASKED}|\\d{4})(?!\\d|[.,]\\d\\d?(?![\\d./:]))`, 'g');

function holderNamedBefore(lead: string): Ending['of'] | null {
  const label = lead.replace(/ ?[•*] ?$|\.$/, '');
  if (labels(label, 'card')) return 'card';
  return labels(label, 'account') ? 'account' : null;
}

function holderOf(skeleton: string, span: Span, masked: boolean): Ending['of'] | null {
  const lead = before(skeleton, span);
  const rest = after(skeleton, span);
  const named = holderNamedBefore(lead);
  if (named) return named;
  if (masked || opensWith(rest, 'endingAfter')) {
    const nextWords = rest.split(' ', masked && !opensWith(rest, 'endingAfter') ? 2 : 7).join(' ');
    if (mentions(nextWords, 'card')) return 'card';
    if (mentions(nextWords, 'account')) return 'account';
  }
  if (closesWith(lead, 'endsIn'))
    return mentions(lead, 'account') && !mentions(lead, 'card') ? 'account' : 'card';
  // A star straight after a word belongs to a merchant's descriptor, as in "SHOP*4821".
  return masked && /(?:^|[\s(:,.;[])$/.test(lead) && /\D\d{4}$/.test(cut(skeleton, span)) ? 'card' : null;
}

/** Digits are an ending only if they are masked, or the words around them say so. */
export function findEndings(shown: string, skeleton: string): Ending[] {
  return spansOf(CANDIDATE, skeleton).flatMap((span) => {
    const written = cut(skeleton, span);
    const digits = written.replace(/^.*\D/, '');
    const masked = digits !== written;
    // Stars on both sides are emphasis.
    if (masked && skeleton[span.end] === '*') return [];
    if (isPriced(shown, skeleton, { start: span.end - digits.length, end: span.end })) return [];
    const of = holderOf(skeleton, span, masked);
    return of ? [{ ...span, of, digits }] : [];
  });
}
