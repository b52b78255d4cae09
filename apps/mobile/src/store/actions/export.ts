import type { ExportFormat, ExportJob, ExportScope } from '@cardfold/core/export';
import type { TFunction } from 'i18next';
import { categoryLabel } from '../../i18n/category-label';
import { selectBooks, selectCategories, selectMemberNames } from '../selectors/books';
import { selectEntriesToExport } from '../selectors/export';
import { selectAccountNames } from '../selectors/reports';
import { selectLocale, selectToday, selectValuation } from '../selectors/user';
import type { State, Thunk } from '../store';

export interface ExportRequest {
  format: ExportFormat;
  scope: ExportScope;
}

export type ExportOutcome = 'shared' | 'cancelled' | 'notFetched' | 'tooLong' | 'failed';

/** The screen gets its turn after this much work. */
const SLICE_MS = 12;

function jobOf(state: State, scope: ExportScope, t: TFunction, now: number): ExportJob {
  const entries = selectEntriesToExport(state, scope);
  if (!entries) throw new Error('Some months have not been read yet');
  return {
    books: selectBooks(state),
    scope,
    entries,
    valuation: selectValuation(state),
    locale: selectLocale(state),
    exportedAt: new Date(now).toISOString(),
    names: new Map([
      ...Object.entries({ ...selectMemberNames(state), ...selectAccountNames(state) }),
      ...selectCategories(state).map((category) => [category.id, categoryLabel(category, t)] as const),
    ]),
    words: {
      ...t('exportFile', { returnObjects: true }),
      entriesSheet: t('places.Transactions'),
      noCategory: t('categoryNames.none'),
      privateAccount: t('transactions.privateAccount'),
    },
  };
}

/** Writes the books as they are at the start, whatever changes meanwhile. */
export const exportFile =
  (
    { format, scope }: ExportRequest,
    signal: AbortSignal,
    onProgress: (fraction: number) => void,
  ): Thunk<ExportOutcome> =>
  async (_, getState, { services: { files, now, presence }, i18n }) => {
    let sliceBegan = now();
    const pause = async () => {
      // In the background nobody waits for the screen, and timers are slowed or stopped.
      if (presence.inFront()) await new Promise((resume) => setTimeout(resume, 0));
      sliceBegan = now();
    };

    const state = getState();
    const writers = await import('@cardfold/core/export').catch(() => null);
    if (!writers) return 'notFetched';
    await pause();

    try {
      const { mediaType, mostEntries, pieces } = writers.WRITERS[format];
      const job = jobOf(state, scope, i18n.t, now());
      if (job.entries.length > mostEntries) return 'tooLong';
      const dates = scope.from && scope.to ? `${scope.from}_${scope.to}` : selectToday(state);
      const file = files.create(`cardfold_${dates}.${format}`, mediaType);
      for (const { bytes, written } of pieces(job)) {
        if (now() - sliceBegan >= SLICE_MS) {
          onProgress(written / Math.max(job.entries.length, 1));
          await pause();
        }
        if (signal.aborted) return 'cancelled';
        if (bytes.length > 0) file.append(bytes);
      }
      await file.share();
      return 'shared';
    } catch {
      return 'failed';
    }
  };
