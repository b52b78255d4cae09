import { DATE, mentions } from './lexicon.ts';
import type { Report } from './report.ts';

// What follows a bullet is a suggestion: "£41.60 • Split it?"
const QUESTION = /(?:^|\n)[^•|\n]*\?(?!\S)/;

const isNamed = ({ party }: Report): boolean => party !== undefined && party.introduced !== 'not';

function isRefusedOrAsked({ wording, opening, hasBalance }: Report): boolean {
  // Once the opening has said "you paid", a later "not" or "review" is about something else.
  const scope = mentions(opening, 'spent', 'received') ? opening : wording;
  return (
    mentions(wording, 'declined', 'redacted') ||
    mentions(scope, 'negation', 'request') ||
    (QUESTION.test(opening) && !hasBalance)
  );
}

function isAdvert(report: Report): boolean {
  const { opening, hasBalance, hasExtra, isLedgerLine } = report;
  const isDone = mentions(opening, 'done');
  const earnsReward = hasExtra && isNamed(report) && mentions(opening, 'spent');
  if (hasBalance || earnsReward || (isLedgerLine && isDone)) return false;
  const quotesRate = opening.includes('%') && !isLedgerLine && !isDone;
  return quotesRate || mentions(opening, 'advert');
}

function liesAhead(report: Report): boolean {
  const { opening, isLedgerLine, hasBalance, strangeWords } = report;
  // Instalments lie ahead, but their purchase has been made.
  if (mentions(opening, 'instalments') && isNamed(report)) return false;
  const isCarriedOut = mentions(opening, 'done')
    ? isNamed(report) || isLedgerLine || strangeWords <= 1
    : hasBalance && isNamed(report);
  return mentions(opening, 'notNow') || (mentions(opening, 'scheduled') && !isCarriedOut);
}

function sumsUp({ opening, party, isLedgerLine }: Report): boolean {
  const isOnePayment =
    party?.introduced === 'surely' ||
    (isLedgerLine && (party?.weight ?? 0) > 0) ||
    mentions(opening, 'noParty', 'income', 'refund', 'movement');
  return mentions(opening, 'period', 'month') && !isOnePayment;
}

/** The less a text looks like a report, the fewer words it may have that reports do without. */
function mostStrangeWords(report: Report): number {
  const { opening, isLedgerLine, hasBalance } = report;
  if (hasBalance) return Infinity;
  if (mentions(opening, 'done', 'toReader')) {
    if (isLedgerLine) return Infinity;
    return isNamed(report) || mentions(opening, 'received') ? 5 : 2;
  }
  if (isLedgerLine) return 4;
  // Beside a date, an unknown word is likely to be a verb in the future.
  return report.party && !opening.includes(DATE.repeat(3)) ? 1 : 0;
}

/** Whether money has moved. No list of adverts is complete, so a text must also read like a report. */
export function hasHappened(report: Report): boolean {
  if ([isRefusedOrAsked, isAdvert, liesAhead, sumsUp].some((rulesOut) => rulesOut(report))) return false;
  const isBare =
    !report.isLedgerLine &&
    report.party?.introduced !== 'surely' &&
    !mentions(report.opening, 'done', 'toReader');
  // "Netflix £10.99" leaves it to the next sentence to say when.
  if (isBare && mentions(report.wording, 'notNow', 'scheduled', 'advert')) return false;
  return report.strangeWords <= mostStrangeWords(report);
}
