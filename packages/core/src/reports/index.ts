export * from './periods.ts';
export * from './report.ts';
export * from './shares.ts';
export { joinMonths, tallyMonth, type Tallies } from './tally.ts';
export { splitValue, totalValue, valueTallies } from './valued.ts';
