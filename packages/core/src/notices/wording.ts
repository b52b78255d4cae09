import { mentions } from './lexicon.ts';
import { footerOf, type Party } from './party.ts';
import type { Scan } from './scan.ts';
import { after, blank, cut } from './spans.ts';
import { hasCapital } from './words.ts';

/** What a notification says in the bank's own words, as skeletons without figures, names or closing remarks. */
export interface Wording {
  whole: string;
  /** The title, and the body up to the end of the sum's sentence. Offers and due dates may follow. */
  opening: string;
  /** How many of the opening's ordinary words are no part of how banks report payments. */
  strangeWords: number;
}

// "Am 15.02. werden" and "Amazon Inc. will" go on after their full stops.
const SENTENCE_END = /[.!?]\s(?![a-zß-ÿа-я])/;
const QUOTED_MEMO = /["«„“][^"«»„“”]{1,80}["»“”]/g;

/** A shop called Tomorrow announces nothing, but a doubtful name may be the very word that matters. */
function withoutName(text: Scan, party: Party | undefined, isTerse: boolean): string {
  if (party?.text !== text) return text.rest;
  const name = cut(text.shown, party);
  const standsOut =
    isTerse &&
    !/^ [a-zа-я]/.test(after(text.shown, party)) &&
    name.split(' ').every(hasCapital) &&
    text.shown !== text.shown.toUpperCase();
  const isName =
    party.introduced !== 'not' ||
    (standsOut && !mentions(cut(text.rest, party), 'request', 'notNow', 'scheduled'));
  return isName && !mentions(cut(text.rest, party), 'declined') ? blank(text.rest, [party]) : text.rest;
}

const strangeWordsIn = (text: Scan, wording: string): number =>
  text.words.filter(
    (word) =>
      !word.known &&
      !hasCapital(word.shown) &&
      /^\D+$/.test(word.shown) &&
      cut(wording, word) === cut(text.rest, word),
  ).length;

export function wordingOf(title: Scan, body: Scan, sumEnd: number, party: Party | undefined): Wording {
  const isTerse = title.endings.length + body.endings.length > 0 || strangeWordsIn(body, body.rest) === 0;
  const heading = withoutName(title, party, isTerse);
  const report = blank(withoutName(body, party, isTerse), body.moments, '@')
    .slice(0, footerOf(body))
    .replace(QUOTED_MEMO, (memo) => (mentions(memo, 'declined') ? memo : ' '.repeat(memo.length)));
  const [restOfSentence = ''] = body.shown.slice(sumEnd).split(SENTENCE_END, 1);
  const firstPart = report.slice(0, sumEnd + restOfSentence.length + 1);
  return {
    whole: `${heading}\n${report}`,
    opening: `${heading}\n${firstPart}`,
    strangeWords:
      (party?.text === title && isTerse ? 0 : strangeWordsIn(title, heading)) +
      strangeWordsIn(body, firstPart),
  };
}
