import { amountsChosen, type AmountsChoice } from '@cardfold/core/widget';
import { readJson, writeJson } from '../../services/storage';
import { selectLockOn } from '../selectors/lock';
import { amountsChanged } from '../slices/widget';
import { sessionOf, type Thunk } from '../store';

const KEY = 'widget-amounts';

export const restoreAmounts = (): Thunk => async (dispatch, _, runtime) => {
  dispatch(amountsChanged((await readJson<AmountsChoice>(sessionOf(runtime).folder, KEY)) ?? 'shown'));
};

export const keepAmounts =
  (choice: AmountsChoice): Thunk =>
  async (dispatch, _, runtime) => {
    dispatch(amountsChanged(choice));
    await writeJson(sessionOf(runtime).folder, KEY, choice);
  };

export const showAmounts =
  (show: boolean): Thunk =>
  (dispatch, getState) =>
    dispatch(keepAmounts(amountsChosen(show, selectLockOn(getState()))));
