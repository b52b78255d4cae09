import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  send(mail: Mail): Promise<void>;
}

// Someone is waiting at the sign-in screen, and nodemailer's own limits are minutes long.
const PATIENCE_MS = 8000;

/** `readSettings` has already refused a URL that would leave the machine unencrypted. */
export function smtpMailer({ smtpUrl, mailFrom }: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    async send({ to, ...content }) {
      await transport.sendMail({
        ...content,
        from: mailFrom,
        // As an object, the address is never read as a list of several.
        to: { name: '', address: to },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
