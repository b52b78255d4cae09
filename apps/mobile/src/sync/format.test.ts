import { rowsIn } from '@cardfold/core/ledger';
import { expect, test } from 'vitest';
import { memoryServices, startedApp, switchablePresence } from '../../test/support/device';
import { memorySecrets, memoryStorage } from '../../test/support/memory-storage';
import { syncNow } from '../store/actions/sync';
import { selectOverview, selectWaitingCount } from '../store/selectors/books';
// A device's storage as release 1.0.0 wrote it. It never changes: a new format gets a file of its own.
import format1 from './cases/format-1.json';

test('what format 1 stored opens whole, offline, with its unsent edit', async () => {
  const services = memoryServices({
    storage: memoryStorage(new Map(format1.storage)),
    secrets: memorySecrets(new Map(format1.secrets)),
    presence: switchablePresence(false),
  });
  services.backend.failure = 'offline';
  const { store } = await startedApp(services);
  await store.dispatch(syncNow());

  const state = store.getState();
  expect(state.replica.books.tables).toMatchObject(format1.tables);
  expect(rowsIn(state.replica.books.ledger, {})).toMatchObject(format1.transactions);
  expect(selectOverview(state).holdings.map(({ balance }) => balance)).toEqual([-9351, 48480]);
  expect(selectWaitingCount(state)).toBe(1);
});
