import type { EntityManager } from 'typeorm';

/** Holds a lock on something that has no row, across all servers, until the transaction ends. */
export async function lockName(manager: EntityManager, name: string): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}
