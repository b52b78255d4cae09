export * from './budget.ts';
export * from './budget-form.ts';
