export * from './forms.ts';
export * from './progress.ts';
