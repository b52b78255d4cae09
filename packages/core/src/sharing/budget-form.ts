import type * as z from 'zod';
import { orBlank, typedAmount } from '../forms/index.ts';
import { editableAmount, minorOf, type CurrencyCode } from '../money/index.ts';
import { budgetSchema, type Budget } from '../rows/index.ts';

export const budgetFormSchema = (currency: CurrencyCode, locale: string) =>
  budgetSchema
    .pick({ name: true, currency: true })
    .extend({ monthlyLimit: orBlank(typedAmount(currency, locale)) });

export type BudgetInput = z.input<ReturnType<typeof budgetFormSchema>>;

export const budgetInputOf = ({ name, currency, monthlyLimit }: Budget, locale: string): BudgetInput => ({
  name,
  currency,
  monthlyLimit: monthlyLimit === null ? '' : editableAmount(minorOf(monthlyLimit), currency, locale),
});
