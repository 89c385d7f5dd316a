import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_LOCALE, findSupportedLocale } from '../i18n/locales.js';
import { persistSlice, readPersistedSlice } from './persistSlice.js';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    locale: DEFAULT_LOCALE,
    colorScheme: 'system',
    boardTheme: 'green',
    notation: 'figurine',
    isHapticsEnabled: true,
    engineLineCount: 3,
    engineThreads: 1,
    engineHashMb: 64,
  },
  reducers: {
    updateSettings: (state, action) => ({ ...state, ...action.payload }),
  },
});

export const { updateSettings } = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;

/** Loads the stored settings over the device's defaults, then stores every change. */
export async function startSettings(store, { storage, localization, device }) {
  store.dispatch(
    updateSettings({
      locale: findSupportedLocale(localization.getPreferredLanguages()),
      engineThreads: Math.max(1, Math.floor(device.cpuCount / 2)),
      ...(await readPersistedSlice(storage, settingsSlice)),
    }),
  );
  persistSlice(store, storage, settingsSlice);
}
