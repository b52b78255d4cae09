import * as z from 'zod';
import { decimalOf, parseAmount, type CurrencyCode } from '../money/index.ts';
import { field } from '../rows/index.ts';

// Schemas for what people type into a form. Each gives the value as a row holds it.

/** `rule` is the row's own: positive unless told otherwise. */
export const typedAmount = (currency: CurrencyCode, locale: string, rule = field.positiveAmount) =>
  z
    .string()
    .transform((text, context) => {
      const amount = parseAmount(text, currency, locale);
      if (amount.ok) return decimalOf(amount.value, currency);
      context.addIssue({ code: 'custom', message: amount.error });
      return z.NEVER;
    })
    .pipe(rule);

/** A field that may be left blank, which gives null. */
export const orBlank = <Output>(schema: z.ZodType<Output, string>) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
