import * as z from 'zod';

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** The origin at which users reach the server, without a trailing slash. */
  publicUrl: string;
  authSecret: string;
  host: string;
  port: number;
  /** A URL or a file. Without one, the server has no exchange rates. */
  ratesSource: string | null;
  /** How many reverse proxies stand in front of the server. */
  trustProxy: number;
}

export class SettingsError extends Error {
  constructor(readonly faults: string[]) {
    super(['Cardfold cannot start with these settings:', ...faults].join('\n  '));
  }
}

const SHORTEST_SECRET = 32;

const isLoopback = ({ hostname }: URL) => /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/.test(hostname);

const text = z.string('is not set').trim();

const urlWith = (...protocols: string[]) =>
  text.refine((value) => URL.canParse(value) && protocols.includes(new URL(value).protocol), {
    error: `must be a URL that starts with ${protocols.map((protocol) => `${protocol}//`).join(' or ')}`,
    abort: true,
  });

const onLoopbackOr = (isEncrypted: (url: URL) => boolean) => (value: string) =>
  isLoopback(new URL(value)) || isEncrypted(new URL(value));

const wholeNumber = (most: number, error: string) =>
  text.regex(/^\d+$/, error).transform(Number).pipe(z.number().max(most, error));

const environmentSchema = z.object({
  DATABASE_URL: urlWith('postgres:', 'postgresql:'),
  SMTP_URL: urlWith('smtp:', 'smtps:').refine(
    onLoopbackOr((url) => url.protocol === 'smtps:' || url.searchParams.get('requireTLS') === 'true'),
    'must be encrypted: use smtps://, or add ?requireTLS=true for STARTTLS',
  ),
  MAIL_FROM: text.regex(
    /^[^\r\n]*[^\s@]@[^\s@]+$/,
    'must be an address, such as Cardfold <no-reply@example.com>',
  ),
  PUBLIC_URL: urlWith('https:', 'http:')
    .refine(
      onLoopbackOr((url) => url.protocol === 'https:'),
      'must be encrypted: use https://',
    )
    .refine((value) => new URL(value).pathname === '/', 'must have no path'),
  AUTH_SECRET: text.min(SHORTEST_SECRET, `must have at least ${SHORTEST_SECRET} characters`),
  HOST: text.default('127.0.0.1'),
  PORT: wholeNumber(65_535, 'must be a port number').default(3000),
  RATES_SOURCE: text.optional(),
  TRUST_PROXY: wholeNumber(10, 'must be the number of proxies in front of the server').default(0),
});

/** Throws a SettingsError that lists every fault. It never repeats a value, since several are secret. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) throw new SettingsError(error.issues.map(({ path, message }) => `${path.join()} ${message}`));
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    authSecret: data.AUTH_SECRET,
    host: data.HOST,
    port: data.PORT,
    ratesSource: data.RATES_SOURCE ?? null,
    trustProxy: data.TRUST_PROXY,
  };
}
