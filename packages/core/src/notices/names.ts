import { closesWith, find, mentions } from './lexicon.ts';
import type { Scan } from './scan.ts';
import { after, before, blank, BLANK, cut, type Span } from './spans.ts';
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
  // Small letters throughout are just a short sentence, unless the text is a card's statement line.
  const hasCase = hasCapital(prose) ? prose !== prose.toUpperCase() : text.endings.length === 0;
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

/** After "at", banks' own words are part of the name (Card Factory), unless they label the next figure. */
function isAllName({ rest }: Scan, run: Word[], whole: Span): boolean {
  const lead = before(rest, whole);
  const isDescriptor =
    run.some(({ known }) => !known) && run.every(({ shown }) => shown === shown.toUpperCase());
  const isReaders = closesWith(lead + cut(rest, spanOf(run.slice(0, 1))), 'notParty');
  if (isReaders || BEFORE_FIGURE.test(after(rest, whole))) return false;
  if (mentions(cut(rest, whole), 'declined', 'noParty')) return false;
  return closesWith(lead, 'at') || (isDescriptor && closesWith(lead, 'toOrFrom'));
}

/** A run without the bank's words at its ends. */
function nameIn(text: Scan, run: Word[]): Span[] {
  const { rest } = text;
  const whole = spanOf(run.filter((word) => !word.known || hasCapital(word.shown)));
  if (isAllName(text, run, whole)) return [whole];

  const own = run.filter((word) => !word.known);
  if (!own.some((word) => /\D\D|^\D\d/.test(word.shown) && !mentions(cut(rest, word), 'month'))) return [];
  const { start, end } = spanOf(own);
  const article = run.find(
    (word) => word.end === start - 1 && hasCapital(word.shown) && mentions(cut(rest, word), 'joiner'),
  );
  // A word like "Wallet" may close a name, where punctuation follows.
  const keepsEnd =
    /^(?:[,;]|\. |\.?$)/.test(after(rest, whole)) &&
    !mentions(rest.slice(end, whole.end), 'payment', 'done', 'declined', 'balance', 'prose');
  return [{ start: article?.start ?? start, end: keepsEnd ? whole.end : end }];
}

/** A name that opens a quotation runs to its end: Кафе "Хлеб и соль". */
function withQuotation({ shown }: Scan, name: Span): Span {
  if (!/ ["«][^"»]*$/.test(cut(shown, name))) return name;
  const [rest = ''] = /^[^"«»\n;,]{0,30}(?<! )["»]/.exec(after(shown, name)) ?? [];
  return { start: name.start, end: name.end + rest.length };
}

function isPlace({ rest }: Scan, name: Span): boolean {
  const written = cut(rest, name);
  return !/[a-zа-я\d]{2}/.test(blank(written, find(written, 'place'))) && mentions(written, 'place');
}

/** Everything in a text that could be somebody's name. */
export const findNames = (text: Scan): Span[] =>
  runsOf(text)
    .flatMap((run) => nameIn(text, run))
    .filter((name) => !isPlace(text, name))
    .map((name) => withQuotation(text, name));
