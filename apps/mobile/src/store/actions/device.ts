import type { RateSnapshot } from '@cardfold/core/money';
import { put, type User } from '@cardfold/core/rows';
import type { Language } from '@cardfold/core/text';
import { readJson, writeJson } from '../../services/storage';
import { selectUser } from '../selectors/user';
import { deviceChanged, type Preferences } from '../slices/device';
import type { Thunk } from '../store';
import { saveEdit } from './edits';
import { withServer } from './session';

const PREFERENCES = 'preferences';
const RATES = 'rates';

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

export const restoreDevice =
  (): Thunk =>
  async (dispatch, getState, { services: { storage } }) => {
    const [stored, rates] = await Promise.all([
      readJson<Preferences>(storage, PREFERENCES),
      readJson<RateSnapshot>(storage, RATES),
    ]);
    const { device } = getState();
    const preferences = { ...device.preferences, ...stored };
    if (!isSame([preferences, rates], [device.preferences, device.rates]))
      dispatch(deviceChanged({ preferences, rates }));
  };

export const choosePreferences =
  (choice: Partial<Preferences>): Thunk =>
  async (dispatch, getState, { services }) => {
    const preferences = { ...getState().device.preferences, ...choice };
    dispatch(deviceChanged({ preferences }));
    await writeJson(services.storage, PREFERENCES, preferences);
  };

export const changeUser =
  (choice: Partial<Pick<User, 'mainCurrency' | 'language'>>): Thunk =>
  async (dispatch, getState) => {
    const user = selectUser(getState());
    if (user?.setupDone) await dispatch(saveEdit([put('user', { ...user, ...choice })]));
  };

/** The device remembers it too, so that Sign-in speaks it after a sign-out. */
export const chooseLanguage =
  (language: Language): Thunk =>
  async (dispatch) => {
    await dispatch(changeUser({ language }));
    await dispatch(choosePreferences({ language }));
  };

/** Rejects when the server has no rates or can't be reached. The old snapshot then stays. */
export const fetchRates =
  (): Thunk =>
  async (dispatch, getState, { services }) => {
    const rates = await dispatch(withServer(({ backend }) => backend.rates()));
    if (isSame(rates, getState().device.rates)) return;
    await writeJson(services.storage, RATES, rates);
    dispatch(deviceChanged({ rates }));
  };
