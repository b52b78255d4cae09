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
    labels(before(rest, suspect), 'reference', 'account', 'phone', 'reward') ||
    IN_WEB_ADDRESS.test(before(rest, suspect)) ||
    /^@[a-z]/.test(after(rest, suspect)) ||
    opensWith(after(rest, suspect), 'endingAfter', 'reward')
  );
}

/** "Payment no. 6204418", or any "no." once the payment is plainly over. */
function isNumbered({ rest }: Scan, suspect: Span, settled: Settled): boolean {
  const lead = before(rest, suspect);
  if (!/# ?$/.test(lead) && !closesWith(lead, 'number', 'approval')) return false;
  const isOver = settled === 'byBalance' || (settled === 'byTimestamp' && mentions(rest, 'done'));
  return isOver || (labels(lead, 'payment') && !mentions(lead, 'approval'));
}

/** A card's digits in a form that gives no ending: "card 52-4471", or bare before the time. */
function isCardNumber({ rest, endings, moments }: Scan, suspect: Span, settled: Settled): boolean {
  const token = cut(rest, suspect);
  if (endings.length > 0) return endings.some(({ lastDigits }) => lastDigits === token);
  if (suspect.start === 0) return /^\d{4}$/.test(token) && moments[0]?.start === suspect.end + 1;
  return settled !== 'unknown' && labels(before(rest, suspect).replace(/\/$/, ''), 'card');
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
  const isAside = settled === 'byBalance' && tail.startsWith(')') && !isLast(shown, suspect);
  if (USUAL_CODE.test(token)) return suspect.start > 1 && (isAside || /^ [A-Z]{2}/.test(tail));
  return !isLast(shown, suspect) || (settled === 'byBalance' && !/\s$/.test(before(shown, suspect)));
}

/** Six digits are a shop's only where the payment is said to be over, and more of the report follows. */
function isLikelierCode({ shown, rest }: Scan, suspect: Span, settled: Settled): boolean {
  if (shown[suspect.start - 1] === '#') return false;
  const isOver = settled !== 'unknown' || mentions(rest, 'done');
  if (USUAL_CODE.test(cut(rest, suspect))) return !isOver || isLast(shown, suspect);
  return !isOver && mentions(rest, 'request', 'notNow');
}

const EXCUSES = [isReference, isNumbered, isCardNumber, isStray];

/** In a plain report of a payment, a number may be a shop's or an order's. Anywhere else it is a code. */
export function areAllExcused(text: Scan, suspects: Span[], settled: Settled): boolean {
  const { rest } = text;
  const party = partyIn(text);
  const footer = footerOf(text);
  return suspects.every((suspect) => {
    const isHotline =
      suspect.start > footer && mentions(before(rest, suspect) + after(rest, suspect), 'phone');
    if (isHotline || EXCUSES.some((excuses) => excuses(text, suspect, settled))) return true;
    return (
      !isLikelierCode(text, suspect, settled) && (isInName(party, suspect) || isInDescriptor(text, suspect))
    );
  });
}
