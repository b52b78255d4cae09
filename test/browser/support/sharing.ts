import type { Page } from '@playwright/test';

/** Makes a budget of the owner's with these accounts, and invites each `[user, role]`. Gives its page's path. */
export async function aBudget(owner, name: string, accounts = [], members = []): Promise<string> {
  const { id } = await owner.call('POST', '/budgets', { name });
  for (const account of accounts) await owner.call('PUT', `/budgets/${id}/accounts/${account.id}`);
  for (const [{ email }, role] of members)
    await owner.call('POST', `/budgets/${id}/invites`, { email, role });
  return `/sharing/${id}`;
}

export const answer = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

/** Lets the app's next poll come. */
export const nextSync = (page: Page) => page.clock.fastForward(11_000);
