import { strToU8, Zip, ZipDeflate } from 'fflate';
import { utils } from 'xlsx';
import type { Day } from '../calendar/index.ts';
import { decimalOf, decimalsOf } from '../money/index.ts';
import { cellsOf, type Cell } from './entry-table.ts';
import { batchesOf, COLUMNS, textPiece, type ExportJob, type FilePiece } from './job.ts';
import { summaryOf } from './summary.ts';
import { entryRangeOf, frameOf } from './workbook-frame.ts';
import { dressFrame, ENTRY_SHEET } from './workbook-look.ts';

// `xlsx` can only write a workbook in one go, which for a long ledger would freeze the screen for seconds.
// So it writes everything but the entries, and those are added to its sheet in batches while it is zipped.

/** A sheet's rows, less the headings. */
export const MOST_SHEET_ENTRIES = 2 ** 20 - 1;

const SAMPLE_ROW = /<row r="2">(.*?)<\/row>/;
const LETTERS = COLUMNS.map((_, at) => utils.encode_col(at));

/** Both dates are read as UTC, so no time zone can shift the count of days. */
const serialOf = (day: Day) => (Date.parse(day) - Date.parse('1899-12-30')) / 86_400_000;

/** What XML can't hold is written as `_x000B_`, so an underscore that starts such a code needs one too. */
const escapeText = (text: string) =>
  text
    .replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`)
    .replace(
      /[^\t\n -\ufffd]|_(?=x[\da-f]{4}_)/gi,
      (mark) => `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    );

function* entrySheetXml(frame: string, job: ExportJob): Generator<[xml: string, written: number]> {
  const [head = '', samples = '', tail = ''] = frame.split(SAMPLE_ROW);
  const [dateStyle, ...amountStyles] = samples.match(/s="\d+"/g) ?? [];
  const cellXml = (cell: Cell, place: string) => {
    if (cell === undefined) return '';
    if (typeof cell === 'number') return `<c r="${place}"><v>${cell}</v></c>`;
    if (typeof cell === 'string')
      return `<c r="${place}" t="inlineStr"><is><t xml:space="preserve">${escapeText(cell)}</t></is></c>`;
    const [style, value] =
      'day' in cell
        ? [dateStyle, serialOf(cell.day)]
        : [amountStyles[decimalsOf(cell.currency)], decimalOf(cell.minor, cell.currency)];
    return `<c r="${place}" ${style}><v>${value}</v></c>`;
  };
  const rowXml = (cells: Cell[], line: number) =>
    `<row r="${line}">${cells.map((cell, at) => cellXml(cell, `${LETTERS[at]}${line}`)).join('')}</row>`;

  yield [head.replace(/<dimension [^>]*>/, `<dimension ref="${entryRangeOf(job)}"/>`), 0];
  for (const { rows, start, end } of batchesOf(job)) {
    yield [rows.map((row, at) => rowXml(cellsOf(row, job), 2 + start + at)).join(''), end];
  }
  yield [tail, job.entries.length];
}

export function* workbookPieces(job: ExportJob): Generator<FilePiece> {
  const summary = yield* summaryOf(job);
  const { [ENTRY_SHEET]: entrySheet = '', ...others } = dressFrame(frameOf(job, summary), summary);

  const zipped: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    zipped.push(bytes);
  });
  const drain = (written: number) => [
    textPiece('', written),
    ...zipped.splice(0).map((bytes) => ({ bytes, written })),
  ];
  function* add(path: string, parts: Iterable<[string, number]>) {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    for (const [xml, written] of parts) {
      yield* drain(written);
      file.push(strToU8(xml));
    }
    file.push(new Uint8Array(), true);
  }

  for (const [path, xml] of Object.entries(others)) yield* add(path, [[xml, 0]]);
  yield* add(ENTRY_SHEET, entrySheetXml(entrySheet, job));
  zip.end();
  yield* drain(job.entries.length);
}
