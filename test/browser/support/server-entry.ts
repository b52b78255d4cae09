// The real server around the web build at WEB_ROOT, which production has no setting for.
import { createServer, rateSourceAt, readSettings, smtpMailer } from '@cardfold/server';

const settings = readSettings(process.env);
const app = await createServer({
  settings,
  mailer: smtpMailer(settings),
  rateSource: settings.ratesSource === null ? null : rateSourceAt(settings.ratesSource),
  webRoot: process.env.WEB_ROOT,
});
await app.listen(settings.port, settings.host);

// Standard input closes when the test run is killed, and no server is left behind.
process.stdin.on('close', () => process.exit()).resume();
