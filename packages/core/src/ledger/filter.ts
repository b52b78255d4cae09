import type { Day } from '../calendar/index.ts';
import type { Id, Transaction } from '../rows/index.ts';
import { foldText, searchWords } from '../text/index.ts';
import { bucketsIn, type Ledger } from './ledger.ts';
import { sideOf, type Side } from './turnover.ts';

/** Stands in a filter for "no category" or "no author". */
export const NONE = 'none';

/** A part that is left out lets every row through. */
export interface EntryFilter {
  accountIds?: readonly Id[];
  categoryIds?: readonly Id[];
  /** Spending includes refunds, exactly as reports count it. */
  type?: Side | 'transfer';
  from?: Day;
  to?: Day;
  memberId?: Id;
  query?: string;
}

function filterTest({ accountIds, categoryIds, type, from, to, memberId }: EntryFilter) {
  const accounts = accountIds && new Set<Id | null>(accountIds);
  return (row: Transaction) =>
    (!from || row.date >= from) &&
    (!to || row.date <= to) &&
    (!type || (type === 'transfer' ? row.type : sideOf(row)) === type) &&
    (!memberId || (row.createdBy ?? NONE) === memberId) &&
    (!categoryIds || categoryIds.includes(row.categoryId ?? NONE)) &&
    (!accounts || accounts.has(row.accountId) || accounts.has(row.toAccountId));
}

type Rows = readonly Transaction[];

const foldedNotes = new WeakMap<Rows, string>();

/** The places of the rows whose note holds a word. */
function placesOf(word: string, rows: Rows): Set<number> {
  // A month's notes are folded as one text, kept until the month changes. No note holds a NUL.
  const notes = foldedNotes.get(rows) ?? foldText(`${rows.map(({ note }) => note).join('\0')}\0`);
  foldedNotes.set(rows, notes);
  const places = new Set<number>();
  for (let place = 0, end = -1, hit = notes.indexOf(word); hit >= 0; place++) {
    end = notes.indexOf('\0', end + 1);
    if (hit > end) continue;
    places.add(place);
    hit = notes.indexOf(word, end + 1);
  }
  return places;
}

/** For each month, a test of its rows. */
function wordTest(word: string, names: Readonly<Record<Id, string>>) {
  const named = new Set<Id | null>();
  for (const [id, name] of Object.entries(names)) if (foldText(name).includes(word)) named.add(id);
  const figure = /^\d+([.,]\d+)?$/.test(word) ? Number(word.replace(',', '.')) : null;
  return (rows: Rows) => {
    const noted = placesOf(word, rows);
    return (row: Transaction, place: number) =>
      noted.has(place) ||
      (named.size > 0 &&
        (named.has(row.categoryId) || named.has(row.accountId) || named.has(row.toAccountId))) ||
      (figure !== null && Number(row.amount) === figure);
  };
}

/**
 * The loaded rows that match, newest first. Each word of the query must be in the note, be the amount,
 * or be in the name of the row's category or account. `names` gives those names by id.
 */
export function findEntries(
  ledger: Ledger,
  filter: EntryFilter,
  names: Readonly<Record<Id, string>> = {},
  limit = Infinity,
): Transaction[] {
  const tests = searchWords(filter.query ?? '').map((word) => wordTest(word, names));
  const passes = filterTest(filter);
  const found: Transaction[] = [];
  for (const { rows } of bucketsIn(ledger, filter)) {
    if (!rows) continue;
    const matches = tests.map((testFor) => testFor(rows));
    const wanted =
      tests.length > 0 ? rows.filter((row, place) => matches.every((test) => test(row, place))) : rows;
    for (const row of wanted) {
      if (!passes(row)) continue;
      if (found.push(row) >= limit) return found;
    }
  }
  return found;
}
