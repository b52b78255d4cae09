import { readFile } from 'node:fs/promises';
import { builtInCategoryId } from '@cardfold/core/ledger';
import { read, utils } from 'xlsx';
import { button } from './support/entry.ts';
import { anAccount, anEntry, expect, expectAccessible, nextId, shown, test } from './support/index.ts';

function someRows() {
  const [bank, cash] = [anAccount(), anAccount({ name: 'Wallet', type: 'cash' })];
  const categoryId = builtInCategoryId('groceries');
  return {
    account: [bank, cash],
    transaction: [
      anEntry(bank, '7.00', { date: '2027-02-28' }),
      anEntry(bank, '12.50', { date: '2027-03-01', categoryId, note: 'Şişli; кафе' }),
      anEntry(cash, '1000.00', { date: '2027-03-31', categoryId, note: '=1+1' }),
      anEntry(bank, '9.00', { date: '2027-04-01' }),
    ],
    note: [{ id: nextId(), text: 'Keep the receipt' }],
  };
}

async function download(page, format, action = 'Export') {
  await page.getByRole('radio', { name: format }).click();
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, action).click()]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path()) };
}

test('a CSV of March holds the entries of March', async ({ page, newUser, signIn }) => {
  await signIn(page, await newUser(someRows()));
  await page.goto('/export');
  await expect(shown(page, '4 entries')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'This month').click();
  await expect(shown(page, '2 entries')).toBeVisible();

  const { name, content } = await download(page, 'CSV');
  expect(name).toBe('cardfold_2027-03-01_2027-03-31.csv');
  expect(content.toString().split('\r\n').slice(1, -1)).toEqual([
    '2027-03-01,Expense,-12.50,EUR,Groceries,Everyday,"Şişli; кафе",,,,,,',
    "2027-03-31,Expense,-1000.00,EUR,Groceries,Wallet,'=1+1,,,,,,",
  ]);

  await button(page, 'Select none').click();
  await expect(button(page, 'Export')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Wallet' }).click();
  expect(JSON.parse((await download(page, 'JSON')).content)).toMatchObject({
    version: 1,
    accounts: [{ name: 'Wallet' }],
    transactions: [{ amount: '1000.00' }],
    notes: [{ text: 'Keep the receipt' }],
  });
});

test('export works offline on a first visit, in the user’s language', async ({
  page,
  context,
  newUser,
  signIn,
}) => {
  const writersFetched = page.waitForResponse(
    async (response) => response.url().endsWith('.js') && (await response.text()).includes('inlineStr'),
    { timeout: 0 },
  );
  await signIn(page, await newUser({ ...someRows(), language: 'de' }), 'Everyday');
  await writersFetched;
  await context.setOffline(true);
  await page.getByRole('link', { name: 'Mehr' }).click();
  await shown(page, 'Einstellungen').click();
  await shown(page, /^Export$/).click();

  const csv = (await download(page, 'CSV', 'Exportieren')).content.toString();
  expect(csv).toMatch(/^\ufeffDatum;Art;Betrag;/);
  expect(csv).toContain('2027-03-01;Ausgabe;-12,50;EUR;Lebensmittel;Everyday;"Şişli; кафе"');

  const { SheetNames, Sheets } = read((await download(page, 'Excel', 'Exportieren')).content);
  expect(SheetNames).toHaveLength(2);
  expect(utils.sheet_to_json(Sheets['Übersicht'], { header: 1 })).toContainEqual([
    'Summe',
    0,
    1028.5,
    -1028.5,
  ]);
});
