import type { CategoryKind, Id } from '../rows/index.ts';
import type { Table } from './books.ts';

// The number is the end of the category's id, which stored transactions refer to.
const BUILT_IN = {
  groceries: [1, 'expense', 'basket'],
  dining: [2, 'expense', 'restaurant'],
  transport: [3, 'expense', 'bus'],
  shopping: [4, 'expense', 'bag-handle'],
  housing: [5, 'expense', 'home'],
  bills: [6, 'expense', 'flash'],
  health: [7, 'expense', 'medkit'],
  leisure: [8, 'expense', 'game-controller'],
  travel: [9, 'expense', 'airplane'],
  education: [10, 'expense', 'school'],
  fees: [11, 'expense', 'receipt'],
  other: [12, 'expense', 'shapes'],
  salary: [13, 'income', 'briefcase'],
  business: [14, 'income', 'storefront'],
  gifts: [15, 'income', 'gift'],
  interest: [16, 'income', 'trending-up'],
  otherIncome: [17, 'income', 'shapes'],
} as const;

export type BuiltInKey = keyof typeof BUILT_IN;

/** A category as one user sees it: a built-in one with their changes, or a custom one. */
export interface CategoryView {
  id: Id;
  kind: CategoryKind;
  icon: string;
  /** Set for a built-in category, whose name is translated unless `name` replaces it. */
  key: BuiltInKey | null;
  name: string | null;
  hidden: boolean;
  /** Another member's, known only because a shared transaction uses it. */
  foreign: boolean;
}

export const builtInCategoryId = (key: BuiltInKey): Id =>
  `00000000-0000-4000-8000-${String(BUILT_IN[key][0]).padStart(12, '0')}`;

export const BUILT_IN_CATEGORIES: readonly CategoryView[] = (Object.keys(BUILT_IN) as BuiltInKey[]).map(
  (key) => {
    const [, kind, icon] = BUILT_IN[key];
    return { id: builtInCategoryId(key), kind, icon, key, name: null, hidden: false, foreign: false };
  },
);

/** Built-in categories, then custom ones as they were added, so that each keeps its place in the grid. */
export function categoriesOf(table: Table<'category'>, userId: Id): CategoryView[] {
  const rows = Object.values(table).sort((a, b) => (a.id < b.id ? -1 : 1));
  const builtIn = BUILT_IN_CATEGORIES.map((category) => {
    const own = rows.find((row) => row.builtInId === category.id && row.ownerId === userId);
    return own ? { ...category, name: own.name, icon: own.icon, hidden: own.hidden } : category;
  });
  const custom = rows
    .filter((row) => row.builtInId === null)
    .map(({ id, kind, icon, name, hidden, ownerId }) => ({
      id,
      kind,
      icon,
      key: null,
      name,
      hidden,
      foreign: ownerId !== userId,
    }));
  return [...builtIn, ...custom];
}
