import * as z from 'zod';
import { orBlank, typedAmount } from '../forms/index.ts';
import type { CurrencyCode } from '../money/index.ts';
import type { PaymentKind } from '../notices/index.ts';
import { ENTRY_NOTE_LENGTH, field } from '../rows/index.ts';

export const DRAFT_KINDS = ['expense', 'income', 'refund'] as const satisfies PaymentKind[];

export const draftFormSchema = (currency: CurrencyCode, locale: string) =>
  z.object({
    kind: z.enum(DRAFT_KINDS),
    amount: typedAmount(currency, locale),
    currency: field.currency,
    merchant: orBlank(field.text(ENTRY_NOTE_LENGTH)),
    accountId: field.id.nullable(),
    categoryId: field.id.nullable(),
  });

export type DraftFormValues = z.input<ReturnType<typeof draftFormSchema>>;
export type DraftEdit = z.output<ReturnType<typeof draftFormSchema>>;
