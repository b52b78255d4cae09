export * from './account-form.ts';
