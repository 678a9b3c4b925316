import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { DeviceSettingsState } from '@/stores/deviceSettings';

export const DeviceSettingsContext = createContext<StoreApi<DeviceSettingsState> | null>(null);

export function useDeviceSettings(): DeviceSettingsState {
  const store = use(DeviceSettingsContext);
  if (!store) throw new Error('useDeviceSettings requires a DeviceSettingsContext ancestor');
  return useStore(store);
}
