import { changeSchema } from '@cardfold/core/protocol';
import { expect, test } from 'vitest';
import { onEachBackend } from './backends.ts';
import {
  account,
  category,
  contribution,
  deleted,
  deviceOf,
  edit,
  edited,
  entry,
  goal,
  HOUR,
  note,
  outcomes,
  purchase,
  reminder,
  save,
  transfer,
} from './helpers.ts';

const SNAPSHOT = { base: 'USD', rates: { EUR: 0.9, TRY: 32.1 }, fetchedAt: '2025-03-10T08:00:00.000Z' };

onEachBackend(
  (backend) => {
    test('a new user pulls only themselves', async () => {
      const me = await backend.signIn();
      expect(await me.pull()).toEqual({
        changes: [{ kind: 'user', row: me.user }],
        gone: [],
        cursor: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:]{8}\.\d{6}Z$/),
        more: false,
        serverTime: expect.stringMatching(/\.\d{3}Z$/),
      });
    });

    test('every field of every kind comes back as it was pushed, in a form that can be pushed again', async () => {
      const me = await backend.signIn();
      const mine = { ownerId: me.id };
      const bank = account({
        ...mine,
        currency: 'KWD',
        openingBalance: '99999999999.999',
        name: 'Кошелёк 👛',
      });
      const card = account({
        ...mine,
        type: 'credit',
        openingBalance: '-10.50',
        openedOn: '1900-01-01',
        last4: '0042',
        creditLimit: '1000.00',
        statementDay: 'last',
        dueDay: 10,
        openingBilled: '0.10',
        minimumPercent: 2.55,
        payFromAccountId: bank.row.id,
        movedDates: { '2027-03': { closes: '2027-03-30', due: '2027-04-09' } },
        earlierDays: [{ through: '2026-12', statementDay: 15, dueDay: 'last' }],
      });
      const [pets, bicycle] = [
        category({ ...mine, hidden: true }),
        goal({ ...mine, saved: '20.10', targetDate: '2199-12-31' }),
      ];
      const refund = entry(card, '0.10', {
        type: 'income',
        refund: true,
        categoryId: pets.row.id,
        note: `"it's" \\ {a,b} $1`,
        source: 'notification',
        createdBy: me.id,
      });
      const rent = reminder({
        ...mine,
        dueDate: '2027-04-01',
        dueTime: '09:00',
        amount: '700.00',
        currency: 'EUR',
        accountId: bank.row.id,
        cardId: card.row.id,
        categoryId: pets.row.id,
        followsStatement: true,
        settledThrough: '2027-03-01',
        active: false,
      });
      const group = edit(
        note({ ...mine, transactionId: refund.row.id }),
        edited(contribution(bicycle, '20.10'), mine),
        transfer(bank, card, '1.000', { toAmount: '3.00', createdBy: me.id }),
        ...[refund, rent, bicycle, pets, card, bank],
      );
      expect(await outcomes(me, group)).toEqual(['applied']);

      const { changes } = await me.pull();
      for (const change of group) expect(changes).toContainEqual(changeSchema.parse(change));
      expect(changes.map((change) => changeSchema.parse(change))).toEqual(changes);
      await save(me, ...changes);
    });

    test('a cursor brings each later change once, deletions included, and then nothing', async () => {
      const me = await backend.signIn();
      const cash = account();
      const [kept, dropped] = [entry(cash, '1.00'), entry(cash, '2.00')];
      await save(me, cash, kept, dropped);
      const device = await deviceOf(me);
      await save(me, edited(dropped, { amount: '3.00' }));
      await save(me, deleted(dropped));
      const news = await device.sync();
      expect(news.changes).toMatchObject([{ row: { id: dropped.row.id, deleted: true } }]);
      expect(await device.sync()).toMatchObject({ changes: [], gone: [], more: false, cursor: news.cursor });
    });

    test('an edit made long ago, or stored after the server’s clock stepped back, still follows the cursor', async () => {
      const me = await backend.signIn();
      backend.moveClock(HOUR);
      await save(me, note());
      const device = await deviceOf(me);
      backend.moveClock(-HOUR);
      const old = note({ updatedAt: '2020-01-01T03:00:00+03:00' });
      await me.push([old]);
      await device.sync();
      expect(device.row(old).updatedAt).toBe('2020-01-01T00:00:00.000Z');
    });

    test('a long history comes in pages of 1,000, and an edit between two pages is not missed', async () => {
      const me = await backend.signIn();
      const cash = account();
      const entries = Array.from({ length: 1000 }, () => entry(cash, '1.00'));
      await save(me, cash, ...purchase(cash, [1, 1]));
      await save(me, ...entries);
      const first = await me.call('GET', '/sync');
      expect([first.changes.length, first.more]).toEqual([1000, true]);
      await save(me, edited(entries[0], { amount: '2.00' }));
      const second = await me.pull(first.cursor);
      expect(second.changes.map(({ row }) => row.id)).toEqual(
        [...entries.slice(-5), entries[0]].map(({ row }) => row.id),
      );
    });

    test('any time can stand for a cursor', async () => {
      const me = await backend.signIn();
      for (const since of ['0001-01-01T00:00:00Z', '2020-01-01T00:00:00.5+03:00']) {
        expect((await me.pull(since)).changes).toHaveLength(1);
      }
      expect((await me.pull('9999-12-31T23:59:59.999999999Z')).changes).toEqual([]);
    });

    test('rates are the snapshot of the source', async () => {
      expect(await (await backend.signIn()).call('GET', '/rates')).toEqual(SNAPSHOT);
    });
  },
  { rateSource: { read: async () => SNAPSHOT } },
);
