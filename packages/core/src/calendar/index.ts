export * from './day.ts';
export * from './format.ts';
export * from './month.ts';
export * from './week.ts';
