import { closesWith, mentions, opensWith } from './lexicon.ts';
import type { Scan } from './scan.ts';
import { after, before, BLANK, cut, type Span } from './spans.ts';
import { hasCapital, wordsOf, type Word } from './words.ts';

export interface Name extends Span {
  /** How surely the words around it mark it as the other party. */
  evidence: number;
}

export const EVIDENCE = { none: 0, besideFigure: 1, preposition: 2, certain: 3 };

const INSIDE_NAME = /^(?: ?[&+*/#] ?| |'s? | ["«]| - )$/;
const ABBREVIATION = /^(?:.|st|dr|mr|mrs|ms|mme|co|ул)$/i;
const NEXT_TO_FIGURE = new RegExp(`${BLANK}[\\s.,;:•|-]{0,3}$`);

function areJoined({ shown }: Scan, left: Word, right: Word): boolean {
  const gap = shown.slice(left.end, right.start);
  if (gap === '. ') return ABBREVIATION.test(left.shown) && !right.known;
  return INSIDE_NAME.test(gap) && (gap !== ' - ' || (!left.known && !right.known));
}

/** Stretches of words that are written as names are. Without capitals to go by, any unknown word is. */
function runsOf(text: Scan, words: Word[]): Word[][] {
  const prose = words.map(({ shown }) => shown).join('');
  const hasCase = hasCapital(prose) && prose !== prose.toUpperCase();
  const runs: Word[][] = [];
  let run: Word[] = [];
  for (const word of words) {
    const last = run.at(-1);
    if (last && !areJoined(text, last, word)) run = [];
    const lead = before(text.rest, word);
    const fits = hasCase
      ? hasCapital(word.shown) ||
        (!word.known && (/\d|\.\D\D/.test(word.shown) || closesWith(lead, 'at'))) ||
        (run.length > 0 && word.known && mentions(cut(text.rest, word), 'joiner'))
      : !word.known;
    if (!fits) run = [];
    else if (run.push(word) === 1) runs.push(run);
  }
  return runs;
}

function evidenceFor({ rest }: Scan, span: Span): number {
  const lead = before(rest, span);
  const tail = after(rest, span);
  // Turkish case endings are as short as other languages' prepositions, so they need their apostrophe.
  const marked = opensWith(tail, 'afterName') && /^(?:'| \S{4}| is | uye )/.test(tail);
  if (marked || closesWith(lead, 'at') || /@ ?$/.test(lead)) return EVIDENCE.certain;
  if (closesWith(lead, 'toOrFrom')) return EVIDENCE.preposition;
  return NEXT_TO_FIGURE.test(lead) ? EVIDENCE.besideFigure : EVIDENCE.none;
}

function nameIn(text: Scan, run: Word[]): Name[] {
  const own = run.filter((word) => !word.known);
  const capitals = run.filter((word) => !word.known || hasCapital(word.shown));
  const spanOf = (words: Word[]) => ({ start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 });
  const whole = spanOf(capitals);
  // After "at", banks' own words are part of the name (Card Factory), unless they label the next figure.
  const introduced = closesWith(before(text.rest, whole), 'at');
  const labelsFigure = new RegExp(`^[ :.]{0,2}${BLANK}|^:`).test(after(text.rest, whole));
  if (introduced && !labelsFigure && !mentions(cut(text.rest, whole), 'declined', 'noParty')) {
    return [{ ...whole, evidence: EVIDENCE.certain }];
  }
  if (!own.some(({ shown }) => /\D\D|^\D\d$/.test(shown))) return [];
  const span = spanOf(own);
  if (closesWith(before(text.rest, span), 'notParty')) return [];
  return [{ ...span, evidence: introduced ? EVIDENCE.certain : evidenceFor(text, span) }];
}

/** The likeliest name of the other party in a text, up to a position. */
export function findName(text: Scan, end: number): Name | undefined {
  const words = wordsOf(text).filter((word) => word.end <= end);
  return runsOf(text, words)
    .flatMap((run) => nameIn(text, run))
    .reduce<Name | undefined>(
      (best, name) => (best && best.evidence >= name.evidence ? best : name),
      undefined,
    );
}
