// This folder brings in large libraries. The app loads it with `import()`.
import { csvPieces } from './csv.ts';
import type { ExportJob, FilePiece } from './job.ts';
import { jsonPieces } from './json.ts';
import { MOST_SHEET_ENTRIES, workbookPieces } from './workbook.ts';

export type { ExportJob, ExportScope, ExportWords } from './job.ts';

export type ExportFormat = 'xlsx' | 'csv' | 'json';

interface Writer {
  mediaType: string;
  mostEntries: number;
  /** Each piece takes a few milliseconds to make, so the caller can keep a screen alive in between. */
  pieces: (job: ExportJob) => Iterable<FilePiece>;
}

export const WRITERS: Record<ExportFormat, Writer> = {
  xlsx: {
    mediaType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    mostEntries: MOST_SHEET_ENTRIES,
    pieces: workbookPieces,
  },
  csv: { mediaType: 'text/csv', mostEntries: Infinity, pieces: csvPieces },
  json: { mediaType: 'application/json', mostEntries: Infinity, pieces: jsonPieces },
};
