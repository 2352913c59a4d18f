import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../locales/createI18n';
import { accountErased } from './sessionSlice';

type AppearanceSetting = 'system' | 'light' | 'dark';
type LanguageSetting = 'system' | Language;

interface SettingsState {
  appearance: AppearanceSetting;
  language: LanguageSetting;
}

const initialState: SettingsState = {
  appearance: 'system',
  language: 'system',
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<SettingsState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => builder.addCase(accountErased, () => initialState),
  selectors: {
    selectAppearanceSetting: state => state.appearance,
    selectLanguageSetting: state => state.language,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsChanged } = settingsSlice.actions;
export const { selectAppearanceSetting, selectLanguageSetting } =
  settingsSlice.selectors;
