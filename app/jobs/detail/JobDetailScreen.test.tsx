import { fireEvent, screen } from '@testing-library/react-native';

import { buildCustomer, buildJob, CUSTOMER_ID, MEMBER_ID } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

async function openJob(job, options = {}) {
  const records = { customer: [buildCustomer({ id: CUSTOMER_ID })], job: [job] };
  await renderApp({ ...options, records });
  fireEvent.press(await screen.findByRole('button', { name: /^#1 / }));
  await screen.findByText('Total cost');
}

test.each([
  ['a job that they created', MEMBER_ID, 1],
  ['the job of a teammate', 'another-member', 0],
])('the menu of a member on %s', async (_description, createdBy, deleteButtonCount) => {
  await openJob(buildJob({ createdBy }), { role: 'member' });

  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  await screen.findByText('Duplicate');

  expect(screen.queryAllByText('Delete')).toHaveLength(deleteButtonCount);
});

test('a job without an address has no directions link', async () => {
  await openJob(buildJob({ address: null }));
  expect(screen.queryByRole('link', { name: /^Directions/ })).toBeNull();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with signatureEnabled %s the toolbar has %i Signature button',
  async (signatureEnabled, count) => {
    await openJob(buildJob(), { workspace: { signatureEnabled } });
    expect(screen.queryAllByRole('button', { name: 'Signature' })).toHaveLength(count);
  },
);
