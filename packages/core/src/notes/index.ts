import type { Table } from '../ledger/index.ts';
import { noteSchema, type Id, type Note } from '../rows/index.ts';
import { matchesSearch } from '../text/index.ts';

export const noteFormSchema = noteSchema.pick({ text: true, transactionId: true });

/** The latest edit first. */
export const findNotes = (
  notes: Table<'note'>,
  { query = '', transactionId }: { query?: string; transactionId?: Id },
): Note[] =>
  Object.values(notes)
    .filter(
      (note) =>
        (!transactionId || note.transactionId === transactionId) &&
        (!query || matchesSearch(note.text, query)),
    )
    .sort((a, b) => (a.updatedAt + a.id < b.updatedAt + b.id ? 1 : -1));
