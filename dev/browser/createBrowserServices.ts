import { createNativeHaptics } from '@/services/haptics/createNativeHaptics';
import type { DeviceServices } from '@/services/Services';
import { createDevicePorts } from '@/services/sync/createDevicePorts';

import { createBrowserReminders } from './createBrowserReminders';
import { createFakeImageSource } from './createFakeImageSource';
import { createFakePrinter } from './createFakePrinter';
import { createFakeSharing } from './createFakeSharing';
import { createFakeStorage } from './createFakeStorage';
import { createFakeTokenStore } from './createFakeTokenStore';
import { FakeDatePicker } from './FakeDatePicker';
import { imitatePhone } from './imitatePhone';
import { openFakeFileStore } from './openFakeFileStore';
import { API_URL_KEY } from './storageKeys';

export function createBrowserServices(apiUrl: string): DeviceServices {
  imitatePhone();
  return {
    ...createDevicePorts(),
    apiUrl: localStorage.getItem(API_URL_KEY) ?? apiUrl,
    reportError: console.error,
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    openFileStore: openFakeFileStore,
    DatePicker: FakeDatePicker,
    haptics: createNativeHaptics(),
    imageSource: createFakeImageSource(),
    printer: createFakePrinter(),
    reminders: createBrowserReminders(),
    sharing: createFakeSharing(),
  };
}
