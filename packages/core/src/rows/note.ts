import * as z from 'zod';
import * as field from './fields.ts';

export const NOTE_LENGTH = 2000;

export const noteSchema = z.object({
  ...field.owned,
  text: field.requiredText(NOTE_LENGTH),
  transactionId: field.optional(field.id),
});

export type Note = z.infer<typeof noteSchema>;
