import type * as z from 'zod';
import { accountSchema } from './account.ts';
import { categorySchema } from './category.ts';
import { goalContributionSchema, goalSchema } from './goal.ts';
import type { Id } from './ids.ts';
import { noteSchema } from './note.ts';
import { budgetSchema, membershipSchema, userSchema } from './people.ts';
import { reminderSchema } from './reminder.ts';
import { instalmentPlanSchema, transactionSchema } from './transaction.ts';

/** A kind comes after the kinds that it refers to. */
export const ROW_SCHEMAS = {
  user: userSchema,
  budget: budgetSchema,
  membership: membershipSchema,
  account: accountSchema,
  category: categorySchema,
  instalmentPlan: instalmentPlanSchema,
  transaction: transactionSchema,
  reminder: reminderSchema,
  goal: goalSchema,
  goalContribution: goalContributionSchema,
  note: noteSchema,
};

export type Kind = keyof typeof ROW_SCHEMAS;
export const KINDS = Object.keys(ROW_SCHEMAS) as Kind[];

export type RowOf<K extends Kind> = z.infer<(typeof ROW_SCHEMAS)[K]>;

/** A whole row with its kind. An edit is a list of these, taken or refused together. */
export type Change<K extends Kind = Kind> = { [Each in K]: { kind: Each; row: RowOf<Each> } }[K];

export interface RowRef {
  kind: Kind;
  id: Id;
}

export const put = <K extends Kind>(kind: K, row: RowOf<K>) => ({ kind, row }) as Change;

export const erase = <K extends Kind>(kind: K, row: RowOf<K>) => put(kind, { ...row, deleted: true });

/** Packs the parts of a large edit, in order and each whole, into as few groups as the limit allows. */
export function packGroups(parts: readonly (readonly Change[])[], mostRows: number): Change[][] {
  const groups: Change[][] = [];
  for (const part of parts) {
    const last = groups.at(-1);
    if (last && last.length + part.length <= mostRows) last.push(...part);
    else groups.push([...part]);
  }
  return groups;
}
