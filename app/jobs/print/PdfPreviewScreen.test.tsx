import { screen } from '@testing-library/react-native';

import { pressControl } from '@/test/pressControl';
import { renderJobDetail } from '@/test/renderJobDetail';

async function renderPreview(options = {}) {
  const { services } = await renderJobDetail(options);
  await pressControl('button', 'Print PDF');
  return services;
}

test.each([
  ['Share', 'shareFile'],
  ['Save', 'saveFile'],
])('%s hands over the PDF under the name of the job', async (title, method) => {
  const { sharing } = await renderPreview();
  await pressControl('button', title);
  expect(sharing[method]).toHaveBeenCalledWith({
    baseName: expect.stringMatching(/^Job 1 \w/),
    format: 'pdf',
    content: { uri: 'file:///cache/Print/ticket.pdf' },
  });
});

test('a logo that cannot be downloaded is reported and the ticket still prints', async () => {
  const logoUrl = '/photos/00000000-0000-4000-8000-000000000099';
  const { printer } = await renderPreview({ workspace: { logoUrl } });
  await screen.findByText('Your logo isn’t on this phone yet.');
  await pressControl('button', 'Print');
  expect(printer.printDocument.mock.lastCall[0].html).not.toContain('<img');
});

test('a failed print job is reported', async () => {
  const { printer } = await renderPreview();
  printer.printDocument.mockRejectedValue(new Error('ERR_PRINTING_JOB_FAILED'));
  await pressControl('button', 'Print');
  expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
});
