import { formatDay, formatMoment, type Month } from '../calendar/index.ts';
import { accountsInOrder, type Side } from '../ledger/index.ts';
import type { Minor } from '../money/index.ts';
import {
  nativeTotal,
  splitValue,
  tallyMonth,
  totalValue,
  valuerOf,
  type Split,
  type ValuedTally,
} from '../reports/index.ts';
import type { Account } from '../rows/index.ts';
import type { MoneyCell } from './entry-table.ts';
import { textPiece, type ExportJob, type FilePiece } from './job.ts';

type Cell = string | MoneyCell | undefined;

export interface SummaryRow {
  cells: Cell[];
  bold?: boolean;
}

interface ValuedMonth extends Record<Side, ValuedTally[]> {
  month: Month;
}

function factsOf(
  { scope, entries, valuation: { currency, rates }, locale, words }: ExportJob,
  valued: ValuedTally[],
) {
  const ends = [scope.from ?? entries[0]?.date, scope.to ?? entries.at(-1)?.date];
  const converted =
    rates && valued.some(({ account, value }) => account.currency !== currency && value !== null);
  const unrated = valued.filter(({ value }) => value === null).map(({ account }) => account.currency);
  return [
    [
      words.summary.period,
      ends.map((day) => (day ? formatDay(day, locale, 'dayMonthYear') : '…')).join(' – '),
    ],
    [
      words.summary.rates,
      converted ? formatMoment(new Date(rates.fetchedAt), locale, 'dayMonthYearTime') : '',
    ],
    [words.summary.unrated, [...new Set(unrated)].join(', ')],
  ].filter(([, fact]) => fact);
}

function rowsOf(job: ExportJob, chosen: Account[], months: ValuedMonth[]): SummaryRow[] {
  const { valuation, locale, names, words } = job;
  const { summary, columns } = words;
  const income = months.flatMap((month) => month.income);
  const spending = months.flatMap((month) => month.spending);
  const both = [...income, ...spending];
  const accounts = chosen.filter((account) => both.some((each) => each.account === account));
  const isForeign = ({ currency }: Account) => currency !== valuation.currency;

  const figures = (plus: Minor, minus: Minor) =>
    [plus, minus, plus - minus].map((minor) => ({ minor, currency: valuation.currency }));
  const linesBy = (split: Split) => {
    const [ins, outs] = [splitValue(income, split), splitValue(spending, split)];
    return ins.keysWith(outs).map((key) => ({ key, plus: ins.of(key), minus: outs.of(key) }));
  };
  const table = (name: string, lines: Cell[][], moreHeadings: string[] = []): SummaryRow[] => [
    { cells: [] },
    { bold: true, cells: [name, summary.income, summary.spending, summary.net, ...moreHeadings] },
    ...lines.map((cells) => ({ cells })),
    { bold: true, cells: [summary.total, ...figures(totalValue(income), totalValue(spending))] },
  ];

  const byMonth = months.map((each) => [
    formatDay(`${each.month}-01`, locale, 'monthYear'),
    ...figures(totalValue(each.income), totalValue(each.spending)),
  ]);
  const byCategory = linesBy('categories')
    .sort((a, b) => b.plus - a.plus || b.minus - a.minus)
    .map(({ key, plus, minus }) => [names.get(key) ?? words.noCategory, ...figures(plus, minus)]);
  const rated = new Map(linesBy('accounts').map(({ key, plus, minus }) => [key, figures(plus, minus)]));
  const byAccount = accounts.map((account) => [
    names.get(account.id),
    ...(rated.get(account.id) ?? [undefined, undefined, undefined]),
    ...(isForeign(account) ? [income, spending] : []).map((side) => ({
      minor: nativeTotal(side, account.id),
      currency: account.currency,
    })),
  ]);

  return [
    { bold: true, cells: [summary.title] },
    ...factsOf(job, both).map((cells) => ({ cells })),
    ...table(summary.month, byMonth),
    ...table(columns.category, byCategory),
    ...table(columns.account, byAccount, accounts.some(isForeign) ? [summary.income, summary.spending] : []),
  ];
}

/** Income, spending and net by month, category and account, counted and converted exactly as Reports does. */
export function* summaryOf(job: ExportJob): Generator<FilePiece, SummaryRow[]> {
  const { books, scope, valuation } = job;
  const chosen = accountsInOrder(books.tables.account).filter(({ id }) => scope.accountIds.includes(id));
  const value = valuerOf(chosen, valuation);
  const months: ValuedMonth[] = [];
  for (const month of Object.keys(books.ledger).sort()) {
    const valuedOn = (side: Side) => value(tallyMonth(books.ledger[month], scope, side));
    const [income, spending] = [valuedOn('income'), valuedOn('spending')];
    if (income.length + spending.length > 0) months.push({ month, income, spending });
    yield textPiece('', 0);
  }
  return rowsOf(job, chosen, months);
}
