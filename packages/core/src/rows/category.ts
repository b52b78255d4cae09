import * as z from 'zod';
import * as field from './fields.ts';

export const CATEGORY_NAME_LENGTH = 40;

export const categorySchema = z
  .object({
    ...field.owned,
    /** Empty only on a row that changes a built-in category and keeps its translated name. */
    name: field.optional(field.requiredText(CATEGORY_NAME_LENGTH)),
    kind: z.enum(['expense', 'income']),
    icon: field.requiredText(40),
    builtIn: field.flag,
    /** Set when this row is one user's renaming or hiding of that built-in category. */
    builtInId: field.optional(field.id),
    hidden: field.flag,
  })
  .refine((row) => row.name !== null || row.builtInId !== null, { path: ['name'], error: 'required' });

export type Category = z.infer<typeof categorySchema>;
export type CategoryKind = Category['kind'];
