import Papa from 'papaparse';
import { decimalMarkOf, decimalOf } from '../money/index.ts';
import { cellsOf, headingsOf, type Cell } from './entry-table.ts';
import { batchesOf, textPiece, type ExportJob, type FilePiece } from './job.ts';

// Papa Parse's own guard would also turn negative amounts into text.
const FORMULA_START = /^(?=[=+\-@\t\r])/;

/** Switzerland and Liechtenstein write a decimal point, yet separate lists with semicolons. */
const SEMICOLON_REGION = /-(CH|LI)\b/;

/** Some programs split at every usual separator at once, so text that holds any of them is quoted. */
const quotes = (field: unknown) =>
  typeof field === 'string' && /[,;\t]/.test(field) && !/^-?\d+,\d+$/.test(field);

function fieldOf(cell: Cell, decimalMark: string) {
  if (typeof cell === 'string') return cell.replace(FORMULA_START, "'");
  if (typeof cell !== 'object') return cell;
  return 'day' in cell ? cell.day : decimalOf(cell.minor, cell.currency).replace('.', decimalMark);
}

export function* csvPieces(job: ExportJob): Generator<FilePiece> {
  const decimalMark = decimalMarkOf(job.locale);
  const delimiter = decimalMark === ',' || SEMICOLON_REGION.test(job.locale) ? ';' : ',';
  const linesOf = (rows: Cell[][]) => {
    const fields = rows.map((cells) => cells.map((cell) => fieldOf(cell, decimalMark)));
    return `${Papa.unparse(fields, { delimiter, quotes })}\r\n`;
  };

  yield textPiece(Papa.BYTE_ORDER_MARK + linesOf([headingsOf(job)]), 0);
  for (const { rows, end } of batchesOf(job))
    yield textPiece(linesOf(rows.map((row) => cellsOf(row, job))), end);
}
