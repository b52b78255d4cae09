import { KINDS, put, type Id, type Kind, type RowOf, type RowRef } from '@cardfold/core/rows';
import { parentsOf, World } from '@cardfold/core/sync';
import type { RowStore } from '../database/row-store.ts';

// Hops along the index from account to account, so the cost does not grow with the number of entries.
const ONE_USE_PER_ACCOUNT = `
  WITH RECURSIVE uses AS (
    SELECT first.* FROM unnest($1::uuid[]) category, LATERAL (
      SELECT id, "categoryId", "accountId" FROM transactions WHERE "categoryId" = category
      ORDER BY "accountId", deleted LIMIT 1) first
    UNION ALL
    SELECT next.* FROM uses, LATERAL (
      SELECT id, "categoryId", "accountId" FROM transactions
      WHERE "categoryId" = uses."categoryId" AND "accountId" > uses."accountId"
      ORDER BY "accountId", deleted LIMIT 1) next
  ) SELECT id FROM uses`;

/** Gathers the part of the database that one of core's rules needs. Every row comes with its parents. */
export class WorldLoader {
  readonly world = new World();

  constructor(private readonly rows: RowStore) {}

  async where<K extends Kind>(kind: K, condition: string, ...values: unknown[]): Promise<RowOf<K>[]> {
    const rows = await this.rows.select(kind, condition, values);
    for (const row of rows) this.world.put(kind, row);
    await this.refs(rows.flatMap((row) => parentsOf(put(kind, row))));
    return rows;
  }

  async by<K extends Kind>(kind: K, field: keyof RowOf<K> & string, values: string[]): Promise<RowOf<K>[]> {
    return values.length === 0 ? [] : this.where(kind, `"${field}" = ANY($1)`, [...new Set(values)]);
  }

  async refs(refs: RowRef[]): Promise<void> {
    for (const kind of KINDS) {
      await this.by(
        kind,
        'id',
        idsOf(refs, kind).filter((id) => !this.world.get(kind, id)),
      );
    }
  }

  /** Budgets with their accounts. */
  async budgets(ids: Id[]): Promise<void> {
    await this.by('budget', 'id', ids);
    await this.by('account', 'budgetId', ids);
  }

  /** One entry from each account that uses one of these categories, a live one if there is any. */
  async usesOf(categoryIds: Id[]): Promise<void> {
    if (categoryIds.length === 0) return;
    await this.where('transaction', `id = ANY(ARRAY(${ONE_USE_PER_ACCOUNT}))`, categoryIds);
  }

  /** One entry of each account on each side, besides those already here, a live one if there is any. */
  async furtherEntriesOf(accountIds: Id[]): Promise<void> {
    if (accountIds.length === 0) return;
    const known = this.world.all('transaction').map(({ id }) => id);
    for (const side of ['accountId', 'toAccountId']) {
      const further = `SELECT entry.id FROM unnest($1::uuid[]) account, LATERAL (
        SELECT id FROM transactions WHERE "${side}" = account AND id <> ALL($2) ORDER BY deleted LIMIT 1) entry`;
      await this.where('transaction', `id = ANY(ARRAY(${further}))`, accountIds, known);
    }
  }

  /** Adds the memberships that decide who sees the rows gathered so far. */
  async complete(): Promise<World> {
    const { world } = this;
    const budgetIds = [
      ...world.all('budget').map(({ id }) => id),
      ...[...world.all('account'), ...world.all('membership')].flatMap(({ budgetId }) => budgetId ?? []),
    ];
    await this.by('membership', 'budgetId', budgetIds);
    return world;
  }
}

export const idsOf = (refs: RowRef[], kind: Kind): Id[] =>
  refs.filter((ref) => ref.kind === kind).map(({ id }) => id);
