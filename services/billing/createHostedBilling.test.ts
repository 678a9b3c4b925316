import { openBrowserAsync } from 'expo-web-browser';

import { createTestSession } from '@/test/createTestSession';
import { waitUntil } from '@/test/waitUntil';

import { createHostedBilling } from './createHostedBilling';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(),
  WebBrowserResultType: { OPENED: 'opened' },
}));

const CHECKOUT_URL = 'https://pay.jobslip.example/';

async function createBilling(detailOverrides = {}) {
  const { session, server, ports } = await createTestSession({ plan: 'free' });
  const details = { plan: 'free', checkoutUrl: CHECKOUT_URL, ...detailOverrides };
  server.routes['GET /billing/plan'] = () => ({ ...details });
  const { foregroundState } = ports;
  const billing = createHostedBilling({ client: session.api.client, foregroundState });
  return { billing, details, server, foregroundState };
}

beforeEach(() => openBrowserAsync.mockReset());

test('purchase reads the plan again when the iOS browser closes', async () => {
  const { billing, details } = await createBilling();
  openBrowserAsync.mockImplementation(async () => {
    details.plan = 'pro';
    return { type: 'cancel' };
  });

  expect(await billing.purchase()).toMatchObject({ plan: 'pro' });
  expect(openBrowserAsync).toHaveBeenCalledWith(CHECKOUT_URL);
});

test('purchase reads the plan again when the Android app returns to the foreground', async () => {
  const { billing, details, foregroundState } = await createBilling();
  openBrowserAsync.mockResolvedValue({ type: 'opened' });
  const result = billing.purchase();
  await waitUntil(() => openBrowserAsync.mock.calls.length > 0);
  foregroundState.setValue(false);
  await billing.getPlan();

  details.plan = 'pro';
  foregroundState.setValue(true);

  expect(await result).toMatchObject({ plan: 'pro' });
});

test.each([{ checkoutUrl: null }, { plan: 'pro' }])(
  'purchase opens no checkout with %j',
  async (detailOverrides) => {
    const { billing } = await createBilling(detailOverrides);

    await billing.purchase();

    expect(openBrowserAsync).not.toHaveBeenCalled();
  },
);

test('restore resolves to the plan that the server verified', async () => {
  const { billing, server } = await createBilling();
  server.routes['POST /billing/restore'] = () => ({ plan: 'pro' });

  expect(await billing.restore()).toEqual({ plan: 'pro' });
});
