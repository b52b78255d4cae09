import * as z from 'zod';
import { rowsIn, type Books, type CategoryView, type Table } from '../ledger/index.ts';
import {
  CATEGORY_NAME_LENGTH,
  categorySchema,
  derivedId,
  erase,
  field,
  put,
  UNSAVED,
  type Category,
  type Change,
  type Id,
} from '../rows/index.ts';
import { foldText } from '../text/index.ts';

/** `taken` holds the names of the user's other categories of the same kind. */
export const categoryFormSchema = (taken: readonly string[]) =>
  z.object({
    name: field
      .requiredText(CATEGORY_NAME_LENGTH)
      .refine((name) => !taken.some((other) => foldText(other) === foldText(name)), 'nameTaken'),
    icon: categorySchema.shape.icon,
    hidden: z.boolean(),
  });

/** A built-in category has no row, so a user's changes to it are a row of their own, the same on every device. */
export function categoryEdit(
  { id, key, kind }: Pick<CategoryView, 'id' | 'key' | 'kind'>,
  details: Pick<Category, 'name' | 'icon' | 'hidden'>,
  table: Table<'category'>,
  userId: Id,
): Change {
  const rowId = key ? derivedId('category', userId, id) : id;
  const row = table[rowId] ?? {
    ...UNSAVED,
    id: rowId,
    ownerId: userId,
    kind,
    builtIn: false,
    builtInId: key ? id : null,
  };
  return put('category', { ...row, ...details });
}

export const entriesInCategory = (id: Id, { ledger }: Books) =>
  rowsIn(ledger, {}, (row) => row.categoryId === id);

/**
 * Deletes a custom category and gives its entries and reminders another. Each part of the answer must
 * travel whole, and the deletion is last. Every month must be loaded.
 */
export function categoryRemoval(
  id: Id,
  heirId: Id | null,
  books: Books,
  mayWrite: (accountId: Id | null) => boolean,
): Change[][] {
  const { tables, ledger } = books;
  const moved = <Row extends { categoryId: Id | null }>(row: Row) =>
    row.categoryId === id ? { ...row, categoryId: heirId } : row;
  const entries = entriesInCategory(id, books).filter(({ accountId }) => mayWrite(accountId));

  const plans = new Map<Id | null, Change[]>();
  for (const { instalmentPlanId } of entries) {
    const plan = tables.instalmentPlan[instalmentPlanId ?? ''];
    if (plan) plans.set(plan.id, [put('instalmentPlan', plan)]);
  }
  for (const row of rowsIn(ledger, {}, ({ instalmentPlanId }) => plans.has(instalmentPlanId))) {
    plans.get(row.instalmentPlanId)?.push(put('transaction', moved(row)));
  }

  const category = tables.category[id];
  return [
    ...entries.filter((row) => row.instalmentPlanId === null).map((row) => [put('transaction', moved(row))]),
    ...plans.values(),
    ...Object.values(tables.reminder)
      .filter((row) => row.categoryId === id)
      .map((row) => [put('reminder', moved(row))]),
    category ? [erase('category', category)] : [],
  ];
}
