import { expect, type Page } from '@playwright/test';
import { button } from './entry.ts';

export const drafts = (page: Page) => page.getByTestId('draft').filter({ visible: true });

/** Turns drafting on for Demo Bank, and stays on its settings page. */
export async function turnOnDrafting(page: Page) {
  await page.goto('/settings/drafts');
  await page.getByRole('switch', { name: 'Make drafts' }).click();
  await button(page, 'Agree and turn on').click();
  await button(page, 'Add an app').click();
  await page.getByRole('radio', { name: 'Demo Bank' }).click();
  await expect(page.getByText('Listening for payments')).toBeVisible();
}

/** Posts notifications through the dev panel. */
export async function post(page: Page, texts: string[], app = 'Demo Bank') {
  await button(page, 'Dev tools').click();
  await page.getByLabel('From app').fill(app);
  for (const text of texts) {
    await page.getByLabel('Text', { exact: true }).fill(text);
    await button(page, 'Post notification').click();
    await expect(page.getByTestId('post-outcome')).not.toBeEmpty();
  }
  await button(page, 'Close').click();
}
