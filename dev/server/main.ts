// `npm run dev`: a mail inbox, the API, the demo household and the web app, all on loopback.
import { createRequire } from 'node:module';
import { DEMO_LOGINS, seedDemo } from '../demo/seed.ts';
import { runAlongside } from './children.ts';
import { DATABASE_URL, databaseAdvice, ensureDatabase, queryOnce } from './database.ts';
import { inboxPage } from './inbox-page.ts';
import { startInbox } from './inbox.ts';
import { freePort, untilAnswering } from './ports.ts';

const onStandIn = process.argv.includes('--stand-in');

function quit(message: string): never {
  console.error(message);
  process.exit(1);
}

function portFrom(variable: string, usual: number): Promise<number> {
  const port = process.env[variable] || usual;
  return freePort(Number(port)).catch(() =>
    quit(`Port ${port} is not free. Stop what is using it, or set ${variable} to another port.`),
  );
}

/** Asked of the database, because signing in to find out would use up the demo addresses' codes. */
async function hasDemo(): Promise<boolean> {
  const sql = 'SELECT FROM users WHERE email = ANY($1) AND "setupDone"';
  return (await queryOnce(DATABASE_URL, sql, [DEMO_LOGINS])).length === DEMO_LOGINS.length;
}

if (!onStandIn) await ensureDatabase(DATABASE_URL).catch((error) => quit(databaseAdvice(error)));
const apiPort = await portFrom('PORT', 3000);
const webPort = await portFrom('WEB_PORT', 8081);
const inboxPort = await portFrom('INBOX_PORT', 8025);
const apiUrl = `http://127.0.0.1:${apiPort}`;
const webUrl = `http://localhost:${webPort}`;

let ready = false;
const inbox = await startInbox(({ to, code, subject }) => {
  if (ready) console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`);
});
inboxPage(inbox).listen(inboxPort, '127.0.0.1');

// A restart would empty the stand-in, so only the real server follows its source.
const backend = onStandIn
  ? ['dev/server/stand-in-backend.ts']
  : ['--watch', '--watch-preserve-output', 'dev/server/real-backend.ts'];
runAlongside('The API', [...process.execArgv, ...backend], {
  DATABASE_URL,
  SMTP_URL: inbox.smtpUrl,
  MAIL_FROM: 'Cardfold <no-reply@example.com>',
  PUBLIC_URL: webUrl,
  AUTH_SECRET: 'a secret that only development ever uses',
  HOST: '127.0.0.1',
  PORT: String(apiPort),
});
await untilAnswering(`${apiUrl}/health`);
if (onStandIn || !(await hasDemo())) await seedDemo(apiUrl, inbox);
// The codes that seeding used are spent.
inbox.messages.length = 0;
ready = true;

const expo = createRequire(new URL('../app/', import.meta.url)).resolve('expo/bin/cli');
runAlongside(
  'Expo',
  ['--dns-result-order=ipv4first', expo, 'start', '--localhost', '--port', String(webPort)],
  // Headless, Expo neither downloads its debugger nor announces itself to the local network.
  { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  'dev/app',
);
await untilAnswering(`http://127.0.0.1:${webPort}/status`);

console.log(`
Cardfold is running. Ctrl-C stops it.

  App    ${webUrl}
  Inbox  http://localhost:${inboxPort}
  API    ${apiUrl} (${onStandIn ? 'the in-memory stand-in' : 'the real server'})

Sign in with any address, or as ${DEMO_LOGINS.join(' or ')} for the demo household.
The code appears here and in the inbox.
`);
if (onStandIn)
  console.log(`To try a failure: curl -X PUT ${apiUrl}/simulate/401 (or 429, timeout, nothing)\n`);
