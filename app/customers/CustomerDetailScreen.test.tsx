import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildCustomer } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

async function openCustomer(customer: ReturnType<typeof buildCustomer>) {
  const app = await renderApp({ records: { customer: [customer] } });
  fireEvent.press(screen.getByRole('tab', { name: 'Customers' }));
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(customer.name) }));
  return app;
}

test('pressing the phone number dials it', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openCustomer(buildCustomer({ name: 'Ada King', phone: '+1 (503) 555-0100' }));

  fireEvent.press(await screen.findByText('Call'));

  expect(openUrl).toHaveBeenCalledWith('tel:+15035550100');
});

test('a delete that cannot be stored leaves the customer open and says so', async () => {
  const { services } = await openCustomer(buildCustomer({ name: 'Ada King' }));
  services.storage.isFull = true;

  fireEvent.press(await screen.findByRole('button', { name: 'Delete customer' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText(/Check that the phone has free storage/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Edit customer' })).toBeTruthy();
});
