import * as z from 'zod';
import { LANGUAGES } from '../text/index.ts';
import * as field from './fields.ts';

/** A push changes only the main currency, the language and `setupDone`. */
export const userSchema = z.object({
  ...field.common,
  email: field.optional(field.email),
  mainCurrency: field.currency,
  language: z.enum(LANGUAGES),
  setupDone: field.flag,
  createdAt: field.optional(field.moment),
});

export type User = z.infer<typeof userSchema>;

export const BUDGET_NAME_LENGTH = 40;

export const budgetSchema = z.object({
  ...field.common,
  ownerId: field.id,
  name: field.requiredText(BUDGET_NAME_LENGTH),
  monthlyLimit: field.optional(field.positiveAmount),
  /** The currency of the limit and of the budget's own page. */
  currency: field.currency,
});

export type Budget = z.infer<typeof budgetSchema>;

export const membershipSchema = z.object({
  ...field.common,
  budgetId: field.id,
  userId: field.optional(field.id),
  email: field.email,
  role: z.enum(['owner', 'editor', 'viewer']),
  status: z.enum(['invited', 'active', 'removed']),
});

export type Membership = z.infer<typeof membershipSchema>;
export type Role = Membership['role'];
