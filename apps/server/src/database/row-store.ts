import { KINDS, type Id, type Kind, type RowOf } from '@cardfold/core/rows';
import type { World } from '@cardfold/core/sync';
import type { EntityManager } from 'typeorm';
import { ROW_ENTITIES } from './entities/index.ts';

/**
 * Reads and writes synced rows in bulk. Columns are named as the rows' fields, so rows pass between JSON and
 * the tables with no entity built for each, which is several times faster than a repository.
 */
export class RowStore {
  constructor(private readonly manager: EntityManager) {}

  /** `condition` is SQL written in the source. Whatever comes from a request goes in `values`. */
  select<K extends Kind>(kind: K, condition: string, values: unknown[]): Promise<RowOf<K>[]> {
    const { table, columns } = this.tableOf(kind);
    const fields = columns.map(({ name, isMoment }) =>
      isMoment ? `to_char(${name} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS ${name}` : name,
    );
    return this.manager.query(`SELECT ${fields.join()} FROM ${table} WHERE ${condition}`, values);
  }

  /** Stores what the draft `after` changed in `before`. */
  async save(before: World, after: World): Promise<void> {
    for (const kind of KINDS) {
      const rows = after.changed(kind);
      // Clients choose ids, so a new row is never upserted: if another writer has just taken its id, this fails.
      await this.insert(
        kind,
        rows.filter(({ id }) => !before.get(kind, id)),
      );
      await this.update(
        kind,
        rows.filter(({ id }) => before.get(kind, id)),
      );
    }
    const removed = after.touched().filter(({ kind, id }) => !after.get(kind, id));
    // The user goes last, or each of their entries would first be rewritten to have no author.
    for (const kind of [...KINDS.filter((each) => each !== 'user'), 'user' as const]) {
      await this.delete(
        kind,
        removed.filter((ref) => ref.kind === kind).map(({ id }) => id),
      );
    }
  }

  private async insert(kind: Kind, rows: RowOf<Kind>[]): Promise<void> {
    if (rows.length === 0) return;
    const { table, columns } = this.tableOf(kind);
    const names = columns.map(({ name }) => name).join();
    await this.manager.query(
      `INSERT INTO ${table} (${names}) SELECT ${names} FROM json_populate_recordset(NULL::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }

  private async update(kind: Kind, rows: RowOf<Kind>[]): Promise<void> {
    if (rows.length === 0) return;
    const { table, columns } = this.tableOf(kind);
    await this.manager.query(
      `UPDATE ${table} stored SET ${columns.map(({ name }) => `${name} = given.${name}`).join()}
       FROM json_populate_recordset(NULL::${table}, $1) given WHERE stored.id = given.id`,
      [JSON.stringify(rows)],
    );
  }

  private async delete(kind: Kind, ids: Id[]): Promise<void> {
    if (ids.length === 0) return;
    await this.manager.query(`DELETE FROM ${this.tableOf(kind).table} WHERE id = ANY($1)`, [ids]);
  }

  private tableOf(kind: Kind) {
    const { tableName, columns } = this.manager.dataSource.getMetadata(ROW_ENTITIES[kind]);
    return {
      table: tableName,
      columns: columns
        .filter(({ isSelect }) => isSelect)
        .map(({ databaseName, type }) => ({ name: `"${databaseName}"`, isMoment: type === 'timestamptz' })),
    };
  }
}
