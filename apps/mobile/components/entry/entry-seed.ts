import type { Purchase } from '@cardfold/core/cards';
import type { EntryBase, EntryInput } from '@cardfold/core/entry';
import type { CurrencyCode, Minor } from '@cardfold/core/money';
import type { Transaction } from '@cardfold/core/rows';

/** What Entry opens with. */
export interface EntrySeed {
  /** The row to edit. Without it the entry is new. */
  row?: Transaction;
  /** The row's plan, if it is an instalment. The form then edits the whole purchase. */
  purchase?: Purchase;
  /** A panel that is open from the start. */
  opens?: 'instalments';
  /** A new entry's fields. The rest follow the user's habits. */
  input?: Partial<EntryInput>;
  base?: Partial<Pick<EntryBase, 'id' | 'source'>>;
  /** What a notification said was paid. It is the amount on an account in that currency, and any other asks what was billed. */
  paid?: { minor: Minor; currency: CurrencyCode };
  /** The number of instalments that a notification named. */
  instalments?: number;
  /** Runs once the entry is on disk, with its row or its first instalment. */
  onSaved?: (row: Transaction) => Promise<unknown>;
  /** Runs if the saved entry is undone. */
  onUndone?: () => Promise<unknown>;
}
