import { CustomerFieldsSchema, JobFieldsSchema } from '@/services/api/generated/schemas.gen';

import { getFieldErrors } from './formErrors';
import type { Labels } from './labels';
import type { CreationFieldsByEntity, Customer, Job } from './records';
import { trimToNull } from './text';

export interface JobFormValues {
  /** Empty until an existing customer is picked. */
  customerId: string;
  /** The search text, which becomes the name of a new customer. */
  customerName: string;
  customerPhone: string;
  customerEmail: string;
  /** True once the user has chosen a new customer over the suggested ones. */
  isNewCustomer: boolean;
  address: string;
  itemDetails: string;
  issue: string;
  deadline: string;
  statusId: string;
  assigneeId: string;
  trackingNumber: string;
}

export function createJobValues(
  job: Job | undefined,
  customer: Customer | undefined,
  firstStatusId: string,
): JobFormValues {
  return {
    customerId: job?.customerId ?? customer?.id ?? '',
    customerName: '',
    customerPhone: '',
    customerEmail: '',
    isNewCustomer: false,
    address: (job ?? customer)?.address ?? '',
    itemDetails: job?.itemDetails ?? '',
    issue: job?.issue ?? '',
    deadline: job?.deadline ?? '',
    statusId: job?.statusId ?? firstStatusId,
    assigneeId: job?.assigneeId ?? '',
    trackingNumber: job?.trackingNumber ?? '',
  };
}

/** The address follows the customer, unless it differs from that of `previousCustomer`. */
export function replaceCustomer(
  { address }: Pick<JobFormValues, 'address'>,
  previousCustomer: Pick<Customer, 'address'> | undefined,
  customer: Pick<Customer, 'id' | 'address'> | undefined,
): Partial<JobFormValues> {
  const isAddressEdited = address.trim() !== '' && address !== previousCustomer?.address;
  return {
    customerId: customer?.id ?? '',
    customerName: '',
    isNewCustomer: false,
    address: isAddressEdited ? address : (customer?.address ?? ''),
  };
}

export function toJobFields(values: JobFormValues): CreationFieldsByEntity['job'] {
  return {
    customerId: values.customerId,
    statusId: values.statusId,
    assigneeId: values.assigneeId || null,
    address: trimToNull(values.address),
    itemDetails: trimToNull(values.itemDetails),
    issue: trimToNull(values.issue),
    deadline: values.deadline || null,
    trackingNumber: trimToNull(values.trackingNumber),
  };
}

/** A customer created with a job takes the job's address. */
export function toNewCustomerFields(values: JobFormValues): CreationFieldsByEntity['customer'] {
  return {
    name: values.customerName.trim(),
    phone: trimToNull(values.customerPhone),
    email: trimToNull(values.customerEmail),
    address: trimToNull(values.address),
  };
}

/** A typed name is a new customer when it matches nobody, or when the user says that it is. */
export function isCreatingCustomer(values: JobFormValues, hasSuggestions: boolean): boolean {
  if (values.customerId !== '') return false;
  return values.isNewCustomer || (values.customerName.trim() !== '' && !hasSuggestions);
}

type JobFormErrors = Partial<Record<keyof JobFormValues, string>>;

function validateCustomer(
  values: JobFormValues,
  hasSuggestions: boolean,
  labels: Labels,
): JobFormErrors {
  if (values.customerId !== '') return {};
  if (values.customerName.trim() === '') {
    return { customerName: `Pick the ${labels.customer.lower}, or type a new name.` };
  }
  if (!isCreatingCustomer(values, hasSuggestions)) {
    return { customerName: 'Pick one from the list, or add this name as new.' };
  }
  const errors = getFieldErrors(CustomerFieldsSchema, toNewCustomerFields(values));
  return { customerName: errors.name, customerPhone: errors.phone, customerEmail: errors.email };
}

/** `hasSuggestions` is whether an existing customer matches `values.customerName`. */
export function validateJob(
  values: JobFormValues,
  hasSuggestions: boolean,
  labels: Labels,
): JobFormErrors {
  const { customerId, ...jobFields } = toJobFields(values);
  return {
    ...getFieldErrors(JobFieldsSchema, jobFields),
    ...validateCustomer(values, hasSuggestions, labels),
  };
}
