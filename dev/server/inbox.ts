import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { CODE_LENGTH } from '@cardfold/core/protocol';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
  /** The sign-in code in it, if it has one. */
  code: string | null;
}

export interface Inbox {
  smtpUrl: string;
  /** Oldest first. A message is here by the time that its sender is told it was accepted. */
  messages: ReceivedMail[];
  /** The latest code sent to this address. */
  codeFor(email: string): string;
  stop(): Promise<void>;
}

const CODE_LINE = new RegExp(`^\\d{${CODE_LENGTH}}$`, 'm');

/** An SMTP server on a free loopback port that keeps what it receives and delivers nothing. */
export async function startInbox(onMail?: (mail: ReceivedMail) => void): Promise<Inbox> {
  const messages: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const code = CODE_LINE.exec(text)?.[0] ?? null;
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text, html: html || '', code, receivedAt: new Date() };
          messages.push(mail);
          onMail?.(mail);
        }
        done();
      }, done);
    },
  });
  // A sender that hangs up halfway is no fault of the inbox.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    codeFor(email) {
      const code = messages.findLast((mail) => mail.code && mail.to === email.trim().toLowerCase())?.code;
      if (!code) throw new Error(`No code has been sent to ${email}`);
      return code;
    },
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
