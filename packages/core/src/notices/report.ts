import type { ClearedNotice } from './filter.ts';
import { mentions } from './lexicon.ts';
import { hasTimestamp } from './moments.ts';
import { findParty, type Party } from './party.ts';
import type { Scan } from './scan.ts';
import { after, blank, cut } from './spans.ts';
import type { Sum } from './sums.ts';
import { findTotal, footerOf, statesBalance } from './total.ts';
import { hasCapital } from './words.ts';

/** A notification that has a sum, taken apart for judging what it says. */
export interface Report {
  total: Sum;
  party: Party | undefined;
  /** The bank's own words: a skeleton without figures, the party's name or closing remarks. */
  wording: string;
  /** The same up to the end of the total's sentence. Offers and due dates may follow a real payment. */
  opening: string;
  /** How many ordinary words up to the total's clause are no part of how banks report payments. */
  strangeWords: number;
  hasBalance: boolean;
  /** It shows a card or account, a balance, a sign or a timestamp, as a statement's line does. */
  isLedgerLine: boolean;
}

// "Am 15.02. werden" and "Amazon Inc. will" go on after their full stops.
const SENTENCE_END = /[.!?]\s(?![a-zß-ÿа-я])/;
const CLAUSE_END = /, | - /;
const QUOTED_MEMO = /["«„“][^"«»„“”]{1,80}["»“”]/g;

const nextAfter = (text: string, from: number, mark: RegExp): number =>
  from + (text.slice(from).split(mark, 1)[0]?.length ?? 0);

/** A shop called Tomorrow announces nothing, but a doubtful name may be the very word that matters. */
function isPlainlyName(party: Party, isTerse: boolean): boolean {
  const { shown, rest } = party.text;
  if (mentions(cut(rest, party), 'declined')) return false;
  if (party.introduced !== 'not') return true;
  const standsOut = cut(shown, party).split(' ').every(hasCapital) && shown !== shown.toUpperCase();
  const isInSentence = /^ [a-zа-я]/.test(after(shown, party));
  return (
    isTerse &&
    standsOut &&
    !isInSentence &&
    !mentions(cut(rest, party), 'negation', 'request', 'notNow', 'scheduled')
  );
}

function strangeWordsIn({ words, rest }: Scan, wording: string): number {
  const unknown = words.filter(({ known, shown }) => !known && !hasCapital(shown) && !/\d/.test(shown));
  return unknown.filter((word) => cut(wording, word) === cut(rest, word)).length;
}

export function reportOf({ title, body }: ClearedNotice): Report | null {
  const found = findTotal(title, body);
  if (!found) return null;
  const party = findParty(title, body);
  const hasEnding = title.endings.length + body.endings.length > 0;
  const hasBalance = statesBalance(title, body);

  const isTerse = hasEnding || strangeWordsIn(body, body.rest) === 0;
  const unnamed = (text: Scan) =>
    blank(text.rest, party?.text === text && isPlainlyName(party, isTerse) ? [party] : []);
  const heading = unnamed(title);
  const prose = blank(unnamed(body), body.moments, '@')
    .slice(0, footerOf(body))
    .replace(QUOTED_MEMO, (memo) => (mentions(memo, 'declined') ? memo : ' '.repeat(memo.length)));

  const totalEnd = found.text === body ? found.sum.end : 0;
  const sentence = prose.slice(0, nextAfter(body.shown, totalEnd, SENTENCE_END) + 1);
  const clause = sentence.slice(0, nextAfter(body.shown, totalEnd, CLAUSE_END));
  const titleIsName = party?.text === title && isTerse;
  return {
    total: found.sum,
    party,
    wording: `${heading}\n${prose}`,
    opening: `${heading}\n${sentence}`,
    strangeWords: (titleIsName ? 0 : strangeWordsIn(title, heading)) + strangeWordsIn(body, clause),
    hasBalance,
    isLedgerLine: hasEnding || hasBalance || found.sum.sign !== null || hasTimestamp(body.shown),
  };
}
