import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { SessionProvider } from '@/hooks/SessionProvider';
import { ServicesContext } from '@/hooks/useServices';
import { AppleWebButton } from '@/services/identity/AppleWebButton';
import { createTestSession } from '@/test/createTestSession';

import { SignInScreen } from './SignInScreen';
import { useWorkspaceSetupForm } from './useWorkspaceSetupForm';

jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageTag: 'en-NZ', currencyCode: 'NZD' }],
}));

const APPLE_BUTTON = { name: 'Sign in with Apple' };

/** Returns the providers of a signed-out app whose Apple flow is `signIn`. */
async function createWrapper(signIn = jest.fn()) {
  const { session, ports } = await createTestSession();
  await session.signOut();
  const identityProviders = {
    apple: { Button: AppleWebButton, signIn },
    google: { Button: () => null },
  };
  const services = { ...ports, identityProviders, reportError: jest.fn() };
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <SessionProvider session={session}>{children}</SessionProvider>
      </ServicesContext>
    );
  };
}

async function pressAppleButton(signIn) {
  render(<SignInScreen />, { wrapper: await createWrapper(signIn) });
  fireEvent.press(screen.getByRole('button', APPLE_BUTTON));
  expect(screen.getByText('Signing in…')).toBeOnTheScreen();
  await screen.findByRole('button', APPLE_BUTTON, { timeout: 20_000 });
}

test('a cancelled sign-in returns to the buttons without a message', async () => {
  await pressAppleButton(jest.fn().mockResolvedValue(null));

  expect(screen.queryByText(/Try again/)).toBeNull();
});

test('a failed sign-in names the provider', async () => {
  await pressAppleButton(jest.fn().mockRejectedValue(new Error('ERR_REQUEST_UNKNOWN')));

  expect(screen.getByText('Signing in with Apple didn’t finish. Try again.')).toBeOnTheScreen();
});

test('setup starts with the currency of the phone’s region', async () => {
  const { result } = renderHook(useWorkspaceSetupForm, { wrapper: await createWrapper() });

  expect(result.current.values.currency).toBe('NZD');
});
