import { timeoutManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createFakeBilling } from '@/dev/createFakeBilling';
import { createFakeIdentityProviders } from '@/dev/identity/createFakeIdentityProviders';
import type { Services } from '@/services/Services';

import { createFakeDeviceServices } from './createFakeDeviceServices';
import { createFakeReminders } from './createFakeReminders';
import { createTestSession, type TestSessionOptions } from './createTestSession';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The five-minute timers of the query cache would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

/** Renders the whole app, signed in to a new in-memory server, and waits for the board. */
export async function renderApp(options?: TestSessionOptions) {
  const { session, ports, server, serverWorkspace } = await createTestSession(options);
  await session.stop();
  // The sync engine updates the screen by itself, as on a phone, so React must not expect `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const services = {
    ...createFakeDeviceServices(),
    ...ports,
    DatePicker: () => null,
    reminders: createFakeReminders(),
    createBilling: createFakeBilling,
    identityProviders: createFakeIdentityProviders(),
  };
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'New job' }, { timeout: 20_000 });
  return { services, server, serverWorkspace };
}

/** Android unmounts the app when it destroys the activity, and mounts it again on return. */
export async function recreateActivity(services: Services): Promise<void> {
  await act(async () => screen.unmount());
  render(<App services={services} />);
}
