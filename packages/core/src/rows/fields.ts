import * as z from 'zod';
import { isDay } from '../calendar/index.ts';
import { isCurrency } from '../money/index.ts';

// Neither Hermes nor the web app's content policy lets zod compile code at run time.
z.config({ jitless: true });

// Each rule's message is a code. Forms and the server share the rules, and the app translates the codes.

export const id = z.guid().toLowerCase();
export const day = z.string().refine(isDay, 'notADate');
export const month = z.string().refine((text) => isDay(`${text}-01`), 'notADate');
export const currency = z.string().toUpperCase().refine(isCurrency, 'unknownCurrency');
export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'notAnEmail')
  .regex(z.regexes.email, 'notAnEmail');

/** Normalised to UTC with milliseconds, so that moments compare as strings. */
export const moment = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => new Date(text).toISOString())
  .refine((text) => isDay(text.slice(0, 10)), 'notADate');

export const signedAmount = z.string().regex(/^-?\d{1,14}(\.\d{1,4})?$/, 'notANumber');
export const unsignedAmount = signedAmount.refine((text) => !text.startsWith('-'), 'negative');
export const positiveAmount = unsignedAmount.refine((text) => /[1-9]/.test(text), 'notPositive');

// PostgreSQL stores neither NUL nor half an emoji. Under the u flag a whole pair does not match.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

/** The limit counts characters as PostgreSQL does: an emoji is one. */
export const text = (longest: number) =>
  z
    .string()
    .overwrite((value) => value.replace(UNSTORABLE, '').trim())
    .refine(
      (value) => value.length <= longest || (value.length <= 2 * longest && [...value].length <= longest),
      'tooLong',
    );

export const requiredText = (longest: number) => text(longest).min(1, 'required');

export const flag = z.boolean().default(false);

/** Left out means empty, and empty is always null. */
export const optional = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

export const common = { id, updatedAt: moment, deleted: flag };

/** The server sets the owner, whatever a push says. */
export const owned = { ...common, ownerId: optional(id) };

/** Spread into a new row. Saving stamps it. */
export const UNSAVED = { updatedAt: '1970-01-01T00:00:00.000Z', deleted: false };
