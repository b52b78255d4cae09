import { spawnServer, startInbox, throwawayDatabase } from '../support/index.ts';

// A write that halts just before it stamps a feed gives others the time to overtake it, if they can.
const STALL_SOME_WRITES = `
  CREATE FUNCTION stall() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN PERFORM pg_sleep(0.1) WHERE random() < 0.03; RETURN NULL; END';
  CREATE TRIGGER stall BEFORE UPDATE ON users EXECUTE FUNCTION stall()`;

/** Two server processes on one database. */
export async function startCluster() {
  const [database, inbox] = await Promise.all([throwawayDatabase(), startInbox()]);
  const spawn = () => spawnServer({ database, inbox });
  const servers = await Promise.all([spawn(), spawn()]);
  await database.query(STALL_SOME_WRITES);
  return {
    database,
    inbox,
    servers,
    /** Kills the older server in the middle of its requests, and starts another. */
    async restartOne() {
      await servers.shift().stop('SIGKILL');
      servers.push(await spawn());
    },
    /** A year of sign-ins and invitations passes in minutes here. */
    forgetRateLimits: () =>
      database.query(
        'DELETE FROM rate_limits WHERE "keyHash" IN (SELECT "keyHash" FROM rate_limits FOR UPDATE SKIP LOCKED)',
      ),
    async stop() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([inbox.stop(), database.drop()]);
    },
  };
}
