import { closesWith, mentions } from './lexicon.ts';
import type { Scan } from './scan.ts';
import { after, before, BLANK, cut, type Span } from './spans.ts';
import { hasCapital, type Word } from './words.ts';

const INSIDE_NAME = /^(?: ?[&+*/#] ?| |'s? | ["«]| - )$/;
const ABBREVIATION = /^(?:.|st|dr|mr|mrs|ms|mme|co|ул)$/i;
const BEFORE_FIGURE = new RegExp(`^[ :.]{0,2}${BLANK}|^:`);
const WORD_AFTER_FIGURE = new RegExp(`${BLANK} \\S+ $`);
const CYRILLIC = /[а-я]/i;

function areJoined({ shown }: Scan, left: Word, right: Word): boolean {
  const gap = shown.slice(left.end, right.start);
  if (gap === '. ') return ABBREVIATION.test(left.shown) && !right.known && hasCapital(right.shown);
  return INSIDE_NAME.test(gap) && (gap !== ' - ' || (!left.known && !right.known && hasCapital(right.shown)));
}

/** Stretches of words that are written as names are. Without capitals to go by, any unknown word is. */
function runsOf(text: Scan): Word[][] {
  const { words } = text;
  const prose = words.map(({ shown }) => shown).join('');
  const hasCase = hasCapital(prose) && prose !== prose.toUpperCase();
  const isRussian = CYRILLIC.test(prose);
  const fits = (word: Word, continues: boolean): boolean => {
    if (!hasCase) return !word.known;
    if (hasCapital(word.shown)) return true;
    if (word.known) return continues && mentions(cut(text.rest, word), 'joiner');
    const isForeign = isRussian && !CYRILLIC.test(word.shown);
    const lead = before(text.rest, word);
    const isIntroduced = closesWith(lead, 'at') || (WORD_AFTER_FIGURE.test(lead) && closesWith(lead, 'to'));
    return isForeign || isIntroduced || /\d|[.@]\D\D/.test(word.shown);
  };

  const runs: Word[][] = [];
  let run: Word[] = [];
  for (const word of words) {
    const last = run.at(-1);
    if (last && !areJoined(text, last, word)) run = [];
    if (!fits(word, run.length > 0)) run = [];
    else if (run.push(word) === 1) runs.push(run);
  }
  return runs;
}

const spanOf = (words: Word[]): Span => ({ start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 });

function nameIn({ rest }: Scan, run: Word[]): Span[] {
  const whole = spanOf(run.filter((word) => !word.known || hasCapital(word.shown)));
  const lead = before(rest, whole);
  const isDescriptor =
    run.some(({ known }) => !known) && run.every(({ shown }) => shown === shown.toUpperCase());
  // After "at", banks' own words are part of the name (Card Factory), unless they label the next figure.
  const isAllName =
    (closesWith(lead, 'at') || (isDescriptor && closesWith(lead, 'toOrFrom'))) &&
    !BEFORE_FIGURE.test(after(rest, whole)) &&
    !mentions(cut(rest, whole), 'declined', 'noParty') &&
    !closesWith(lead + cut(rest, spanOf(run.slice(0, 1))), 'notParty');
  if (isAllName) return [whole];

  const own = run.filter((word) => !word.known);
  if (!own.some((word) => /\D\D|^\D\d/.test(word.shown) && !mentions(cut(rest, word), 'month'))) return [];
  const name = spanOf(own);
  // A word like "world" or "pay" may close a name, where punctuation follows.
  const lastWords = rest.slice(name.end, whole.end);
  if (
    /^(?:[,;]|\.(?: |$)|$)/.test(after(rest, whole)) &&
    !mentions(lastWords, 'expense', 'income', 'refund', 'movement', 'done', 'declined', 'balance', 'prose')
  )
    name.end = whole.end;
  const article = run.find(({ end }) => end === name.start - 1);
  return [
    article && hasCapital(article.shown) && mentions(cut(rest, article), 'joiner')
      ? { ...name, start: article.start }
      : name,
  ];
}

/** Everything in a text that could be somebody's name. */
export const findNames = (text: Scan): Span[] => runsOf(text).flatMap((run) => nameIn(text, run));
