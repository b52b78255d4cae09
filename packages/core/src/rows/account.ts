import * as z from 'zod';
import * as field from './fields.ts';

export const ACCOUNT_TYPES = ['credit', 'debit', 'cash', 'bank', 'savings'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export const ACCOUNT_NAME_LENGTH = 40;
const MOST_DATE_CHANGES = 600;

const monthDay = z.union([z.int().min(1).max(28), z.literal('last')]);
export type MonthDay = z.infer<typeof monthDay>;

export const accountSchema = z.object({
  ...field.owned,
  budgetId: field.optional(field.id),
  name: field.requiredText(ACCOUNT_NAME_LENGTH),
  type: z.enum(ACCOUNT_TYPES),
  currency: field.currency,
  openingBalance: field.signedAmount,
  /** The day on which the opening balance was true. */
  openedOn: field.optional(field.day),
  color: field.requiredText(32),
  archived: field.flag,
  last4: field.optional(z.string().regex(/^\d{4}$/, 'notFourDigits')),

  creditLimit: field.optional(field.unsignedAmount),
  statementDay: field.optional(monthDay),
  dueDay: field.optional(monthDay),
  /** The opening debt that was already on a closed statement. Entering older purchases can take it below zero. */
  openingBilled: field.optional(field.signedAmount),
  minimumPercent: field.optional(z.number().gt(0, 'notAPercent').max(100, 'notAPercent').multipleOf(0.01)),
  payFromAccountId: field.optional(field.id),
  /** Dates that the bank shifted, keyed by the statement's month. */
  movedDates: field.optional(
    z
      .record(field.month, z.object({ closes: field.day, due: field.day }))
      .refine((moved) => Object.keys(moved).length <= MOST_DATE_CHANGES),
  ),
  /** The days that applied up to and including a statement month, oldest first. */
  earlierDays: field.optional(
    z
      .array(z.object({ through: field.month, statementDay: monthDay, dueDay: monthDay }))
      .max(MOST_DATE_CHANGES),
  ),
});

export type Account = z.infer<typeof accountSchema>;

export const BLANK_ACCOUNT = {
  ...field.UNSAVED,
  ownerId: null,
  budgetId: null,
  openedOn: null,
  archived: false,
  last4: null,
  creditLimit: null,
  statementDay: null,
  dueDay: null,
  openingBilled: null,
  minimumPercent: null,
  payFromAccountId: null,
  movedDates: null,
  earlierDays: null,
} satisfies Partial<Account>;
