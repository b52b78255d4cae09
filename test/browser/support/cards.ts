import { expect, type Page } from '@playwright/test';
import { newPlan } from '@cardfold/core/cards';
import { nextId } from '../../../packages/core/test/builders.ts';
import { button } from './entry.ts';

export { aCard } from '../../../packages/core/test/card-builders.ts';

/** By default 600.00 in three instalments on 10 March. */
export const aPlan = (card, terms = {}, details = { note: 'Sofa' }) =>
  newPlan(card, nextId(), { total: 60000, count: 3, date: '2027-03-10', ...terms }, details).value;

export const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });

export const cardRow = (page: Page) => page.getByRole('link', { name: /^Visa/ });

export const statement = (page: Page) => page.getByTestId('statement');

/** Lets the open app live through to noon of a later day. */
export async function waitUntil(page: Page, day: string) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.fastForward(Date.parse(`${day}T12:00:00+01:00`) - now);
}

export async function chooseFrom(page: Page, field: string, choice: string | RegExp) {
  await button(page, new RegExp(`^${field}:`)).click();
  await radio(page, choice).click();
}

export async function chooseDate(page: Page, field: string, day: string) {
  await button(page, new RegExp(`^${field}:`)).click();
  await page.getByLabel('Another day').fill(day);
  await button(page, 'Done').click();
}

/** Waits until the server holds exactly these rows, each as "date amount". */
export const expectOnServer = (user, lines: string[]) =>
  expect
    .poll(async () => (await user.rows('transaction')).map(({ date, amount }) => `${date} ${amount}`).sort())
    .toEqual(lines);
