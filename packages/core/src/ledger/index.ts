export * from './balances.ts';
export * from './books.ts';
export * from './categories.ts';
export * from './filter.ts';
export * from './ledger.ts';
export * from './overview.ts';
export * from './roles.ts';
export * from './turnover.ts';
