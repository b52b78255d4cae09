import { createSlice } from '@reduxjs/toolkit';

export const widgetSlice = createSlice({ name: 'widget', initialState: {}, reducers: {} });
