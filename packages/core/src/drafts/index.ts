export * from './account.ts';
export * from './draft-form.ts';
export * from './draft.ts';
export * from './repeats.ts';
export * from './review.ts';
