import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/cardfold';

const NO_SUCH_DATABASE = '3D000';

const nameOf = (url: string) => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

/** Another database of the same PostgreSQL server. */
export function siblingUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = name;
  return sibling.href;
}

export async function queryOnce(url: string, sql: string, values?: unknown[]): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(url: string): Promise<void> {
  await queryOnce(
    siblingUrl(url, 'postgres'),
    `CREATE DATABASE ${nameOf(url)} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

export async function dropDatabase(url: string): Promise<void> {
  await queryOnce(siblingUrl(url, 'postgres'), `DROP DATABASE IF EXISTS ${nameOf(url)} WITH (FORCE)`);
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await queryOnce(url, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await createDatabase(url);
  }
}

export function databaseAdvice(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return (
    `PostgreSQL can't be used: ${message || code}.\n` +
    'Start it, or set DATABASE_URL=postgres://user:password@127.0.0.1:5432/cardfold for a user who may create databases.'
  );
}
