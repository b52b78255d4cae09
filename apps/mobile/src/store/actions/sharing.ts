import type { UserBackend } from '../../services/backend';
import { SYNC_LOCK } from '../../sync/sync-engine';
import type { Thunk } from '../store';
import { endSession, withServer } from './session';
import { syncNow } from './sync';

/**
 * Budgets and their members change only on the server. A sync comes first, so that the server knows
 * an account made a moment ago, and another brings the result to the screen.
 */
export const changeSharing =
  <Value>(call: (backend: UserBackend) => Promise<Value>): Thunk<Value> =>
  async (dispatch) => {
    const value = await dispatch(
      withServer(async ({ backend, sync }) => {
        await sync(() => undefined);
        return call(backend);
      }),
    );
    await dispatch(syncNow());
    return value;
  };

/** The device is cleared only once the server has answered. */
export const deleteUser = (): Thunk => async (dispatch, _, runtime) => {
  // No tab syncs meanwhile: its 401 would end the session as an expired one, which keeps drafts and edits.
  await runtime.services.storage.exclusive(SYNC_LOCK, async () => {
    await dispatch(withServer(({ backend }) => backend.eraseUser()));
    await dispatch(endSession('deleted'));
  });
};
