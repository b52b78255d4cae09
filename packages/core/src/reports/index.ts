export * from './axis.ts';
export * from './periods.ts';
export * from './report.ts';
export * from './shares.ts';
export { tallyMonth } from './tally.ts';
export * from './valued.ts';
