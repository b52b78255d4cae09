export * from './rate-source.ts';
export * from './rates.module.ts';
