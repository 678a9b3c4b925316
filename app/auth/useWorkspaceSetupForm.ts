import { useLocales } from 'expo-localization';

import { showToast } from '@/components/ui/toasts';
import { useSessionContext } from '@/hooks/SessionProvider';
import { useApiClient } from '@/hooks/useApiClient';
import { type Form, useForm } from '@/hooks/useForm';
import { useServices } from '@/hooks/useServices';
import {
  type CompanyProfileValues,
  createCompanyProfileValues,
  toCompanyFields,
  validateCompanyProfile,
} from '@/models/companyProfile';
import { createWorkspace } from '@/services/api/generated';

import { useEnterWorkspace } from './useEnterWorkspace';

const FALLBACK_CURRENCY = 'USD';

export function useWorkspaceSetupForm(): Form<CompanyProfileValues> {
  const currency = useLocales()[0].currencyCode ?? FALLBACK_CURRENCY;
  const client = useApiClient();
  const enterWorkspace = useEnterWorkspace();
  const { store, getRecordWriter } = useSessionContext();
  const { reportError } = useServices();

  /** Runs after this form has closed, so a failure becomes a toast. */
  async function saveLogo(uri: string): Promise<void> {
    const membership = store.getState().account?.membership;
    if (membership?.role !== 'owner') return;
    try {
      const writer = getRecordWriter();
      const logoUrl = await writer.storeMedia(uri);
      await writer.updateRecord('workspace', membership.workspaceId, { logoUrl });
    } catch (error) {
      reportError(error);
      showToast({ message: 'Your logo wasn’t saved. Add it again in Settings.', isError: true });
    }
  }

  return useForm({
    initialValues: createCompanyProfileValues({ name: '', currency }),
    validate: validateCompanyProfile,
    async onSubmit(values) {
      const body = toCompanyFields(values);
      await enterWorkspace(createWorkspace({ client, body, throwOnError: true }));
      if (values.pickedLogoUri) await saveLogo(values.pickedLogoUri);
    },
  });
}
