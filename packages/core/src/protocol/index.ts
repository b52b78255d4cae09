export * from './api-error.ts';
export * from './errors.ts';
export * from './requests.ts';
export * from './sync.ts';
