export * from './fold.ts';
export * from './languages.ts';
