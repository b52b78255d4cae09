import { createServer, rateSourceAt, readSettings, smtpMailer } from '@cardfold/server';
import { corsFor } from './cors.ts';
import { sampleRates } from './sample-rates.ts';

const settings = readSettings(process.env);
const app = await createServer({
  settings,
  mailer: smtpMailer(settings),
  rateSource: settings.ratesSource ? rateSourceAt(settings.ratesSource) : sampleRates,
  webRoot: null,
});
app.enableCors(corsFor(settings));
await app.listen(settings.port, settings.host);
