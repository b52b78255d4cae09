// What a Turkish-speaking user does, each from Home and back to it.
import { expect, type Page } from '@playwright/test';
import { chooseFrom, radio } from './cards.ts';
import { button } from './entry.ts';

export const row = (page: Page, name: string) => page.getByRole('link', { name: new RegExp(`^${name}`) });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function signInInTurkish(page: Page, email: string, inbox) {
  await page.goto('/');
  await field(page, 'E-posta adresi').fill(email);
  await page.keyboard.press('Enter');
  await field(page, '6 haneli kod').waitFor();
  await field(page, '6 haneli kod').fill(inbox.codeFor(email));
}

/** Opens the app afresh at noon of that day. */
export async function openOn(page: Page, day: string) {
  await page.clock.setSystemTime(`${day}T12:00:00+03:00`);
  await page.goto('/');
}

/** Fills in and saves the account form, which must be showing. */
export async function fillAccount(page: Page, type: string, typed, chosen = {}) {
  await radio(page, type).click();
  for (const [name, choice] of Object.entries(chosen)) await chooseFrom(page, name, choice);
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, 'Kaydet').click();
  await expect(row(page, typed['Hesap adı'])).toBeVisible();
}

export async function beginEntry(page: Page, type: string, account: string, category: string, amount = '') {
  await button(page, 'Yeni işlem').click();
  await radio(page, type).click();
  await chooseFrom(page, 'Hesap', new RegExp(`^${account}`));
  await radio(page, category).click();
  await page.keyboard.type(amount);
}

export async function finishEntry(page: Page) {
  await button(page, 'Kaydet').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function enter(page: Page, type: string, account: string, category: string, amount: string) {
  await beginEntry(page, type, account, category, amount);
  await finishEntry(page);
}

export async function payStatement(page: Page, card: string, due: string) {
  await row(page, card).click();
  await button(page, 'Ödeme kaydet').click();
  await button(page, `${due} ödemeyi kaydet`).click();
  await expect(page.getByTestId('last-statement')).toContainText('Ödendi');
  await button(page, 'Geri').click();
}

export async function payReminder(page: Page, title: string) {
  await row(page, title).click();
  await button(page, 'Ödedim').click();
  await button(page, 'Gideri kaydet').click();
  await expect(button(page, 'Atla')).toBeVisible();
  await button(page, 'Geri').click();
}
