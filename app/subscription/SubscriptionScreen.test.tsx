import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { WORKSPACE_ID } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const PLAN_DETAILS = {
  plan: 'free',
  seatLimit: 1,
  expiresAt: null,
  checkoutUrl: 'https://pay.jobslip.example/',
  contactEmail: 'sales@jobslip.example',
  proPrice: null,
};

async function openSubscription(detailOverrides = {}) {
  const { server } = await renderApp({ plan: 'free' });
  server.routes['GET /billing/plan'] = () => ({ ...PLAN_DETAILS, ...detailOverrides });
  server.routes['POST /billing/purchases'] = () => PLAN_DETAILS;
  server.routes['POST /billing/restore'] = () => PLAN_DETAILS;
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Subscription/ }));
  await waitFor(() => expect(getButton('Request a custom plan')).toBeEnabled());
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

test('the Pro card shows the price that the server is configured with', async () => {
  await openSubscription({ proPrice: '€19 a month' });

  expect(screen.getByText('€19 a month')).toBeOnTheScreen();
});

test('without a checkout address the contact address replaces Upgrade', async () => {
  await openSubscription({ checkoutUrl: null });

  expect(screen.getByText(/isn’t set up. Write to sales@jobslip.example/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade to Pro' })).toBeNull();
});

test('a checkout that leaves the plan free says not to pay again', async () => {
  await openSubscription();

  fireEvent.press(getButton('Upgrade to Pro'));

  expect(await screen.findByText(/no need to pay again/)).toBeOnTheScreen();
});

test('Restore without a purchase says that there is none', async () => {
  await openSubscription();

  fireEvent.press(getButton('Restore purchase'));

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('a custom-plan request opens a mail that names the workspace', async () => {
  Linking.openURL.mockResolvedValue(undefined);
  await openSubscription();

  fireEvent.press(getButton('Request a custom plan'));

  const [url] = Linking.openURL.mock.lastCall;
  expect(decodeURIComponent(url)).toMatch(
    new RegExp(`^mailto:sales@jobslip.example\\?subject=.*${WORKSPACE_ID}`),
  );
});
