import { fileURLToPath } from 'node:url';
import { createServer } from './create-server.ts';
import { smtpMailer } from './mail/index.ts';
import { rateSourceAt } from './rates/index.ts';
import { readSettings, SettingsError } from './settings.ts';

try {
  const settings = readSettings(process.env);
  const app = await createServer({
    settings,
    mailer: smtpMailer(settings),
    rateSource: settings.ratesSource === null ? null : rateSourceAt(settings.ratesSource),
    webRoot: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
  });
  // Requests under way are answered before the database is closed.
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.listen(settings.port, settings.host);
  console.log(`Cardfold is listening on ${await app.getUrl()} for ${settings.publicUrl}`);
} catch (error) {
  // A host with several addresses fails once for each, and the error around those has no message.
  const reason = String(error instanceof AggregateError ? error.errors[0] : error);
  console.error(error instanceof SettingsError ? error.message : `Cardfold could not start. ${reason}`);
  process.exit(1);
}
