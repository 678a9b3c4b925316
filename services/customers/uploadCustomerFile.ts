import { ApiError } from '@/services/api/errors';
import type { Client } from '@/services/api/generated/client';
import { importCustomers } from '@/services/api/generated/sdk.gen';
import type { ImportMode, ImportReport } from '@/services/api/generated/types.gen';
import type { PickedDocument } from '@/services/sharing/Sharing';

const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
const IMPORT_TIMEOUT_MS = 120_000;

export async function uploadCustomerFile(
  client: Client,
  { uploadPart, sizeBytes }: PickedDocument,
  mode: ImportMode,
  locale: string,
): Promise<ImportReport> {
  if (sizeBytes !== null && sizeBytes > MAX_IMPORT_BYTES) {
    const message = `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_IMPORT_BYTES}`;
    throw new ApiError(413, { errorCode: 'request_too_large', message });
  }
  // The generated serializer would turn React Native's file part into JSON.
  const formData = new FormData();
  formData.append('mode', mode);
  formData.append('locale', locale);
  formData.append('file', uploadPart);
  const { data } = await importCustomers({
    client,
    body: { file: uploadPart, mode, locale },
    bodySerializer: () => formData,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: IMPORT_TIMEOUT_MS,
    throwOnError: true,
  });
  return data;
}
