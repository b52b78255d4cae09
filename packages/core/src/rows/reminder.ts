import * as z from 'zod';
import * as field from './fields.ts';

export const REMINDER_KINDS = ['bill', 'rent', 'card_payment', 'task'] as const;
export const REPEATS = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;
export const REMINDER_TITLE_LENGTH = 80;

export const reminderSchema = z.object({
  ...field.owned,
  title: field.requiredText(REMINDER_TITLE_LENGTH),
  kind: z.enum(REMINDER_KINDS),
  /** The first occurrence. Later ones are derived, so firing writes nothing. */
  dueAt: field.moment,
  /** The first occurrence on the wall clock, from which every device derives the same dates. */
  dueDate: field.optional(field.day),
  dueTime: field.optional(z.iso.time({ precision: -1 })),
  repeat: z.enum(REPEATS),
  /** In `currency`, else in the account's currency, else in the owner's main currency. */
  amount: field.optional(field.positiveAmount),
  /** Always stored with `amount`. */
  currency: field.optional(field.currency),
  /** The account that pays. */
  accountId: field.optional(field.id),
  categoryId: field.optional(field.id),
  /** The card that a card payment goes to. */
  cardId: field.optional(field.id),
  /** Takes its date and amount from that card's statement. */
  followsStatement: field.flag,
  /** Occurrences up to this day are paid or skipped. */
  settledThrough: field.optional(field.day),
  active: z.boolean().default(true),
});

export type Reminder = z.infer<typeof reminderSchema>;
