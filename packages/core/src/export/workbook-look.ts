import type { SummaryRow } from './summary.ts';

// The free edition of `xlsx` writes no fonts, alignment or frozen rows, so they are added to its XML.

export const ENTRY_SHEET = 'xl/worksheets/sheet2.xml';
const SUMMARY_SHEET = 'xl/worksheets/sheet1.xml';
const STYLES = 'xl/styles.xml';
const WORKBOOK = 'xl/workbook.xml';

const FROZEN_HEADINGS = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';

/** Makes headings and totals bold, sets the summary's headings over their figures, and pins the entries' headings. */
export function dressFrame(frame: Record<string, string>, summary: SummaryRow[]): Record<string, string> {
  const { [STYLES]: styles = '', [SUMMARY_SHEET]: summarySheet = '', [ENTRY_SHEET]: entrySheet = '' } = frame;
  const [list = '', count, plain = ''] = /<cellXfs count="(\d+)">(.*?)<\/cellXfs>/.exec(styles) ?? [];

  // The list of styles is repeated in bold, and again in bold and flush right.
  const bold = plain.replaceAll('fontId="0"', 'fontId="1" applyFont="1"');
  const boldRight = bold.replaceAll('/>', ' applyAlignment="1"><alignment horizontal="right"/></xf>');
  const [toBold, toBoldRight] = [Number(count), 2 * Number(count)];
  const restyle = (sheet: string, shiftAt: (column: string, row: number) => number) =>
    sheet.replace(
      /<c r="([A-Z]+)(\d+)"(?: s="(\d+)")?/g,
      (_, column: string, row: string, style = '0') =>
        `<c r="${column}${row}" s="${Number(style) + shiftAt(column, Number(row))}"`,
    );

  return {
    ...frame,
    // The library names the filter's range relatively, where Excel itself writes it absolute.
    [WORKBOOK]: (frame[WORKBOOK] ?? '').replace(/!A1:\w+/, (range) => range.replace(/[A-Z]+|\d+/g, '$$$&')),
    [STYLES]: styles
      .replace(/<fonts count="1"><font>(.*?)<\/font>/, '<fonts count="2"><font>$1</font><font><b/>$1</font>')
      .replace(list, `<cellXfs count="${3 * Number(count)}">${plain}${bold}${boldRight}</cellXfs>`),
    [SUMMARY_SHEET]: restyle(summarySheet, (column, row) =>
      summary[row - 1]?.bold ? (column === 'A' ? toBold : toBoldRight) : 0,
    ),
    [ENTRY_SHEET]: restyle(entrySheet, (_, row) => (row === 1 ? toBold : 0)).replace(
      /(<sheetView [^>]*)\/>/,
      `$1>${FROZEN_HEADINGS}</sheetView>`,
    ),
  };
}
