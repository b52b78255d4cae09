import { createServer } from '@cardfold/server';
import { smtpMailer } from '../../apps/server/src/mail/index.ts';
import { readSettings } from '../../apps/server/src/settings.ts';
import { surroundings } from './surroundings.ts';

/**
 * The real server in this process, with its own database and inbox unless they are handed in.
 * `env` overrides settings, and every other option goes to `createServer`.
 */
export async function startServer({ env, database, inbox, ...options } = {}) {
  const { release, ...around } = await surroundings({ env, database, inbox });
  try {
    const settings = readSettings(around.env);
    const mailer = smtpMailer(settings);
    const app = await createServer({
      settings,
      mailer,
      rateSource: null,
      webRoot: null,
      logger: false,
      ...options,
    });
    await app.listen(settings.port, settings.host);
    return { ...around, app, stop: () => app.close().finally(release) };
  } catch (error) {
    await release();
    throw error;
  }
}
