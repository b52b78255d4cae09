import { dayOf, plusDays, type Day } from '../calendar/index.ts';
import type { Books, Valuation } from '../ledger/index.ts';
import type { WidgetFace } from './face.ts';
import { DAYS_COVERED, figuresAhead } from './figures.ts';
import { figuresFaceOf, noticeFaceOf, type Voice } from './wording.ts';

/** Raise it when a face changes shape. A stored snapshot of another version is not drawn. */
export const SNAPSHOT_VERSION = 1;

/** A face holds from its day until the next entry's. */
export interface WidgetEntry {
  day: Day;
  face: WidgetFace;
}

export interface WidgetSnapshot {
  version: number;
  entries: WidgetEntry[];
}

export interface WidgetSource extends Voice {
  /** Or why there are none to show. */
  books: Books | 'signedOut' | 'notReady';
  valuation: Valuation;
  showAmounts: boolean;
}

/** One entry a day, made on demand so that the caller can pause between them. */
export function* widgetEntries(source: WidgetSource, now: number): Generator<WidgetEntry, void> {
  const { books, valuation } = source;
  const today = dayOf(now);
  if (typeof books === 'string' || Object.keys(books.tables.account).length === 0) {
    yield { day: today, face: noticeFaceOf(typeof books === 'string' ? books : 'noAccounts', source) };
    return;
  }
  const telling = { ...source, currency: valuation.currency, now };
  for (const figures of figuresAhead(books, valuation, today))
    yield { day: figures.day, face: figuresFaceOf(figures, telling) };
  // No figures are better than last month's.
  yield { day: plusDays(today, DAYS_COVERED), face: noticeFaceOf('outdated', source) };
}

/** Keeps only the days on which something changes. */
export function snapshotOf(days: Iterable<WidgetEntry>): WidgetSnapshot {
  const entries = [...days];
  const faces = entries.map(({ face }) => JSON.stringify(face));
  return { version: SNAPSHOT_VERSION, entries: entries.filter((_, at) => faces[at] !== faces[at - 1]) };
}

/** Before the first entry's day, as after a flight west, the first entry holds. */
export const faceOn = ({ entries }: WidgetSnapshot, day: Day): WidgetFace | undefined =>
  entries.filter((entry, at) => at === 0 || entry.day <= day).pop()?.face;

/** Whether a new snapshot would change nothing from its first day on, but for the time of the update. */
export function addsNothing(next: WidgetSnapshot, shown: WidgetSnapshot): boolean {
  const from = next.entries[0]?.day ?? '';
  const contentOn = (snapshot: WidgetSnapshot, day: Day) =>
    JSON.stringify({ ...faceOn(snapshot, day), updated: '' });
  return [...next.entries, ...shown.entries].every(
    ({ day }) => day < from || contentOn(next, day) === contentOn(shown, day),
  );
}
