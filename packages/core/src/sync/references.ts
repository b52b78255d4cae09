import { BUILT_IN_CATEGORIES } from '../ledger/index.ts';
import { put, type Change, type Id, type Kind, type RowOf, type RowRef } from '../rows/index.ts';

type ReferenceFields = { [K in Kind]?: [field: keyof RowOf<K>, to: Kind][] };

export interface Reference extends RowRef {
  field: string;
}

const PARENTS: ReferenceFields = {
  instalmentPlan: [['accountId', 'account']],
  transaction: [
    ['accountId', 'account'],
    ['toAccountId', 'account'],
    ['instalmentPlanId', 'instalmentPlan'],
  ],
  goalContribution: [['goalId', 'goal']],
};

const LINKS: ReferenceFields = {
  account: [['payFromAccountId', 'account']],
  transaction: [['categoryId', 'category']],
  reminder: [
    ['accountId', 'account'],
    ['cardId', 'account'],
    ['categoryId', 'category'],
  ],
  note: [['transactionId', 'transaction']],
};

const BUILT_IN_IDS = new Set(BUILT_IN_CATEGORIES.map(({ id }) => id));

export const isBuiltInCategory = (id: Id): boolean => BUILT_IN_IDS.has(id);

function referencesIn(fields: ReferenceFields, change: Change): Reference[] {
  const row: Record<string, unknown> = change.row;
  const references: Reference[] = [];
  for (const [field, kind] of fields[change.kind] ?? []) {
    const id = row[field];
    if (typeof id !== 'string' || (kind === 'category' && isBuiltInCategory(id))) continue;
    references.push({ field, kind, id });
  }
  return references;
}

/** The rows without which this one means nothing. They decide who may see and write it. */
export const parentsOf = (change: Change): Reference[] => referencesIn(PARENTS, change);

/** The rows that this one points at but outlives. Built-in categories are always there, and are left out. */
export const linksOf = (change: Change): Reference[] => referencesIn(LINKS, change);

export const referencesOf = (change: Change): Reference[] => [...parentsOf(change), ...linksOf(change)];

export const relink = ({ kind, row }: Change, { field }: Reference, id: Id | null): Change =>
  put(kind, { ...row, [field]: id });

export const sidesOf = ({ accountId, toAccountId }: RowOf<'transaction'>): Id[] =>
  [accountId, toAccountId].filter((id) => id !== null);
