import type { AmountsChoice } from '@cardfold/core/widget';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session';

const initialState: { amounts: AmountsChoice } = { amounts: 'hidden' };

export const widgetSlice = createSlice({
  name: 'widget',
  initialState,
  reducers: {
    amountsChanged(state, { payload }: PayloadAction<AmountsChoice>) {
      state.amounts = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { amountsChanged } = widgetSlice.actions;
