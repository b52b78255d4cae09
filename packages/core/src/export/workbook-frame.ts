import { strFromU8, unzipSync } from 'fflate';
import { utils, write, type CellObject, type WorkSheet } from 'xlsx';
import { decimalOf, decimalsOf } from '../money/index.ts';
import { headingsOf, type MoneyCell } from './entry-table.ts';
import { COLUMN_WIDTHS, COLUMNS, type ExportJob } from './job.ts';
import type { SummaryRow } from './summary.ts';

/** The built-in format that every spreadsheet shows as its own short date. */
const DATE_FORMAT = 'm/d/yy';

/** By a currency's number of decimals. */
const AMOUNT_FORMATS = ['#,##0', '#,##0.0', '#,##0.00', '#,##0.000', '#,##0.0000'];

const SUMMARY_WIDTHS = [34, 24, 24, 24, 24, 24];
const FILTER_BUTTON_WIDTH = 5;

function summaryCell(cell: string | MoneyCell | undefined): CellObject | string | undefined {
  if (typeof cell !== 'object') return cell;
  const { minor, currency } = cell;
  return {
    t: 'n',
    v: Number(decimalOf(minor, currency)),
    z: `${AMOUNT_FORMATS[decimalsOf(currency)]} "${currency}"`,
  };
}

function summarySheet(summary: SummaryRow[]): WorkSheet {
  const sheet = utils.aoa_to_sheet(summary.map(({ cells }) => cells.map(summaryCell)));
  return { ...sheet, '!cols': SUMMARY_WIDTHS.map((wch) => ({ wch })) };
}

export const entryRangeOf = ({ entries }: ExportJob): string =>
  utils.encode_range({ r: 0, c: 0 }, { r: entries.length, c: COLUMNS.length - 1 });

function entrySheet(job: ExportJob): WorkSheet {
  const samples = [DATE_FORMAT, ...AMOUNT_FORMATS].map((z): CellObject => ({ t: 'n', v: 0, z }));
  return {
    ...utils.aoa_to_sheet<unknown>([headingsOf(job), samples]),
    '!autofilter': { ref: entryRangeOf(job) },
    '!cols': COLUMNS.map((column) => ({
      wch: Math.max(COLUMN_WIDTHS[column], job.words.columns[column].length + FILTER_BUTTON_WIDTH),
    })),
  };
}

/**
 * The whole workbook but for its entries, as XML by path. In their place stands one sample row, a date and
 * then an amount in each format, which makes the library add their styles to the workbook.
 */
export function frameOf(job: ExportJob, summary: SummaryRow[]): Record<string, string> {
  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, summarySheet(summary), job.words.summary.sheet);
  utils.book_append_sheet(workbook, entrySheet(job), job.words.entriesSheet);
  const zipped: ArrayBuffer = write(workbook, { bookType: 'xlsx', type: 'array', bookSST: true });
  return Object.fromEntries(
    Object.entries(unzipSync(new Uint8Array(zipped))).map(([path, bytes]) => [path, strFromU8(bytes)]),
  );
}
