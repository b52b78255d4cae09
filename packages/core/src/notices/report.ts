import type { ClearedNotice } from './filter.ts';
import { DATE, mentions } from './lexicon.ts';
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
  /** How many of the opening's ordinary words are no part of how banks report payments. */
  strangeWords: number;
  hasBalance: boolean;
  /** A fee or a reward comes on top of the total. */
  hasExtra: boolean;
  /** It shows a card or account, a balance, a sign or a timestamp, as a statement's line does. */
  isLedgerLine: boolean;
}

// "Am 15.02. werden" and "Amazon Inc. will" go on after their full stops.
const SENTENCE_END = /[.!?]\s(?![a-zß-ÿа-я])/;
const QUOTED_MEMO = /["«„“][^"«»„“”]{1,80}["»“”]/g;

/** A shop called Tomorrow announces nothing, but a doubtful name may be the very word that matters. */
function isPlainlyName(party: Party, isTerse: boolean): boolean {
  const { shown, rest } = party.text;
  if (mentions(cut(rest, party), 'declined')) return false;
  const isInOtherScript = /[а-я]{4}/.test(shown) && !/[а-я]/i.test(cut(shown, party));
  if (party.introduced !== 'not' || isInOtherScript) return true;
  const standsOut = cut(shown, party).split(' ').every(hasCapital) && shown !== shown.toUpperCase();
  const isInSentence = /^ [a-zа-я]/.test(after(shown, party));
  return (
    isTerse &&
    standsOut &&
    !isInSentence &&
    !mentions(cut(rest, party), 'negation', 'request', 'notNow', 'scheduled')
  );
}

function strangeWordsIn(text: Scan, wording: string, party?: Party): number {
  const unnamed = blank(wording, party?.text === text ? [party] : []);
  const isAllCapitals = text.shown === text.shown.toUpperCase() && text.sums.length > 0;
  return text.words
    .filter(({ known, shown }) => !known && !/\d/.test(shown) && (isAllCapitals || !hasCapital(shown)))
    .filter((word) => cut(unnamed, word) === cut(text.rest, word)).length;
}

export function reportOf({ title, body }: ClearedNotice): Report | null {
  // A bare whole number in the title may be a code that happens to stand by a currency's name.
  const doubtsTitle =
    title.sums.some(({ figure, sign }) => !sign && /^[\d ]{4,}$/.test(figure)) &&
    !mentions(title.rest, 'done');
  const found = doubtsTitle ? findTotal(body, title) : findTotal(title, body);
  if (!found) return null;
  const party = findParty(title, body);
  const hasEnding = title.endings.length + body.endings.length > 0;
  const hasBalance = statesBalance(title, body);

  const isTerse = hasEnding || strangeWordsIn(body, body.rest, party) === 0;
  const unnamed = (text: Scan) =>
    blank(text.rest, party?.text === text && isPlainlyName(party, isTerse) ? [party] : []);
  const heading = unnamed(title);
  // In "MINSK BY 05.02.27 09:41", the date is no deadline.
  const deadlines = hasEnding && hasTimestamp(body.shown) ? [] : body.moments;
  const prose = blank(unnamed(body), deadlines, DATE)
    .slice(0, footerOf(body))
    .replace(QUOTED_MEMO, (memo) => (mentions(memo, 'declined') ? memo : ' '.repeat(memo.length)));

  const totalEnd = found.text === body ? found.sum.end : 0;
  const [restOfSentence = ''] = body.shown.slice(totalEnd).split(SENTENCE_END, 1);
  const titleSaysAll = found.text === title && mentions(heading, 'done');
  const sentence = titleSaysAll ? '' : prose.slice(0, totalEnd + restOfSentence.length + 1);
  const titleIsName = party?.text === title && isTerse;
  return {
    total: found.sum,
    party,
    wording: `${heading}\n${prose}`,
    opening: `${heading}\n${sentence}`,
    strangeWords: (titleIsName ? 0 : strangeWordsIn(title, heading)) + strangeWordsIn(body, sentence, party),
    hasBalance,
    hasExtra: body.sums.some((sum) => sum.role === 'extra' && sum !== found.sum),
    isLedgerLine: hasEnding || hasBalance || found.sum.sign !== null || hasTimestamp(body.shown),
  };
}
