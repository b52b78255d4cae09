import { digitsIn } from './codes.ts';
import { labels, mentions, opensWith } from './lexicon.ts';
import { partyIn } from './party.ts';
import type { Scan } from './scan.ts';
import { after, before, cut, type Span } from './spans.ts';

const LONGEST_CODE = 8;
const USUAL_CODE = /^(?:\d[ -]?){6}$/;

function isReference({ rest }: Scan, suspect: Span): boolean {
  const token = cut(rest, suspect);
  return (
    token.split(/\s/).every((part) => digitsIn(part) > LONGEST_CODE) ||
    mentions(token, 'reference') ||
    labels(before(rest, suspect), 'reference', 'account') ||
    opensWith(after(rest, suspect), 'endingAfter')
  );
}

/** Card networks describe a shop in capitals, with its number and town: "FUEL STOP 20418 LEEDS". */
function isInDescriptor({ shown, rest }: Scan, suspect: Span): boolean {
  const [word] = /[A-Z]{2,}\W?[ #*/_.-]{1,2}$/.exec(before(shown, suspect)) ?? [];
  if (!word || /[.,;:!?] /.test(word)) return false;
  return /^[a-z]/.test(rest.slice(suspect.start - word.length, suspect.start));
}

/** In a plain report of a payment, a number may be a shop's or an order's. Anywhere else it is a code. */
export function areAllExcused(text: Scan, suspects: Span[], statesBalance: boolean): boolean {
  const party = partyIn(text);
  const hasSmallLetters = text.shown !== text.shown.toUpperCase();
  return suspects.every((suspect) => {
    if (isReference(text, suspect)) return true;
    const token = cut(text.rest, suspect);
    const tail = after(text.shown, suspect);
    const isLast = /^[.!]?$/.test(tail);
    const isUsual = USUAL_CODE.test(token) && text.shown[suspect.start - 1] !== '#';
    const isInName = party !== undefined && suspect.start >= party.start && suspect.start < party.end;
    if (isInName || (hasSmallLetters && isInDescriptor(text, suspect))) {
      return statesBalance || (!(isUsual && isLast) && !(suspect.start === 0 && digitsIn(token) > 3));
    }
    // A code is sent before a payment and a balance after it, so here stray numbers are terminals and the like.
    if (!statesBalance) return false;
    return /[a-z]/.test(token) || (isUsual ? suspect.start > 0 && /^ [A-Z]{2}/.test(tail) : !isLast);
  });
}
