import { digitsIn } from './codes.ts';
import { closesWith, labels, mentions, opensWith } from './lexicon.ts';
import { partyIn, type Party } from './party.ts';
import type { Scan } from './scan.ts';
import { after, before, cut, type Span } from './spans.ts';
import { footerOf } from './total.ts';
import { isInCapitals } from './words.ts';

/**
 * How plainly a text reports a payment that is over. Codes are sent before a payment, and its time
 * and the new balance after it.
 */
export type Settled = 'byBalance' | 'byTimestamp' | 'unknown';

const LONGEST_CODE = 8;
const IN_WEB_ADDRESS = /[a-z]\.[a-z]{2,4}\/\S*$/;
const USUAL_CODE = /^(?:\d[ -]?){6}$/;

const isLast = (shown: string, span: Span): boolean => /^[^\d\sa-zа-я]*$/i.test(after(shown, span));

function isReference({ rest }: Scan, suspect: Span): boolean {
  const token = cut(rest, suspect);
  return (
    token.split(/\s/).every((part) => digitsIn(part) > LONGEST_CODE) ||
    (/^\D{3}/.test(token) && opensWith(token, 'reference')) ||
    labels(before(rest, suspect), 'reference', 'account', 'phone') ||
    IN_WEB_ADDRESS.test(before(rest, suspect)) ||
    opensWith(after(rest, suspect), 'endingAfter')
  );
}

function isInName(party: Party | undefined, suspect: Span): boolean {
  if (!party || suspect.start < party.start || suspect.start >= party.end) return false;
  const { shown, rest, sums } = party.text;
  const hasWord = /(?:^| )[^\d\s-]{2,}(?: |$)|[^\d\s-]{4}/.test(cut(rest, party));
  if (/[a-z]/.test(cut(rest, suspect))) return hasWord || party.introduced === 'surely';
  const followsSmallWord =
    / \S+ $/.test(before(rest, suspect, party.start)) &&
    closesWith(before(rest, suspect), 'joiner', 'toOrFrom');
  if (followsSmallWord) return false;
  if (party.introduced !== 'not') return hasWord;
  // A name that only opens the text may be the service that sends the code.
  const mayBeSender = party.start === 0 && sums.length > 0 && !isInCapitals(cut(shown, party));
  return hasWord && suspect.start > party.start && !mayBeSender;
}

/** Card networks describe a shop in capitals, with its number and town: "FUEL STOP 20418 LEEDS". */
function isInDescriptor({ shown, rest }: Scan, suspect: Span): boolean {
  const lead = before(shown, suspect);
  const [word] = /\b[A-Z]{2,}(?:[ #*/_-]{1,2}|\.)$/.exec(lead) ?? [];
  if (!word || !/[a-zа-я]/.test(lead)) return false;
  const skeleton = rest.slice(suspect.start - word.length, suspect.start);
  return /^[a-z]/.test(skeleton) && !closesWith(skeleton, 'prose', 'joiner', 'toOrFrom');
}

/** Terminals, branches and the like, which settled reports list without a label. */
function isStray({ shown, rest }: Scan, suspect: Span, settled: Settled): boolean {
  if (settled === 'unknown') return false;
  const tail = after(shown, suspect);
  const isPresented = /(?:[a-zß-ÿа-я] |[:=] ?)$/.test(before(shown, suspect)) || /^ ?[-:]/.test(tail);
  if (settled === 'byTimestamp' && isPresented) return false;
  const token = cut(rest, suspect);
  if (USUAL_CODE.test(token)) return suspect.start > 0 && /^ [A-Z]{2}/.test(tail);
  return !isLast(shown, suspect) || (settled === 'byBalance' && !/\s$/.test(before(shown, suspect)));
}

/** Six digits are a shop's only where the payment is said to be over, and more of the report follows. */
function isLikelierCode({ shown, rest }: Scan, suspect: Span, settled: Settled): boolean {
  if (shown[suspect.start - 1] === '#') return false;
  const isOver = settled !== 'unknown' || mentions(rest, 'done');
  if (USUAL_CODE.test(cut(rest, suspect))) return !isOver || isLast(shown, suspect);
  return !isOver && mentions(rest, 'request', 'notNow');
}

/** In a plain report of a payment, a number may be a shop's or an order's. Anywhere else it is a code. */
export function areAllExcused(text: Scan, suspects: Span[], settled: Settled): boolean {
  const { rest } = text;
  const party = partyIn(text);
  const footer = footerOf(text);
  return suspects.every((suspect) => {
    const isHotline =
      suspect.start > footer && mentions(before(rest, suspect) + after(rest, suspect), 'phone');
    if (isHotline || isReference(text, suspect) || isStray(text, suspect, settled)) return true;
    return (
      !isLikelierCode(text, suspect, settled) && (isInName(party, suspect) || isInDescriptor(text, suspect))
    );
  });
}
