import type { Language } from '@dohani/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TextStore } from '@/services/device';
import type { Printer } from '@/services/printer/printer';
import { storedJson } from '@/services/stored-json';

export const THEMES = ['light', 'dark', 'system'] as const;
type Theme = (typeof THEMES)[number];

/** Choices that belong to the device, whoever is signed in. */
export interface Settings {
  /** Null until it is chosen at first launch. */
  language: Language | null;
  theme: Theme;
  /** Whether the collector types CLR in place of SNF under a FAT/CLR chart. */
  typesClr: boolean;
  printer: Printer | null;
  printsEverySlip: boolean;
  isBluetoothDenied: boolean;
}

const initialState: Settings = {
  language: null,
  theme: 'system',
  typesClr: false,
  printer: null,
  printsEverySlip: false,
  isBluetoothDenied: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const storedSettings = (preferences: TextStore) =>
  storedJson<Settings>(preferences, 'settings');

export async function loadSettings(preferences: TextStore): Promise<Settings> {
  return { ...initialState, ...(await storedSettings(preferences).read()) };
}
