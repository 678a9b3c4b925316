import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { CompanyProfileFields } from '@/components/CompanyProfileFields';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { useForm } from '@/hooks/useForm';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useWorkspace } from '@/hooks/useWorkspace';
import {
  createCompanyProfileValues,
  toCompanyFields,
  validateCompanyProfile,
} from '@/models/companyProfile';
import { pickEditedFields } from '@/models/formErrors';

import { Footnote } from './Footnote';

export function CompanyProfileScreen({ navigation }: ScreenProps<'CompanyProfile'>): ReactElement {
  const workspace = useWorkspace();
  const writer = useRecordWriter();
  const form = useForm({
    initialValues: createCompanyProfileValues(workspace),
    validate: validateCompanyProfile,
    async onSubmit(values, initialValues) {
      const fields = pickEditedFields(toCompanyFields(values), toCompanyFields(initialValues));
      const logoUrl = values.pickedLogoUri
        ? await writer.storeMedia(values.pickedLogoUri)
        : values.logoUrl;
      await writer.updateRecord('workspace', workspace.id, fields);
      // A change that names a file waits for its upload, so the logo has a change of its own.
      if (logoUrl !== initialValues.logoUrl) {
        await writer.updateRecord('workspace', workspace.id, { logoUrl });
      }
      navigation.goBack();
    },
  });
  const { currency } = form.values;

  return (
    <FormScreen title="Company profile" form={form}>
      <Footnote text="These details are printed at the top of every ticket." />
      <CompanyProfileFields
        form={form}
        currencyHint="Changing the currency doesn’t convert any amounts."
      />
      {currency !== workspace.currency && !form.isSubmitting && (
        <Notice
          tone="warning"
          message={`Prices and rates keep their numbers: 100 ${workspace.currency} will read 100 ${currency}, on past work too.`}
        />
      )}
    </FormScreen>
  );
}
