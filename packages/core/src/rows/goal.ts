import * as z from 'zod';
import * as field from './fields.ts';

export const GOAL_NAME_LENGTH = 60;

export const goalSchema = z.object({
  ...field.owned,
  name: field.requiredText(GOAL_NAME_LENGTH),
  target: field.positiveAmount,
  currency: field.currency,
  targetDate: field.optional(field.day),
  /** The sum of the goal's contributions. The server works it out, whatever a push says. */
  saved: field.optional(field.signedAmount),
});

export type Goal = z.infer<typeof goalSchema>;

/** A row of its own, so that two devices adding to one goal both count. */
export const goalContributionSchema = z.object({
  ...field.owned,
  goalId: field.id,
  amount: field.positiveAmount,
  date: field.day,
});

export type GoalContribution = z.infer<typeof goalContributionSchema>;
