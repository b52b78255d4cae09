import escapeHtml from 'escape-html';
import express, { type Express } from 'express';
import type { Inbox, ReceivedMail } from './inbox.ts';

const rowOf = ({ to, subject, receivedAt }: ReceivedMail, index: number) => `
  <a href="/messages/${index}">
    <strong>${escapeHtml(subject)}</strong>
    <small>${escapeHtml(to)} · ${receivedAt.toLocaleTimeString()}</small>
  </a>`;

const listOf = (messages: ReceivedMail[]) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="5">
<link rel="icon" href="data:,">
<title>Cardfold inbox</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui; background: light-dark(#F8FAFC, #0F172A) }
  body { max-width: 560px; margin: 40px auto; padding: 0 20px }
  a { display: grid; margin: 8px 0; padding: 14px 20px; border-radius: 20px; color: inherit; text-decoration: none;
      background: light-dark(#FFFFFF, #1E293B); border: 1px solid light-dark(#E2E8F0, #334155) }
  p, small { color: light-dark(#617187, #94A3B8) }
</style>
<h1>Inbox</h1>
<p>Whatever Cardfold sends in development arrives here, and goes no further.</p>
${messages.map(rowOf).reverse().join('') || '<p>Nothing yet. Ask for a sign-in code in the app.</p>'}
</html>`;

export const inboxPage = ({ messages }: Inbox): Express =>
  express()
    .get('/', (_request, response) => {
      response.send(listOf(messages));
    })
    .get('/messages/:index', (request, response) => {
      const mail = messages[Number(request.params.index)];
      if (mail) response.send(mail.html);
      else response.redirect('/');
    });
