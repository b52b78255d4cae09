export * from './periods.ts';
export * from './report.ts';
export * from './shares.ts';
