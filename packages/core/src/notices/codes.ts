import { labels, mentions, opensWith } from './lexicon.ts';
import { LETTERS } from './normalise.ts';
import type { Scan } from './scan.ts';
import { after, before, blank, cut, spansOf, type Span } from './spans.ts';
import { hasCapital, wordsOf, type Word } from './words.ts';

const PHONE =
  /(?<![\d+])(?:\+\d(?:[ ()-]{0,2}\d){7,13}|\(?[018](?:[ ().-]{0,2}\d){9,11}|\(?\d{3}\)?[ .-]\d{3}[.-]\d{4}|444 ?\d ?\d ?\d ?\d)(?!\d)/g;
// Turkish law has every bulk message end in its carrier's number.
const CARRIER_MARK = /\bb\d{3}\W{0,2}$/g;
const TOKEN = new RegExp(
  `[${LETTERS}\\d]+(?:(?:-|(?<=\\d)(?:[\\s./_,•]| [-•] )(?=\\d))[${LETTERS}\\d]+)*`,
  'g',
);
const LETTER = new RegExp(`[${LETTERS}]`);

const SHORTEST_CODE = 4;
const LONGEST_CODE = 8;

export const digitsIn = (text: string): number => text.replace(/\D/g, '').length;

function isCodeLike(token: string): boolean {
  if (digitsIn(token) >= SHORTEST_CODE) return true;
  // A count with its unit, such as 24h, 3-month or 1st, is no code.
  if (/^\d{1,3}(?:-\D{3,}|\D{1,3})$|^3-?d-?s/.test(token)) return false;
  return digitsIn(token) > 0 && LETTER.test(token) && token.length >= SHORTEST_CODE;
}

/** Whatever could be a code and is no sum, ending, date, time or telephone number. */
export function findSuspects({ rest }: Scan): Span[] {
  const text = [PHONE, CARRIER_MARK].reduce((left, pattern) => blank(left, spansOf(pattern, left)), rest);
  return spansOf(TOKEN, text).filter(
    (span) => isCodeLike(cut(text, span)) && !labels(before(text, span), 'phone'),
  );
}

function isInName(text: Scan, words: Word[], at: number): boolean {
  const { shown } = text;
  const isName = (word: Word) =>
    !word.known && LETTER.test(cut(text.rest, word)) && (hasCapital(word.shown) || !hasCapital(shown));
  const [previous, word, next] = [words[at - 1], words[at], words[at + 1]];
  if (!word) return false;
  if (previous && isName(previous) && /^ ?[#*/-]? ?$/.test(shown.slice(previous.end, word.start)))
    return true;
  if (/\D{4}/.test(word.shown) && /\d\D*$/.test(word.shown) && isName(word)) return true;
  const opensName = next !== undefined && isName(next) && shown.slice(word.end, next.start) === ' ';
  return LETTER.test(cut(text.rest, word))
    ? opensName || labels(before(text.rest, word), 'at', 'toOrFrom')
    : opensName && labels(before(text.rest, word), 'at', 'toOrFrom');
}

function isLabelled({ rest }: Scan, suspect: Span): boolean {
  const lead = before(rest, suspect);
  return labels(lead, 'reference', 'account') || opensWith(after(rest, suspect), 'endingAfter');
}

/** In a plain report of a payment, a number may be a shop's, an order's, or too long for a code. */
export function areAllExplained(text: Scan, suspects: Span[]): boolean {
  if (suspects.length === 0) return true;
  const words = wordsOf(text);
  let at = 0;
  return suspects.every((suspect) => {
    while ((words[at]?.end ?? Infinity) <= suspect.start) at++;
    const token = cut(text.rest, suspect);
    return (
      token.split(/\s/).every((part) => digitsIn(part) > LONGEST_CODE) ||
      mentions(token, 'reference') ||
      isLabelled(text, suspect) ||
      isInName(text, words, at)
    );
  });
}
