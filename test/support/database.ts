import { randomUUID } from 'node:crypto';
import {
  createDatabase,
  DATABASE_URL,
  databaseAdvice,
  dropDatabase,
  queryOnce,
  siblingUrl,
} from '../../dev/server/database.ts';

/** An empty database beside the one at DATABASE_URL, which is never touched. */
export async function throwawayDatabase() {
  const url = siblingUrl(DATABASE_URL, `cardfold_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabase(url).catch((error) => {
    throw new Error(databaseAdvice(error));
  });
  return {
    url,
    query: (sql: string, values?: unknown[]) => queryOnce(url, sql, values),
    drop: () => dropDatabase(url),
  };
}
