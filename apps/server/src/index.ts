export { bearerTokenOf } from './auth/caller.ts';
export { randomCode, randomToken } from './auth/secrets.ts';
export { createServer, type ServerOptions } from './create-server.ts';
export { apiErrorOf, invalidRequest } from './http/errors.ts';
export { jsonBodies } from './http/json-bodies.ts';
export { invitationMail, signInMail, smtpMailer, type Mail, type Mailer } from './mail/index.ts';
export { rateSourceAt, type RateSource } from './rates/index.ts';
export { readSettings, SettingsError, type Settings } from './settings.ts';
