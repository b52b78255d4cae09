import { isDeepStrictEqual } from 'node:util';
import { balanceOf, rowsIn } from '@cardfold/core/ledger';
import { httpBackend } from '../../apps/mobile/src/services/real/http-backend.ts';
import { withServer } from '../../apps/mobile/src/store/actions/session.ts';
import { selectBooks, selectWaitingCount } from '../../apps/mobile/src/store/selectors/books.ts';
import { trueBalance, visibleTo } from './truth.ts';

/** The live rows that a new device would get. */
async function pullAfresh(backend) {
  const rows = new Map();
  for (let page = { more: true, cursor: null }; page.more;) {
    page = await backend.pull(page.cursor);
    for (const { kind, row } of page.changes) if (!row.deleted) rows.set(`${kind} ${row.id}`, row);
  }
  return rows;
}

/** Every tab of a synced device holds exactly what its user may see, once each and field for field. */
export async function checkDevice(device, truth) {
  const token = await device.tabs[0].store.dispatch(withServer(async (session) => session.token));
  const served = await pullAfresh(httpBackend(device.cluster.servers[0].url).withToken(token));

  for (const { store } of device.tabs) {
    const { userId, tables, ledger } = selectBooks(store.getState());
    const allowed = new Set(visibleTo(truth, userId));
    const rows = Object.entries({ ...tables, transaction: rowsIn(ledger, {}) }).flatMap(([kind, table]) =>
      Object.values(table).map((row) => [`${kind} ${row.id}`, row]),
    );
    const held = new Map(rows);

    if (selectWaitingCount(store.getState()) > 0) device.complain('has edits that never leave');
    if (held.size < rows.length) device.complain('holds a row twice');
    for (const key of new Set([...allowed, ...held.keys(), ...served.keys()])) {
      if (!allowed.has(key)) device.complain(`has ${key}, which is not its user's to see`);
      else if (!held.has(key)) device.complain(`lacks ${key}`);
      else if (!isDeepStrictEqual(held.get(key), served.get(key)))
        device.complain(`has ${JSON.stringify(held.get(key))} for ${JSON.stringify(served.get(key))}`);
    }
    for (const account of Object.values(tables.account)) {
      if (balanceOf(account, ledger) !== trueBalance(truth, account))
        device.complain(`shows a wrong balance for ${account.id}`);
    }
    for (const leg of rowsIn(ledger, {}, ({ type }) => type === 'transfer')) {
      if ((!leg.accountId && leg.amount !== leg.toAmount) || (!leg.toAccountId && leg.toAmount))
        device.complain(`knows the private amount of transfer ${leg.id}`);
    }
  }
}
