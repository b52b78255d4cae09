import { createReadStream } from 'node:fs';
import type { RateSnapshot } from '@cardfold/core/money';
import { snapshotOf } from './formats.ts';

export interface RateSource {
  /** Rejects, with the reason, unless the whole snapshot is sound. */
  read(): Promise<RateSnapshot>;
}

const TIMEOUT_MS = 10_000;
const MOST_BYTES = 1024 * 1024;

async function open(location: string, signal: AbortSignal): Promise<AsyncIterable<Uint8Array>> {
  if (!/^https?:/i.test(location)) {
    return createReadStream(location.startsWith('file:') ? new URL(location) : location, { signal });
  }
  const response = await fetch(location, { signal });
  if (!response.ok || !response.body) throw new Error(`it answered with status ${response.status}`);
  return response.body;
}

async function textOf(stream: AsyncIterable<Uint8Array>): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > MOST_BYTES) throw new Error('it is larger than 1 MB');
    chunks.push(chunk);
  }
  // The Bank of Russia writes windows-1251, but only in the currencies' names, which are never read.
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** `location` is a URL or the path of a file. */
export const rateSourceAt = (location: string, timeoutMs = TIMEOUT_MS): RateSource => ({
  async read() {
    const stream = await open(location, AbortSignal.timeout(timeoutMs));
    return snapshotOf(await textOf(stream), Date.now());
  },
});
