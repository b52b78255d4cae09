import { rowsIn, type CategoryView, type Ledger } from '../ledger/index.ts';
import type { Id } from '../rows/index.ts';
import { foldText } from '../text/index.ts';

const ENTRIES_LEARNED_FROM = 2000;

/** Articles, legal forms and payment processors, which stand before many names. */
const FILLERS = new Set('the der die das le la les ооо ип ooo ip sq sumup zettle paypal iyzico'.split(' '));

const wordsOf = (name: string): string[] =>
  (foldText(name).match(/[a-zа-я][a-zа-я\d&]+/g) ?? []).filter((word) => !FILLERS.has(word));

interface Precedent {
  words: string[];
  categoryId: Id | null;
}

/** Earlier entries under each word of their notes, newest first. An approved draft's note is its merchant. */
export type Precedents = ReadonlyMap<string, Precedent[]>;

export function precedentsIn(ledger: Ledger): Precedents {
  const byWord = new Map<string, Precedent[]>();
  const rows = rowsIn(
    ledger,
    {},
    (row) => row.note !== null && row.categoryId !== null,
    ENTRIES_LEARNED_FROM,
  );
  for (const { note, categoryId } of rows) {
    const precedent = { words: wordsOf(note ?? ''), categoryId };
    for (const word of precedent.words) {
      if (!byWord.has(word)) byWord.set(word, []);
      byWord.get(word)?.push(precedent);
    }
  }
  return byWord;
}

/** The category of the latest entry whose note is most like the merchant. A new merchant is "Other". */
export function suggestCategory(
  merchant: string | null,
  precedents: Precedents,
  offered: readonly CategoryView[],
): Id | null {
  const name = wordsOf(merchant ?? '');
  let best = {
    likeness: 0,
    categoryId: offered.find(({ key }) => key === 'other' || key === 'otherIncome')?.id ?? null,
  };
  // The first word is the brand. What follows is often a branch or a town, which alone says nothing.
  for (const { words, categoryId } of precedents.get(name[0] ?? '') ?? []) {
    const likeness = name.filter((word) => words.includes(word)).length / (name.length + words.length);
    if (likeness > best.likeness && offered.some(({ id }) => id === categoryId))
      best = { likeness, categoryId };
  }
  return best.categoryId;
}
