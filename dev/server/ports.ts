import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

/** Resolves to `wanted` if nothing listens there, and to any free port when none is named. */
export async function freePort(wanted = 0): Promise<number> {
  const probe = createServer().listen(wanted, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Polls until the URL answers 200, or rejects when the signal aborts. */
export async function untilAnswering(url: string, signal?: AbortSignal): Promise<void> {
  const answers = () =>
    fetch(url, { signal }).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await answers())) await pause(100, undefined, { signal });
}
