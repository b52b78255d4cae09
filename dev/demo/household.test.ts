import { plusDays } from '@cardfold/core/calendar';
import { isCard, positionOf } from '@cardfold/core/cards';
import { effectOn, ledgerOf } from '@cardfold/core/ledger';
import { minorOf, sumOf } from '@cardfold/core/money';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../test/support/index.ts';
import { demoHousehold } from './household.ts';
import { DEMO_LOGINS, seedDemo } from './seed.ts';

// From the end of a long month through a short one, which is where a card's days are hardest to place.
const DAYS = Array.from({ length: 56 }, (_, index) => plusDays('2027-01-24', index));

test('the demo has a card in each status and no overdrawn account, whatever today is', () => {
  for (const today of DAYS) {
    const people = Object.values(demoHousehold(today));
    const accounts = people.flatMap((person) => person.accounts);
    const changes = people.flatMap(({ edits }) => edits.flat());
    const entries = changes.filter(({ kind }) => kind === 'transaction').map(({ row }) => row);
    const ledger = ledgerOf(entries);

    const statuses = accounts.filter(isCard).map((card) => positionOf(card, ledger, today).last.status);
    expect(statuses, today).toEqual(['due', 'partPaid', 'paid', 'overdue']);
    const balanceOf = ({ id, openingBalance }) =>
      minorOf(openingBalance) + sumOf(entries, (row) => effectOn(id, row));
    expect(
      accounts.filter((account) => !isCard(account) && balanceOf(account) < 0),
      today,
    ).toEqual([]);
  }
});

test('seeding again changes nothing, and makes the household anew once a member is deleted', async () => {
  const server = await startServer();
  onTestFinished(server.stop);
  const entryIds = () => server.database.query('SELECT id FROM transactions ORDER BY id');

  await seedDemo(server.url, server.inbox);
  const first = await entryIds();
  expect(first.length).toBeGreaterThan(500);
  await seedDemo(server.url, server.inbox);
  expect(await entryIds()).toEqual(first);

  await (await server.signIn(DEMO_LOGINS[0])).call('DELETE', '/account');
  await seedDemo(server.url, server.inbox);
  expect(await entryIds()).toHaveLength(first.length);
});
