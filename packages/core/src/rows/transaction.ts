import * as z from 'zod';
import * as field from './fields.ts';

export const ENTRY_NOTE_LENGTH = 200;
export const FEWEST_INSTALMENTS = 2;
export const MOST_INSTALMENTS = 36;

const instalmentIndex = z.int().min(1).max(MOST_INSTALMENTS);

export const transactionSchema = z
  .object({
    ...field.common,
    /** Either side of a transfer is empty when its account is private or gone. Only the server makes those. */
    accountId: field.optional(field.id),
    type: z.enum(['expense', 'income', 'transfer']),
    /** Repeats `toAmount` when the sending side is empty. */
    amount: field.positiveAmount,
    toAccountId: field.optional(field.id),
    /** Always stored with `toAccountId`. A push may leave it out between accounts of one currency. */
    toAmount: field.optional(field.positiveAmount),
    categoryId: field.optional(field.id),
    date: field.day,
    note: field.optional(field.text(ENTRY_NOTE_LENGTH)),
    instalmentPlanId: field.optional(field.id),
    instalmentIndex: field.optional(instalmentIndex),
    source: z.enum(['manual', 'notification', 'reminder']).default('manual'),
    /** Income that lowers an expense category's spending instead of counting as income. */
    refund: field.flag,
    /** Moves the balance, and is neither spending nor income. */
    adjustment: field.flag,
    createdBy: field.optional(field.id),
  })
  .refine(
    (row) =>
      row.type === 'transfer'
        ? row.accountId !== row.toAccountId && !row.adjustment
        : row.accountId !== null && row.toAccountId === null && row.toAmount === null,
    'accountsDoNotFitType',
  )
  .refine((row) => !row.refund || (row.type === 'income' && !row.adjustment), 'refundIsNotIncome')
  .refine(
    (row) =>
      row.instalmentPlanId === null
        ? row.instalmentIndex === null
        : row.instalmentIndex !== null && row.type === 'expense' && !row.adjustment,
    'notAnInstalment',
  );

export type Transaction = z.infer<typeof transactionSchema>;

export const BLANK_TRANSACTION = {
  ...field.UNSAVED,
  toAccountId: null,
  toAmount: null,
  categoryId: null,
  note: null,
  instalmentPlanId: null,
  instalmentIndex: null,
  source: 'manual',
  refund: false,
  adjustment: false,
  createdBy: null,
} satisfies Partial<Transaction>;

export const instalmentPlanSchema = z
  .object({
    ...field.common,
    accountId: field.id,
    /** What the plan's rows add up to. For a plan entered while running, that is what was left. */
    total: field.positiveAmount,
    count: z.int().min(FEWEST_INSTALMENTS).max(MOST_INSTALMENTS),
    /** The date of the plan's first row. */
    firstDate: field.day,
    /** Above 1 for a plan that was already running when it was entered. */
    firstIndex: instalmentIndex.default(1),
    paidOffOn: field.optional(field.day),
  })
  .refine((plan) => plan.firstIndex <= plan.count, 'notAnInstalment');

export type InstalmentPlan = z.infer<typeof instalmentPlanSchema>;
