import type { CreateWorkspaceRequest } from '@/services/api/generated/types.gen';
import { WorkspaceFieldsSchema } from '@/services/api/generated/schemas.gen';

import { getFieldErrors } from './formErrors';
import { trimToNull } from './text';

export type CompanyFields = Required<CreateWorkspaceRequest>;

export interface CompanyProfileValues extends Record<keyof CompanyFields, string> {
  /** The address of the saved logo. */
  logoUrl: string | null;
  /** The temporary file of a newly picked logo, which replaces `logoUrl` when the form is saved. */
  pickedLogoUri: string | null;
}

export function createCompanyProfileValues(
  workspace: CreateWorkspaceRequest & { logoUrl?: string | null },
): CompanyProfileValues {
  return {
    name: workspace.name,
    currency: workspace.currency,
    phone: workspace.phone ?? '',
    email: workspace.email ?? '',
    address: workspace.address ?? '',
    logoUrl: workspace.logoUrl ?? null,
    pickedLogoUri: null,
  };
}

/** Returns the workspace's fields without the logo, which the caller must store first. */
export function toCompanyFields(values: CompanyProfileValues): CompanyFields {
  return {
    name: values.name.trim(),
    currency: values.currency,
    phone: trimToNull(values.phone),
    email: trimToNull(values.email),
    address: trimToNull(values.address),
  };
}

export function validateCompanyProfile(
  values: CompanyProfileValues,
): Partial<Record<keyof CompanyFields, string>> {
  return getFieldErrors(WorkspaceFieldsSchema, toCompanyFields(values));
}
