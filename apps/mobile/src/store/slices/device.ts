import { FIRST_DAY, type Day } from '@cardfold/core/calendar';
import type { RateSnapshot } from '@cardfold/core/money';
import type { Language } from '@cardfold/core/text';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceLocale } from '../../services/device-locale';

/** Choices that belong to this device, whoever is signed in. */
export interface Preferences {
  /** Applies until Setup is done. After that the user's own, synced language does. */
  language: Language | null;
  theme: 'system' | 'light' | 'dark';
}

interface DeviceState {
  today: Day;
  locale: DeviceLocale;
  preferences: Preferences;
  rates: RateSnapshot | null;
}

const initialState: DeviceState = {
  today: FIRST_DAY,
  locale: { tags: [], currency: null },
  preferences: { language: null, theme: 'system' },
  rates: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
