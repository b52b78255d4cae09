import { randomInt, randomUUID } from 'node:crypto';
import { ApiClient } from '../../dev/demo/api-client.ts';

export const freshEmail = (name = 'user') => `${name}.${randomUUID().slice(0, 8)}@example.com`;

/**
 * Test servers trust one proxy, so this header makes a caller a client of its own, with its own rate limits.
 * The range is the one kept for documentation, and nothing is ever sent to it.
 */
export const asNewClient = () => ({
  'X-Forwarded-For': `2001:db8:${randomInt(0x10000).toString(16)}:${randomInt(0x10000).toString(16)}::1`,
});

/** Clients for the backend at `url`, whose mail arrives in `inbox`. */
export const clientsOf = (url: string, inbox) => ({
  anonymous: () => new ApiClient(url, asNewClient()),
  signIn: (email = freshEmail()) => new ApiClient(url, asNewClient()).signIn(email, inbox),
});
