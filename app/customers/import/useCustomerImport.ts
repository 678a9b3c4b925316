import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useApiClient } from '@/hooks/useApiClient';
import { useDescribeError } from '@/hooks/useDescribeError';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { useSyncActions } from '@/hooks/useSyncActions';
import { describeErrorCode } from '@/models/errorMessages';
import { hasErrorCode, isContentRefusal } from '@/services/api/errors';
import type { ImportMode, ImportReport } from '@/services/api/generated';
import { uploadCustomerFile } from '@/services/customers/uploadCustomerFile';
import type { PickedDocument } from '@/services/sharing/Sharing';

export interface CustomerImport {
  fileName: string | undefined;
  /** The result of the save once there is one, and the preview before that. */
  report: ImportReport | undefined;
  isReading: boolean;
  isSaving: boolean;
  /** `canRetry` is false when the file itself was refused. */
  failure: { message: string; canRetry: boolean } | undefined;
  pickFile: () => void;
  retryPreview: () => void;
  saveCustomers: () => void;
}

export function useCustomerImport(): CustomerImport {
  const client = useApiClient();
  const labels = useLabels();
  const locale = useLocale();
  const describeError = useDescribeError();
  const { sharing } = useServices();
  const { syncNow } = useSyncActions();
  const [file, setFile] = useState<PickedDocument>();
  const [report, setReport] = useState<ImportReport>();
  const [failure, setFailure] = useState<CustomerImport['failure']>();

  function describeFailure(error: unknown): string {
    // The server words these two for the user, since they name a row or a value of the file.
    if (hasErrorCode(error, 'invalid_import_file')) return error.message;
    if (hasErrorCode(error, 'import_too_large')) return error.message;
    return hasErrorCode(error, 'request_too_large')
      ? describeErrorCode('import_too_large', labels)
      : describeError(error);
  }

  const upload = useMutation({
    networkMode: 'always',
    async mutationFn({ document, mode }: { document: PickedDocument; mode: ImportMode }) {
      // The server can find a duplicate only among the customers that have reached it.
      await syncNow();
      return uploadCustomerFile(client, document, mode, locale);
    },
    onMutate: () => setFailure(undefined),
    onSuccess(newReport) {
      setReport(newReport);
      if (newReport.isSaved) void syncNow();
    },
    onError: (error) =>
      setFailure({ message: describeFailure(error), canRetry: !isContentRefusal(error) }),
  });

  const picking = useAction(async () => {
    const document = await sharing.pickDocument();
    if (!document) return;
    setFile(document);
    setReport(undefined);
    upload.mutate({ document, mode: 'preview' });
  });

  // A second save would report everything as a duplicate, so a double tap must send only one.
  const saving = useAction(async (document: PickedDocument) => {
    await new Promise((onSettled) => upload.mutate({ document, mode: 'save' }, { onSettled }));
  });

  return {
    fileName: file?.name,
    report,
    failure,
    isReading: upload.isPending && !report,
    isSaving: saving.isRunning,
    pickFile: picking.run,
    retryPreview: () => file && upload.mutate({ document: file, mode: 'preview' }),
    saveCustomers: () => file && saving.run(file),
  };
}
