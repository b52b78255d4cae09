import { strToU8 } from 'fflate';
import type { DayRange } from '../calendar/index.ts';
import type { Books, Valuation } from '../ledger/index.ts';
import type { Id, Transaction } from '../rows/index.ts';

export interface ExportScope extends Partial<DayRange> {
  accountIds: readonly Id[];
}

export type EntryKind = Transaction['type'] | 'refund' | 'adjustment';

/** The columns of a table of entries, in order, with their widths in letters. */
export const COLUMN_WIDTHS = {
  date: 12,
  type: 16,
  amount: 20,
  currency: 9,
  category: 22,
  account: 24,
  note: 40,
  instalment: 8,
  instalments: 8,
  otherAccount: 24,
  otherAmount: 20,
  otherCurrency: 9,
  member: 18,
};

export type Column = keyof typeof COLUMN_WIDTHS;
export const COLUMNS = Object.keys(COLUMN_WIDTHS) as Column[];

type SummaryWord =
  'sheet' | 'title' | 'period' | 'rates' | 'unrated' | 'month' | 'income' | 'spending' | 'net' | 'total';

/** A file's wording in the user's language. */
export interface ExportWords {
  columns: Record<Column, string>;
  kinds: Record<EntryKind, string>;
  summary: Record<SummaryWord, string>;
  entriesSheet: string;
  noCategory: string;
  privateAccount: string;
}

export interface ExportJob {
  books: Books;
  scope: ExportScope;
  /** The transactions in the scope, oldest first. */
  entries: readonly Transaction[];
  valuation: Valuation;
  locale: string;
  words: ExportWords;
  /** What accounts, categories and members are called, by id. */
  names: ReadonlyMap<Id | null, string>;
  exportedAt: string;
}

export interface FilePiece {
  /** The next bytes of the file, which may be none. */
  bytes: Uint8Array;
  /** How many entries have been written so far. */
  written: number;
}

export const textPiece = (text: string, written: number): FilePiece => ({ bytes: strToU8(text), written });

const BATCH = 100;

export function* batchesOf({
  entries,
}: ExportJob): Generator<{ rows: Transaction[]; start: number; end: number }> {
  for (let start = 0; start < entries.length; start += BATCH) {
    const rows = entries.slice(start, start + BATCH);
    yield { rows, start, end: start + rows.length };
  }
}
