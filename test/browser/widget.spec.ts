import { LANGUAGES } from '@cardfold/core/text';
import { button, saveEntry, tapKeys } from './support/entry.ts';
import { anAccount, expect, expectAccessible, test } from './support/index.ts';

async function openWidgetTool(page) {
  await button(page, 'Dev tools').click();
  await page.getByRole('radio', { name: 'Widget' }).click();
}

test.use({ build: 'dev' });

test('the widget’s plus opens the keypad, and the widget shows the expense', async ({
  page,
  newUser,
  signIn,
}) => {
  await signIn(page, await newUser({ account: [anAccount({ openingBalance: '100.00' })] }));
  const widget = page.getByTestId('widget-live-medium');
  await openWidgetTool(page);
  await widget.getByRole('link', { name: 'Add an expense' }).click();
  await tapKeys(page, '25');
  await saveEntry(page);
  await openWidgetTool(page);
  await expect(widget).toContainText('Total balance€75.00March net−€25.00');

  await page.goto('/settings/widget');
  await page.getByRole('switch', { name: /Show amounts/ }).click();
  await expectAccessible(page);
  await openWidgetTool(page);
  await expect(widget).toContainText('Total balance••••');
});

test('nothing but a long name is cut off, in any size, state or language', async ({ page }) => {
  await page.goto('/');
  await openWidgetTool(page);
  const cut = [];
  for (const language of LANGUAGES) {
    await page.getByRole('radio', { name: language, exact: true }).click();
    await expect(page.getByTestId('widget-extreme-large')).toBeVisible();
    await page.evaluate(() => document.fonts.ready);
    const overflowing = await page.locator('[data-testid^=widget-] div').evaluateAll((views) =>
      views
        .filter((view) => view.scrollWidth > view.clientWidth || view.scrollHeight > view.clientHeight + 3)
        .filter((view) => view.childElementCount > 0 || !view.textContent.startsWith('Long'))
        .map((view) => `${view.closest('[data-testid]').dataset.testid}: ${view.textContent}`),
    );
    cut.push(...overflowing);
  }
  expect(cut).toEqual([]);
});
