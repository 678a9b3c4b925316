import { buildJob, buildMember, CUSTOMER_ID } from '@/test/factories';

import { copyJobFields } from './jobCopy';

test('a copy keeps the work and drops what belongs to one visit', () => {
  const assignee = buildMember();
  const work = {
    address: '7 Quay Road',
    itemDetails: 'Boiler',
    issue: 'Service',
    notes: 'Gate 12',
  };
  const visit = { deadline: '2027-01-08', trackingNumber: '1Z9', signatureUrl: '/photos/1' };

  expect(copyJobFields(buildJob({ ...work, ...visit }), 'first-status', assignee)).toEqual({
    ...work,
    customerId: CUSTOMER_ID,
    statusId: 'first-status',
    assigneeId: assignee.id,
  });
});

test('a copy is not assigned to a removed member', () => {
  const assignee = buildMember({ active: false });
  expect(copyJobFields(buildJob(), 'first-status', assignee).assigneeId).toBeNull();
});
