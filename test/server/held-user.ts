import pg from 'pg';
import { expect } from 'vitest';

/** Holds the lock on a user's row, so that a write of theirs stops halfway until `release`. */
export async function holdUser(database, userId: string) {
  const holder = new pg.Client(database.url);
  await holder.connect();
  await holder.query('BEGIN');
  await holder.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
  const waiting = () =>
    database.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  return {
    untilAWriteWaits: (behind = 0) => expect.poll(waiting, { timeout: 20_000 }).toHaveLength(behind + 1),
    release: () => holder.end(),
  };
}
