import type { InternalAxiosRequestConfig } from 'axios';

import { createClient } from '@/services/api/generated/client';

import { uploadCustomerFile } from './uploadCustomerFile';

const file = { name: 'clients.csv', sizeBytes: 8, uploadPart: new Blob(['Name\nAda']) };

function createRecordingClient() {
  const adapter = jest.fn(async (config: InternalAxiosRequestConfig) => ({
    data: {},
    status: 200,
    statusText: 'OK',
    headers: {},
    config,
  }));
  return { adapter, client: createClient({ adapter }) };
}

test('the file is sent as form data with the mode and the locale', async () => {
  const { adapter, client } = createRecordingClient();

  await uploadCustomerFile(client, file, 'save', 'pl-PL');

  const fields = Object.fromEntries(adapter.mock.calls[0]?.[0].data);
  expect(fields).toEqual({ mode: 'save', locale: 'pl-PL', file: expect.any(Blob) });
});

test('a file over 10 MB is refused without being uploaded', async () => {
  const { adapter, client } = createRecordingClient();
  const largeFile = { ...file, sizeBytes: 10 * 1024 * 1024 + 1 };

  const upload = uploadCustomerFile(client, largeFile, 'preview', 'en-US');

  await expect(upload).rejects.toMatchObject({ errorCode: 'request_too_large' });
  expect(adapter).not.toHaveBeenCalled();
});
