import type { ErrorCode } from '@/services/api/generated/types.gen';

import type { Labels } from './labels';

const DEFAULT_MESSAGE = 'That didn’t work. Please try again.';

/** Returns the reason of a server refusal in the user's words. */
export function describeErrorCode(errorCode: ErrorCode | undefined, labels: Labels): string {
  const { job, customer, employee, photo } = labels;
  const messages: Partial<Record<ErrorCode, string>> = {
    invalid_token: 'Please sign in again.',
    invalid_identity_token: 'We couldn’t confirm your sign-in. Please try again.',
    identity_provider_unavailable: 'Sign-in isn’t answering right now. Try again in a minute.',
    membership_ended: 'You’re no longer part of this company.',
    owner_required: 'Only the owner can do this.',
    permission_denied: 'Only the owner or the person it belongs to can change this.',
    job_limit_reached: `The free plan has no room for more ${job.lowerPlural}.`,
    seat_limit_reached: 'All seats on your plan are taken.',
    pro_required: `Adding ${employee.lowerPlural} needs the Pro plan.`,
    not_found: 'This no longer exists.',
    record_not_found: 'This no longer exists.',
    reference_not_found: 'Something that this belongs to no longer exists.',
    media_not_found: `The ${photo.lower} didn’t reach the server.`,
    invalid_invite: 'That invite isn’t valid. It may have expired or been used already.',
    already_member: 'You already belong to a company.',
    already_invited: 'Someone with this e-mail is already on the team or invited.',
    status_in_use: `Move this status’s ${job.lowerPlural} first.`,
    last_status: 'At least one status must remain.',
    customer_in_use: `This ${customer.lower} still has ${job.lowerPlural}.`,
    purchase_already_used: 'This purchase belongs to another company.',
    invalid_purchase: 'The store couldn’t confirm this purchase.',
    request_too_large: 'This is too large to send.',
    image_too_large: 'The picture is too large. The limit is 15 MB and 50 megapixels.',
    invalid_image: 'The picture couldn’t be read. Use a JPEG or PNG.',
    import_too_large: 'The file is too large. The limit is 10 MB and 50,000 rows.',
    validation_failed: 'One of the values isn’t allowed. Check what you entered.',
    rate_limited: 'Too many tries. Please try again later.',
    service_unavailable: 'Jobslip isn’t answering right now. Try again in a minute.',
  };
  return (errorCode && messages[errorCode]) ?? DEFAULT_MESSAGE;
}
