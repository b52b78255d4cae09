import { LANGUAGES } from '@cardfold/core/text';
import { afterAll, expect, test } from 'vitest';
import { startInbox } from '../../../../test/support/index.ts';
import { invitationMail, signInMail, smtpMailer } from './index.ts';

const inbox = await startInbox();
afterAll(inbox.stop);

const mailerAt = (smtpUrl) => smtpMailer({ smtpUrl, mailFrom: 'Cardfold <no-reply@example.com>' });
const to = 'ayse@example.com';

test.each(LANGUAGES)(
  'the code arrives in the subject and both parts, in %s, and nothing is loaded',
  async (language) => {
    const mail = signInMail({ to, language, code: '048291' });
    await mailerAt(inbox.smtpUrl).send(mail);

    const received = inbox.messages.at(-1);
    expect(received).toMatchObject({ to, subject: mail.subject, text: mail.text, code: '048291' });
    expect(received.subject).toContain('048291');
    expect(received.html).toContain('>048291<');
    expect(received.html).toContain(`lang="${language}"`);
    expect(received.html).not.toMatch(/src=|href=|url\(/);
  },
);

test('a budget’s name stays text in an invitation', async () => {
  const budgetName = '<b>Ev</b> &\r\nBcc: x@example.com';
  await mailerAt(inbox.smtpUrl).send(
    invitationMail({
      to,
      language: 'en',
      inviter: 'can@example.com',
      budgetName,
      role: 'viewer',
      publicUrl: 'https://cardfold.example',
    }),
  );

  const received = inbox.messages.at(-1);
  expect(received.to).toBe(to);
  expect(received.text).toContain('“<b>Ev</b> & Bcc: x@example.com”');
  expect(received.html).toContain('&lt;b&gt;Ev&lt;/b&gt; &amp;');
  expect(received.html).toContain('href="https://cardfold.example"');
});

test('nothing is sent to a mail server that cannot encrypt when that is required', async () => {
  const before = inbox.messages.length;
  const sending = mailerAt(`${inbox.smtpUrl}?requireTLS=true`).send(
    signInMail({ to, language: 'en', code: '048291' }),
  );
  await expect(sending).rejects.toThrow(/STARTTLS/);
  expect(inbox.messages).toHaveLength(before);
});
