import { once } from 'node:events';
import { smtpMailer } from '@cardfold/server';
import { afterAll, afterEach, beforeAll, describe } from 'vitest';
import { createStandIn } from '../../dev/stand-in/index.ts';
import { clientsOf, startInbox, startServer } from '../support/index.ts';

export async function startStandIn({ now = Date.now, rateSource = null } = {}) {
  const inbox = await startInbox();
  const mailer = smtpMailer({ smtpUrl: inbox.smtpUrl, mailFrom: 'no-reply@example.com' });
  const { app, simulate } = createStandIn({ mailer, rates: rateSource, publicUrl: 'http://localhost', now });
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;
  const stop = () => {
    listener.close().closeAllConnections();
    return inbox.stop();
  };
  return { url, inbox, simulate, stop, ...clientsOf(url, inbox) };
}

/** Declares a suite once for the real server and once for the stand-in. `backend` is filled before its tests run. */
export function onEachBackend(suite, options = {}) {
  describe.each([
    ['the server', startServer],
    ['the stand-in', startStandIn],
  ])('%s', (_name, start) => {
    let aheadMs = 0;
    const backend = { moveClock: (ms: number) => (aheadMs += ms) };
    beforeAll(async () => {
      Object.assign(backend, await start({ ...options, now: () => Date.now() + aheadMs }));
    });
    afterEach(() => {
      aheadMs = 0;
    });
    afterAll(() => backend.stop());
    suite(backend);
  });
}
