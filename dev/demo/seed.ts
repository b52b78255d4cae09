import { dayOf } from '@cardfold/core/calendar';
import { put, type Budget } from '@cardfold/core/rows';
import type { Inbox } from '../server/inbox.ts';
import { ApiClient, type UserClient } from './api-client.ts';
import { demoHousehold } from './household.ts';

export const DEMO_LOGINS = ['alex@example.com', 'sam@example.com'] as const;

/** Makes the household through the API, so on either backend. One that is already there is left as it is. */
export async function seedDemo(apiUrl: string, inbox: Inbox): Promise<void> {
  const signIn = (email: string) => new ApiClient(apiUrl).signIn(email, inbox);
  /** Clears what an interrupted run left, or half a household whose other member was deleted. */
  async function emptied(client: UserClient) {
    if ((await client.rows('account')).length === 0) return client;
    await client.call('DELETE', '/account');
    return signIn(client.email);
  }

  const found = [await signIn(DEMO_LOGINS[0]), await signIn(DEMO_LOGINS[1])] as const;
  if (found.every(({ user }) => user.setupDone)) return;

  const household = demoHousehold(dayOf(Date.now()));
  const owner = { ...household.owner, client: await emptied(found[0]) };
  const partner = { ...household.partner, client: await emptied(found[1]) };
  const both = [owner, partner];

  for (const { client, accounts } of both) await client.save(accounts.map((row) => put('account', row)));

  const { id } = await owner.client.call<Budget>('POST', '/budgets', { name: 'Our home' });
  await owner.client.call('PATCH', `/budgets/${id}`, { monthlyLimit: '2800.00', currency: 'EUR' });
  await owner.client.call('POST', `/budgets/${id}/invites`, { email: partner.client.email, role: 'editor' });

  for (const { client, shared, edits } of both) {
    for (const account of shared) await client.call('PUT', `/budgets/${id}/accounts/${account.id}`);
    await client.save(...edits);
    await client.finishSetup();
  }
}
