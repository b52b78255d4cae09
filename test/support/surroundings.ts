import { startInbox } from '../../dev/server/inbox.ts';
import { freePort } from '../../dev/server/ports.ts';
import { clientsOf } from './client.ts';
import { throwawayDatabase } from './database.ts';

/** A database, an inbox and settings for one server. A `database` or `inbox` that is handed in outlives it. */
export async function surroundings(given) {
  const database = given.database ?? (await throwawayDatabase());
  const inbox = given.inbox ?? (await startInbox());
  const port = given.env?.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    database,
    inbox,
    ...clientsOf(url, inbox),
    env: {
      DATABASE_URL: database.url,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Cardfold <no-reply@example.com>',
      PUBLIC_URL: url,
      AUTH_SECRET: 'a secret that only the tests ever use',
      HOST: '127.0.0.1',
      PORT: port,
      RATES_SOURCE: '',
      TRUST_PROXY: '1',
      ...given.env,
    },
    async release() {
      if (!given.inbox) await inbox.stop();
      if (!given.database) await database.drop();
    },
  };
}
