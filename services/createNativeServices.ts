import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSecureTokenStore } from './auth/createSecureTokenStore';
import { startCrashReporting } from './crash-reports/startCrashReporting';
import { NativeDatePicker } from './date-picker/NativeDatePicker';
import { createNativeHaptics } from './haptics/createNativeHaptics';
import { createNativeImageSource } from './media/createNativeImageSource';
import { openNativeFileStore } from './media/openNativeFileStore';
import { createNativePrinter } from './printing/createNativePrinter';
import { createNativeReminders } from './reminders/createNativeReminders';
import type { DeviceServices } from './Services';
import { createNativeSharing } from './sharing/createNativeSharing';
import { createDevicePorts } from './sync/createDevicePorts';

export function createNativeServices(apiUrl: string): DeviceServices {
  return {
    ...createDevicePorts(),
    apiUrl,
    reportError: startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN),
    storage: AsyncStorage,
    tokenStore: createSecureTokenStore(AsyncStorage),
    openFileStore: openNativeFileStore,
    DatePicker: NativeDatePicker,
    haptics: createNativeHaptics(),
    imageSource: createNativeImageSource(),
    printer: createNativePrinter(),
    reminders: createNativeReminders(),
    sharing: createNativeSharing(),
  };
}
