import * as z from 'zod';
import { typedAmount } from '../forms/index.ts';
import type { CurrencyCode } from '../money/index.ts';
import { field, goalSchema } from '../rows/index.ts';

export const goalFormSchema = (currency: CurrencyCode, locale: string) =>
  goalSchema
    .pick({ name: true, currency: true })
    .extend({ target: typedAmount(currency, locale), targetDate: field.day.nullable() });

export type GoalInput = z.input<ReturnType<typeof goalFormSchema>>;

export const contributionFormSchema = (currency: CurrencyCode, locale: string) =>
  z.object({ amount: typedAmount(currency, locale), date: field.day });
