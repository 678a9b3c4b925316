import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JobFilter } from '@/models/board/jobFilter';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

const STORAGE_KEY = 'jobslip/deviceSettings/v1';

export interface DeviceSettings {
  appearance: 'system' | 'light' | 'dark';
  reminder: { enabled: boolean; time: string; includeWeekends: boolean };
  isReminderOfferAnswered: boolean;
  boardFilter: JobFilter;
}

const DEFAULT_SETTINGS: DeviceSettings = {
  appearance: 'system',
  reminder: { enabled: false, time: '17:00', includeWeekends: false },
  isReminderOfferAnswered: false,
  boardFilter: 'all',
};

export interface DeviceSettingsState {
  settings: DeviceSettings;
  isLoaded: boolean;
  loadSettings: () => Promise<void>;
  /** Applies `changes` at once, and rejects if they cannot be stored. */
  updateSettings: (changes: Partial<DeviceSettings>) => Promise<void>;
}

/** Preferences that belong to the phone and never reach the server. */
export function createDeviceSettingsStore(storage: KeyValueStorage): StoreApi<DeviceSettingsState> {
  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,
    isLoaded: false,
    async loadSettings() {
      try {
        const storedSettings = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}');
        set({ settings: { ...DEFAULT_SETTINGS, ...storedSettings } });
      } finally {
        set({ isLoaded: true });
      }
    },
    async updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
    },
  }));
}
