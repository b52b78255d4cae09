import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const goTo = (page: Page, place: string) =>
  page.getByRole('link', { name: place, exact: true }).click();

export const totalBalance = (page: Page) => page.getByTestId('total-balance');

const KEY_NAMES = { '.': 'Decimal point', '+': 'Plus', '-': 'Minus' };

export async function tapKeys(page: Page, keys: string) {
  for (const key of keys) await button(page, KEY_NAMES[key] ?? key).click();
}

export async function saveEntry(page: Page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** The usual expense: "+", digits, Save. */
export async function spend(page: Page, amount: string) {
  await button(page, 'New entry').click();
  await tapKeys(page, amount);
  await saveEntry(page);
}
